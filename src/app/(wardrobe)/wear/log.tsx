export { WearLogScreen as default } from '../../../screens/wear/wear-log-screen';
