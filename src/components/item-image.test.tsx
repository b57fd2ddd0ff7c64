import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { buildItem } from '../../tests/support/builders';
import { ServicesContext } from '../services/services';
import { FlatLay } from './flat-lay';
import { ItemImage } from './item-image';

const services = { photoStore: { getPhotoUri: (fileName) => `file:///photos/${fileName}` } };

function createImage(fields) {
  return (
    <ServicesContext value={services}>
      <ItemImage item={buildItem({ photoFileName: 'coat.jpg', ...fields })} width={100} />
    </ServicesContext>
  );
}

function renderImage(fields) {
  return render(createImage(fields));
}

function queryImages() {
  return screen.container.queryAll((node) => node.props.source !== undefined);
}

function queryIllustrations() {
  return screen.container.queryAll((node) => node.type.startsWith('RNSVGSvgView'));
}

function getImageUris() {
  return [...new Set(queryImages().map((node) => node.props.source[0].uri))];
}

function loadImage(index) {
  const source = { width: 400, height: 300 };
  return fireEvent(queryImages().at(index), 'load', { nativeEvent: { source } });
}

function failImageLoad() {
  return fireEvent(queryImages().at(-1), 'error', { nativeEvent: { error: 'File not found' } });
}

it('draws the illustration when the photo file is missing', async () => {
  await renderImage({});
  await failImageLoad();
  expect(queryIllustrations()).toHaveLength(1);
});

it('shows the original when the cut-out file is missing', async () => {
  await renderImage({ cutoutFileName: 'coat.png', cutoutStatus: 'applied' });
  await failImageLoad();
  expect(getImageUris()).toEqual(['file:///photos/coat.jpg']);
});

describe('after a photo has loaded', () => {
  const cutoutFields = { cutoutFileName: 'coat.png', cutoutStatus: 'applied' };

  beforeEach(async () => {
    await renderImage({});
    await loadImage(0);
  });

  it('keeps it mounted while its cut-out loads', async () => {
    const [photo] = queryImages();
    await screen.rerender(createImage(cutoutFields));
    expect(photo).toBeOnTheScreen();
  });

  it('removes it once its cut-out has loaded', async () => {
    await screen.rerender(createImage(cutoutFields));
    await loadImage(-1);
    expect(getImageUris()).toEqual(['file:///photos/coat.png']);
  });

  it('removes it at once when the view is recycled for another item', async () => {
    await screen.rerender(createImage({ photoFileName: 'dress.jpg' }));
    expect(getImageUris()).toEqual(['file:///photos/dress.jpg']);
  });
});

describe('in a flat lay', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function createFlatLay(...itemFields) {
    return (
      <ServicesContext value={services}>
        <FlatLay items={itemFields.map((fields) => buildItem(fields))} width={200} />
      </ServicesContext>
    );
  }

  function renderFlatLay(...fileNames) {
    return render(createFlatLay(...fileNames.map((photoFileName) => ({ photoFileName }))));
  }

  function advancePastTimeout() {
    return act(() => jest.advanceTimersByTimeAsync(500));
  }

  it('hides a loaded photo while the aspect ratio of another is unknown', async () => {
    await renderFlatLay('loaded.jpg', 'pending.jpg');
    await loadImage(0);
    expect(queryImages()[0]).not.toBeVisible();
  });

  it('shows the photos once each has loaded or failed', async () => {
    await renderFlatLay('existing.jpg', 'missing.jpg');
    await loadImage(0);
    await failImageLoad();
    expect(queryImages()[0]).toBeVisible();
  });

  it('shows a photo at once when another view has loaded it', async () => {
    await renderImage({ photoFileName: 'cached.jpg' });
    await loadImage(0);
    await renderFlatLay('cached.jpg');
    expect(queryImages()[0]).toBeVisible();
  });

  it('shows the photos after the timeout when no load event arrives', async () => {
    await renderFlatLay('no-event.jpg');
    await advancePastTimeout();
    expect(queryImages()[0]).toBeVisible();
  });

  it('restarts the timeout when a recycled cell receives another photo', async () => {
    await renderFlatLay('previous.jpg');
    await advancePastTimeout();
    await screen.rerender(createFlatLay({ photoFileName: 'next.jpg' }));
    expect(queryImages()[0]).not.toBeVisible();
  });

  it('shows the illustration when an item reverts to an original that already failed', async () => {
    const fileNames = { photoFileName: 'deleted.jpg', cutoutFileName: 'deleted.png' };
    await render(createFlatLay({ ...fileNames, cutoutStatus: 'applied' }));
    await failImageLoad();
    await failImageLoad();

    await screen.rerender(createFlatLay({ ...fileNames, cutoutStatus: 'declined' }));
    await advancePastTimeout();

    // The illustration itself is aria-hidden, which toBeVisible rejects.
    expect(queryIllustrations()[0].parent).toBeVisible();
  });
});
