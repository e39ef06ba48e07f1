"""Invented merchants: name, category, address, city and state."""

from ciranda.modules.merchants.models import MerchantCategory as Category

BAKERY_NAME = "Padaria Aurora"
SUSPENDED_NAME = "Eletrônicos Relâmpago"
PENDING_NAMES = ("Sorveteria Cajá", "Sebo Página Virada")

CATALOG = [
    (BAKERY_NAME, Category.RESTAURANT, "Rua Harmonia, 120", "São Paulo", "SP"),
    ("Café Sabiá", Category.RESTAURANT, "Rua Girassol, 58", "São Paulo", "SP"),
    ("Cantina da Nona Lúcia", Category.RESTAURANT, "Rua Treze de Maio, 830", "São Paulo", "SP"),
    ("Açaí do Ver-o-Peso", Category.RESTAURANT, "Boulevard Castilhos França, 27", "Belém", "PA"),
    ("Acarajé da Dinda", Category.RESTAURANT, "Largo de Santana, 4", "Salvador", "BA"),
    ("Pastelaria Dona Neide", Category.RESTAURANT, "Rua dos Goitacazes, 402", "Belo Horizonte", "MG"),
    ("Sorveteria Cajá", Category.RESTAURANT, "Avenida Beira-Mar, 2150", "Fortaleza", "CE"),
    ("Mercadinho São Jorge", Category.GROCERY, "Rua Fradique Coutinho, 1012", "São Paulo", "SP"),
    ("Hortifrúti Pé de Pitanga", Category.GROCERY, "Rua Wisard, 305", "São Paulo", "SP"),
    ("Empório Três Irmãs", Category.GROCERY, "Rua da Aurora, 515", "Recife", "PE"),
    ("Açougue Boi Manso", Category.GROCERY, "Avenida Goiás, 1240", "Goiânia", "GO"),
    ("Cooperativa dos Agricultores Familiares do Vale do Ribeira", Category.GROCERY, "Rua Um, 90", "Registro", "SP"),
    ("Farmácia Bem-Te-Vi", Category.HEALTH, "Rua Teodoro Sampaio, 1890", "São Paulo", "SP"),
    ("Ótica Horizonte", Category.HEALTH, "Rua XV de Novembro, 640", "Curitiba", "PR"),
    ("Clínica Sorriso Largo", Category.HEALTH, "Rua Conde de Bonfim, 344", "Rio de Janeiro", "RJ"),
    ("Fisioterapia Passo Firme", Category.HEALTH, "Avenida Ipiranga, 2200", "Porto Alegre", "RS"),
    ("Salão Cachos & Cia", Category.BEAUTY, "Rua Aspicuelta, 211", "São Paulo", "SP"),
    ("Barbearia do Zé", Category.BEAUTY, "Rua do Lavradio, 76", "Rio de Janeiro", "RJ"),
    ("Esmalteria Flor de Ipê", Category.BEAUTY, "Quadra 308 Sul, Bloco B", "Brasília", "DF"),
    ("Lavanderia Água Clara", Category.SERVICES, "Rua Mourato Coelho, 720", "São Paulo", "SP"),
    ("Chaveiro 24 Horas", Category.SERVICES, "Avenida Francisco Glicério, 990", "Campinas", "SP"),
    ("Ateliê Linha & Agulha", Category.SERVICES, "Rua Chile, 18", "Salvador", "BA"),
    ("Sapataria Meia-Sola", Category.SERVICES, "Rua dos Andradas, 1333", "Porto Alegre", "RS"),
    ("Conserta Celular", Category.SERVICES, "Avenida Eduardo Ribeiro, 520", "Manaus", "AM"),
    ("Posto Buriti", Category.TRANSPORT, "Avenida Sumaré, 877", "São Paulo", "SP"),
    ("Bicicletaria Catraca", Category.TRANSPORT, "Rua Bocaiúva, 1650", "Florianópolis", "SC"),
    ("Oficina Dois Irmãos", Category.TRANSPORT, "Avenida Caxangá, 3010", "Recife", "PE"),
    ("Papelaria Arco-Íris", Category.RETAIL, "Rua Cardeal Arcoverde, 1460", "São Paulo", "SP"),
    ("Brechó Vira-Volta", Category.RETAIL, "Rua Sapucaí, 153", "Belo Horizonte", "MG"),
    ("Floricultura Manacá", Category.RETAIL, "Largo do Arouche, 33", "São Paulo", "SP"),
    ("Depósito João-de-Barro", Category.RETAIL, "Avenida Frei Serafim, 2480", "Teresina", "PI"),
    (SUSPENDED_NAME, Category.RETAIL, "Rua Santa Ifigênia, 410", "São Paulo", "SP"),
    ("Sebo Página Virada", Category.RETAIL, "Rua Riachuelo, 1208", "Porto Alegre", "RS"),
    ("Escola de Música Chorinho", Category.EDUCATION, "Rua das Laranjeiras, 280", "Rio de Janeiro", "RJ"),
    ("Idiomas Travessia", Category.EDUCATION, "Rua Vergueiro, 2045", "São Paulo", "SP"),
    ("Autoescola Sinal Verde", Category.EDUCATION, "Avenida Afonso Pena, 3100", "Campo Grande", "MS"),
    ("Pet Shop Caramelo", Category.PETS, "Rua Purpurina, 164", "São Paulo", "SP"),
    ("Veterinária Quatro Patas", Category.PETS, "Avenida Hermes da Fonseca, 715", "Natal", "RN"),
    ("Cine Lanterna", Category.LEISURE, "Rua Augusta, 1475", "São Paulo", "SP"),
    ("Academia Ginga", Category.LEISURE, "Ladeira do Carmo, 12", "Salvador", "BA"),
]
