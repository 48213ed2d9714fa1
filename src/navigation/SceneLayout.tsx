import type {ReactElement} from 'react';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {useLanguage} from '@/i18n';
import {useServices} from '@/services';

function SceneLayout({children}: {children: ReactElement}) {
  const {crashReporter} = useServices();
  const language = useLanguage();
  // The key remounts the scene, so that all of its text follows a language change.
  return (
    <ErrorBoundary
      key={language}
      onError={error => crashReporter.reportError(error)}>
      {children}
    </ErrorBoundary>
  );
}

export function renderSceneLayout({children}: {children: ReactElement}) {
  return <SceneLayout>{children}</SceneLayout>;
}
