import { ExceptionsScreen } from '../../../features/hours-exceptions/exceptions-screen';

export default ExceptionsScreen;
