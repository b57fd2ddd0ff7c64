export { AddPhotosScreen as default } from '../../../screens/intake/add-photos/add-photos-screen';
