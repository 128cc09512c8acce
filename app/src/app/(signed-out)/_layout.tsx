import { SignedOutLayout } from '../../features/navigation/signed-out-layout';

export default SignedOutLayout;
