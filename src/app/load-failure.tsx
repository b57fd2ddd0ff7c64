export { LoadFailureScreen as default } from '../screens/root/load-failure-screen';
