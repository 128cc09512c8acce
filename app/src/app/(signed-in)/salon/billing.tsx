import { BillingDetailsScreen } from '../../../features/invoices/billing-details-screen';

export default BillingDetailsScreen;
