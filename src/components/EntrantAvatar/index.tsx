import type {Entrant} from '@/data/api';

import {Avatar} from '../Avatar';

interface EntrantAvatarProps {
  /** Null for a side that is undecided or a bye. */
  entrant: Entrant | null;
  size?: number;
}

/** A guest has no player, so the entry supplies the initials. */
export function EntrantAvatar({entrant, size}: EntrantAvatarProps) {
  return <Avatar player={entrant?.player ?? entrant} size={size} />;
}
