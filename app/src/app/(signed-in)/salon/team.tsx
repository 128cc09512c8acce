import { TeamScreen } from '../../../features/teams/team-screen';

export default TeamScreen;
