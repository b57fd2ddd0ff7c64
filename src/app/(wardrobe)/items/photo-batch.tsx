export { PhotoBatchScreen as default } from '../../../screens/intake/photo-batch/photo-batch-screen';
