export { CutoutReviewScreen as default } from '../../../screens/closet/cutouts/cutout-review-screen';
