export { WelcomeScreen as default } from '../screens/tutorial/welcome-screen';
