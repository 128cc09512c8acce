import { InvoicesScreen } from '../../../features/invoices/invoices-screen';

export default InvoicesScreen;
