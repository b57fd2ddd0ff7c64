export { ClosetScreen as default } from '../../../screens/closet/closet-screen';
