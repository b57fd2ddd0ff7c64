import type { ReactNode } from 'react';

import { useGoBack } from '../../components/use-go-back';
import { TutorialPager } from './tutorial-pager';

/** The replay of the tutorial's cards. It changes no setting. */
export function TutorialScreen(): ReactNode {
  const goBack = useGoBack();
  return <TutorialPager finishLabel="Done" onFinish={goBack} onExit={goBack} />;
}
