import { CreateSalonScreen } from '../../../features/salon-setup/create-salon-screen';

export default CreateSalonScreen;
