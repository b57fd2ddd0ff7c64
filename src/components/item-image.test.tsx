import { fireEvent, render, screen } from '@testing-library/react-native';

import { buildItem } from '../../tests/support/builders';
import { ServicesContext } from '../services/services';
import { FlatLay } from './flat-lay';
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

describe('in a flat lay', () => {
  function renderFlatLay(...fileNames) {
    const items = fileNames.map((photoFileName) => buildItem({ photoFileName }));
    return render(
      <ServicesContext value={services}>
        <FlatLay items={items} width={200} />
      </ServicesContext>,
    );
  }

  function loadFirstImage() {
    const source = { width: 400, height: 300 };
    return fireEvent(queryImages()[0], 'load', { nativeEvent: { source } });
  }

  it('hides a loaded photo while the aspect ratio of another is unknown', async () => {
    await renderFlatLay('loaded.jpg', 'pending.jpg');
    await loadFirstImage();
    expect(queryImages()[0]).not.toBeVisible();
  });

  it('shows the photos once each has loaded or failed', async () => {
    await renderFlatLay('existing.jpg', 'missing.jpg');
    await loadFirstImage();
    await failImageLoad();
    expect(queryImages()[0]).toBeVisible();
  });

  it('shows a photo at once when another view has loaded it', async () => {
    await renderImage({ photoFileName: 'cached.jpg' });
    await loadFirstImage();
    await renderFlatLay('cached.jpg');
    expect(queryImages()[0]).toBeVisible();
  });
});
