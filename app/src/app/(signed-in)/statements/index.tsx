import { StatementsScreen } from '../../../features/statements/statements-screen';

export default StatementsScreen;
