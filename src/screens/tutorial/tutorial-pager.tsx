import { useIsFocused } from 'expo-router';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, type ScrollViewInstance } from 'react-native';

import { Button } from '../../components/controls/button';
import { TextButton } from '../../components/controls/text-button';
import { NavigationHeader } from '../../components/layout/navigation-header';
import { Screen } from '../../components/layout/screen';
import { useTheme } from '../../components/theme/theme';
import { useBackButton } from '../../components/use-back-button';
import { PageIndicator } from './page-indicator';
import { TUTORIAL_CARDS } from './tutorial-cards';
import { TutorialPage } from './tutorial-page';

const LAST_PAGE_INDEX = TUTORIAL_CARDS.length - 1;

interface TutorialPagerProps {
  finishLabel: string;
  /** Called by the button of the last card, and by "Skip". */
  onFinish: () => unknown;
  /** Called when the user goes back from the first card. */
  onExit: () => void;
}

export function TutorialPager({ finishLabel, onFinish, onExit }: TutorialPagerProps): ReactNode {
  const { width } = useWindowDimensions();
  const { animationDuration } = useTheme();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const scrolledIndexRef = useRef(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [pageHeight, setPageHeight] = useState<number>();
  const isLastPage = pageIndex === LAST_PAGE_INDEX;

  function showPage(index: number): void {
    setPageIndex(index);
    scrollViewRef.current?.scrollTo({ x: index * width, animated: animationDuration > 0 });
  }

  function handleScroll(offset: number): void {
    // The first frames of `scrollTo` are still nearest to the old page, and must not select it.
    const index = Math.round(offset / width);
    if (index === scrolledIndexRef.current) return;
    scrolledIndexRef.current = index;
    setPageIndex(index);
  }

  function handleBackPress(): void {
    if (pageIndex === 0) onExit();
    else showPage(pageIndex - 1);
  }

  useBackButton(useIsFocused(), handleBackPress);

  const footer = (
    <>
      <PageIndicator pageIndex={pageIndex} />
      <Button
        label={isLastPage ? finishLabel : 'Next'}
        isRepeatable={pageIndex + 1 < LAST_PAGE_INDEX}
        onPress={isLastPage ? onFinish : () => showPage(pageIndex + 1)}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <NavigationHeader title={TUTORIAL_CARDS[pageIndex]?.tabLabel} onBack={handleBackPress}>
        {!isLastPage && <TextButton label="Skip" maxFontSizeMultiplier={1.4} onPress={onFinish} />}
      </NavigationHeader>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onLayout={(event) => setPageHeight(event.nativeEvent.layout.height)}
        onScroll={(event) => handleScroll(event.nativeEvent.contentOffset.x)}
      >
        {TUTORIAL_CARDS.map((card, index) => (
          <TutorialPage
            key={card.tabLabel}
            card={card}
            isCurrent={index === pageIndex}
            height={pageHeight}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
