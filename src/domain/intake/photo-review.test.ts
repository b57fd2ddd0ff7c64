import { buildContext, buildItem, buildWardrobe } from '../../../tests/support/builders';
import { findTemplate } from '../templates/templates';
import { assignPhoto, revertPhotoAssignment } from './photo-review';

const context = buildContext();
const photo = { fileName: 'photo.jpg', colorKey: 'navy' };
const templateTarget = { template: findTemplate('shorts') };

function assignToItem(colors) {
  const wardrobe = buildWardrobe({ items: [buildItem({ id: 'shirt', colors })] });
  return assignPhoto(wardrobe, photo, { itemId: 'shirt' }, context);
}

function revertAssignment({ wardrobe, value }) {
  return revertPhotoAssignment(wardrobe, value, context).wardrobe;
}

describe('assignPhoto', () => {
  it('creates a complete item from a template', () => {
    expect(
      assignPhoto(buildWardrobe(), photo, templateTarget, context).wardrobe.items,
    ).toMatchObject([
      {
        name: 'Navy shorts',
        templateId: 'shorts',
        category: 'bottoms',
        colors: ['navy'],
        seasons: expect.arrayContaining(['summer']),
        photoFileName: 'photo.jpg',
      },
    ]);
  });

  it('keeps the colors of an existing item', () => {
    expect(assignToItem(['red']).wardrobe.items).toMatchObject([
      { colors: ['red'], photoFileName: 'photo.jpg' },
    ]);
  });

  it('sets the color of an existing item that has none', () => {
    expect(assignToItem([]).wardrobe.items[0].colors).toEqual(['navy']);
  });

  it('rejects a photo that is already assigned', () => {
    expect(assignPhoto(assignToItem([]).wardrobe, photo, templateTarget, context).reason).toBe(
      'photoAlreadyAssigned',
    );
  });

  it('rejects a deleted item', () => {
    expect(assignPhoto(buildWardrobe(), photo, { itemId: 'deleted' }, context).reason).toBe(
      'itemNotFound',
    );
  });
});

describe('revertPhotoAssignment', () => {
  it('deletes a new item', () => {
    expect(
      revertAssignment(assignPhoto(buildWardrobe(), photo, templateTarget, context)).items,
    ).toEqual([]);
  });

  it('removes the photo and the detected color from an existing item', () => {
    expect(revertAssignment(assignToItem([])).items).toMatchObject([
      { id: 'shirt', colors: [], photoFileName: null },
    ]);
  });
});
