import { RosterScreen } from '../../../features/roster/roster-screen';

export default RosterScreen;
