import { render, screen } from '@testing-library/react-native';

import { GarmentIllustration } from './garment-illustration';

jest.unmock('react-native-svg');

function getPaintIds(hostType) {
  return screen.container.queryAll((node) => node.type === hostType).map((node) => node.props.name);
}

describe('GarmentIllustration', () => {
  it('defines a different paint id in each instance', async () => {
    await render(
      <>
        <GarmentIllustration illustrationId="tshirt" colors={['navy']} />
        <GarmentIllustration illustrationId="tshirt" colors={['navy']} />
      </>,
    );

    expect(new Set(getPaintIds('RNSVGLinearGradient')).size).toBe(2);
  });

  it('fills the sleeves and the body with the pattern that it defines', async () => {
    await render(
      <GarmentIllustration illustrationId="tshirt" colors={['navy']} pattern="striped" />,
    );

    const [patternId] = getPaintIds('RNSVGPattern');
    const paintedPaths = screen.container.queryAll(
      (node) => node.props.fill?.brushRef !== undefined,
    );
    expect(paintedPaths.map((node) => node.props.fill.brushRef)).toEqual([patternId, patternId]);
  });
});
