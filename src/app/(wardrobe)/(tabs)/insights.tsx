export { InsightsScreen as default } from '../../../screens/insights/insights-screen';
