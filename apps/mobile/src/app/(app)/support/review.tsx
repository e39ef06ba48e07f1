export { RequestReviewScreen as default } from '@/features/support/screens/request-review-screen';
