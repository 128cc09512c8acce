import { SignedInLayout } from '../../features/navigation/signed-in-layout';

export default SignedInLayout;
