export { MixerScreen as default } from '../../../screens/outfits/mixer/mixer-screen';
