export { PortfolioScreen as default } from '@/features/support/screens/portfolio-screen';
