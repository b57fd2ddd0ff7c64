export { TutorialScreen as default } from '../../screens/tutorial/tutorial-screen';
