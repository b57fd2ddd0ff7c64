import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildItem } from '../../tests/support/builders';
import { ServicesContext } from '../services/services';
import { ItemImage } from './item-image';

const services = { photoStore: { getPhotoUri: (fileName) => `file:///photos/${fileName}` } };

function renderImage(fields) {
  return render(
    <ServicesContext value={services}>
      <ItemImage item={buildItem({ photoFileName: 'coat.jpg', ...fields })} width={100} />
    </ServicesContext>,
  );
}

function queryImages() {
  return screen.container.queryAll((node) => node.props.source !== undefined);
}

function failImageLoad() {
  return fireEvent(queryImages().at(-1), 'error', { nativeEvent: { error: 'File not found' } });
}

it('draws the illustration when the photo file is missing', async () => {
  await renderImage({});
  await failImageLoad();
  expect(screen.container.queryAll((node) => node.type.startsWith('RNSVGSvgView'))).toHaveLength(1);
});

it('shows the original when the cut-out file is missing', async () => {
  await renderImage({ cutoutFileName: 'coat.png', cutoutStatus: 'applied' });
  await failImageLoad();
  expect(queryImages().flatMap((node) => node.props.source)).toEqual([
    { uri: 'file:///photos/coat.jpg' },
  ]);
});
