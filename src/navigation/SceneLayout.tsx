import type {ReactElement} from 'react';

import {ErrorBoundary} from '@/components/ErrorBoundary';
import {useLanguage} from '@/i18n';
import {useServices} from '@/services';

interface SceneLayoutProps {
  route: {params?: object};
  children: ReactElement;
}

/** A link to the scene that is already open replaces these parameters in place. */
const SUBJECT_PARAMS = ['caseId', 'matchId', 'playerId', 'tournamentId'];

function getSubjectId({
  params = {},
}: SceneLayoutProps['route']): string | undefined {
  return Object.entries(params).find(([name]) =>
    SUBJECT_PARAMS.includes(name),
  )?.[1];
}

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

/** Remounts the scene for another subject, so that an open sheet cannot act on the wrong one. */
export function renderSceneLayout({route, children}: SceneLayoutProps) {
  return <SceneLayout key={getSubjectId(route)}>{children}</SceneLayout>;
}
