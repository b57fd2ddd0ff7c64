export { AchievementsScreen as default } from '../../screens/achievements/achievements-screen';
