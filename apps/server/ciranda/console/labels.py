"""The Portuguese text and badge tone of enum values, for the `label` and `tone` filters."""

from enum import StrEnum
from typing import Literal, NamedTuple

from ciranda.console.models import AuditAction, OperatorRole
from ciranda.ledger.models import AccountKind, TransactionStatus, TransactionType
from ciranda.modules.chat.models import ChatSubject, ChatThreadStatus
from ciranda.modules.merchants.models import MerchantCategory, MerchantStatus
from ciranda.modules.payments.models import PaymentStatus
from ciranda.modules.registration.models import ReviewStatus
from ciranda.modules.users.models import UserStatus
from ciranda.modules.withdrawals.models import DisputeStatus

Tone = Literal["neutral", "primary", "success", "warning", "danger"]


class Label(NamedTuple):
    text: str
    tone: Tone = "neutral"


LABELS: dict[type[StrEnum], dict[str, Label]] = {
    OperatorRole: {"agent": Label("Atendente"), "administrator": Label("Administração")},
    MerchantStatus: {
        "pending": Label("A credenciar", "warning"),
        "accredited": Label("Credenciada", "success"),
        "suspended": Label("Suspensa", "danger"),
    },
    MerchantCategory: {
        "restaurant": Label("Alimentação"),
        "grocery": Label("Mercado"),
        "health": Label("Saúde"),
        "beauty": Label("Beleza"),
        "services": Label("Serviços"),
        "transport": Label("Transporte"),
        "retail": Label("Comércio"),
        "education": Label("Educação"),
        "pets": Label("Pets"),
        "leisure": Label("Lazer"),
    },
    UserStatus: {
        "pending_review": Label("Em análise", "warning"),
        "approved": Label("Aprovado", "success"),
        "rejected": Label("Recusado", "danger"),
        "blocked": Label("Bloqueado", "danger"),
        "closed": Label("Encerrado"),
    },
    ReviewStatus: {
        "pending": Label("Em análise", "warning"),
        "approved": Label("Aprovado", "success"),
        "rejected": Label("Recusado", "danger"),
        "withdrawn": Label("Conta encerrada"),
    },
    AccountKind: {
        "main": Label("Conta principal"),
        "salary": Label("Conta salário"),
        "personal": Label("Subconta pessoal"),
        "goal": Label("Subconta de meta"),
        "family": Label("Subconta de família"),
        "escrow": Label("Custódia de apoio"),
        "merchant": Label("Loja"),
        "system": Label("Conta interna"),
    },
    TransactionType: {
        "pix_in": Label("Pix recebido"),
        "pix_out": Label("Pix enviado"),
        "p2p_in": Label("Transferência recebida"),
        "p2p_out": Label("Transferência enviada"),
        "bill": Label("Boleto"),
        "withdrawal": Label("Saque"),
        "card": Label("Compra no cartão"),
        "merchant": Label("Pagamento em loja"),
        "support_out": Label("Apoio dado"),
        "support_in": Label("Apoio recebido"),
        "repayment": Label("Parcela de apoio"),
        "internal": Label("Entre contas"),
        "salary_in": Label("Salário"),
        "refund": Label("Devolução"),
    },
    TransactionStatus: {
        "pending": Label("Processando", "warning"),
        "completed": Label("Concluída", "success"),
        "failed": Label("Não realizada", "danger"),
        "reversed": Label("Estornada"),
    },
    PaymentStatus: {
        "pending": Label("Sem resposta", "warning"),
        "completed": Label("Concluída", "success"),
        "failed": Label("Não realizada", "danger"),
    },
    ChatThreadStatus: {"open": Label("Aberta", "primary"), "resolved": Label("Resolvida", "success")},
    ChatSubject: {
        "transaction": Label("Ajuda com uma movimentação"),
        "cash_not_dispensed": Label("O dinheiro não saiu"),
        "registration": Label("Cadastro"),
        "blocked_account": Label("Conta bloqueada"),
        "pix": Label("Pix e transferências"),
        "withdrawal": Label("Saque"),
        "card": Label("Cartões"),
        "peer_support": Label("Apoio"),
        "security": Label("Senha e segurança"),
        "other": Label("Outro assunto"),
    },
    DisputeStatus: {
        "open": Label("Com a rede de saque", "warning"),
        "refunded": Label("Valor devolvido", "success"),
        "rejected": Label("Negada pela rede", "danger"),
    },
    AuditAction: {
        "operator_created": Label("Operador criado"),
        "operator_credentials_reset": Label("Acesso redefinido"),
        "operator_deactivated": Label("Operador desativado", "danger"),
        "operator_signed_in": Label("Entrada no console"),
        "document_viewed": Label("Documento visto"),
        "registration_approved": Label("Cadastro aprovado", "success"),
        "registration_rejected": Label("Cadastro recusado", "danger"),
        "recovery_approved": Label("Recuperação aprovada", "success"),
        "recovery_rejected": Label("Recuperação recusada", "danger"),
        "phone_detached": Label("Número desvinculado", "warning"),
        "user_viewed": Label("Cliente consultado"),
        "user_blocked": Label("Cliente bloqueado", "danger"),
        "user_unblocked": Label("Cliente desbloqueado", "success"),
        "chat_thread_resolved": Label("Conversa resolvida", "primary"),
        "cash_dispute_opened": Label("Contestação aberta", "warning"),
        "transfer_queried": Label("Parceiro consultado"),
        "transfer_resolved": Label("Pendência resolvida", "primary"),
        "merchant_created": Label("Loja criada", "primary"),
        "merchant_updated": Label("Loja editada"),
        "merchant_accredited": Label("Loja credenciada", "success"),
        "merchant_suspended": Label("Loja suspensa", "danger"),
        "merchant_payment_refunded": Label("Pagamento estornado", "warning"),
        "savings_yield_changed": Label("Poupança atualizada", "primary"),
    },
}


def get_label(value: StrEnum) -> str:
    return LABELS[type(value)][value].text


def get_tone(value: StrEnum) -> Tone:
    return LABELS[type(value)][value].tone
