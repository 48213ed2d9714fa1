import {Illustration, type IllustrationName} from '@/components/Illustration';
import {ListGroup} from '@/components/ListGroup';
import {ListRow} from '@/components/ListRow';
import {useIsNarrow} from '@/utils/useIsNarrow';

interface PromptCardProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  requiresWriteAccess?: boolean;
  onPress: () => void;
}

/** Stands in for an empty section and leads to the action that fills it. */
export function PromptCard({illustration, message, ...row}: PromptCardProps) {
  const isNarrow = useIsNarrow();
  return (
    <ListGroup>
      <ListRow
        {...row}
        subtitle={message}
        leading={
          <Illustration name={illustration} width={isNarrow ? 56 : 84} />
        }
      />
    </ListGroup>
  );
}
