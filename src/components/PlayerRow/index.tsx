import {Avatar, type AvatarPlayer} from '../Avatar';
import {ListRow, type ListRowProps} from '../ListRow';

interface PlayerRowProps extends Omit<ListRowProps, 'title' | 'icon'> {
  player: AvatarPlayer;
  /** Defaults to the player's name. */
  title?: string;
}

export function PlayerRow({player, title, leading, ...props}: PlayerRowProps) {
  return (
    <ListRow
      title={title ?? player.displayName}
      leading={
        <>
          {leading}
          <Avatar player={player} />
        </>
      }
      {...props}
    />
  );
}
