import { IssueScreen } from '../../../features/invoices/issue-screen';

export default IssueScreen;
