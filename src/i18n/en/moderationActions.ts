export const moderationActions = {
  uphold_dispute: {
    label: 'Uphold the dispute',
    effect: 'Voids the result. Whoever recorded it loses 5 reputation.',
    done: 'Dispute upheld',
  },
  dismiss_dispute: {
    label: 'Dismiss the dispute',
    effect: 'Confirms the result as it was recorded.',
    done: 'Dispute dismissed',
  },
  dismiss_report: {
    label: 'Dismiss',
    effect: 'Closes the case with no penalty.',
    done: 'Report dismissed',
  },
  confirm_match: {
    label: 'Confirm the result',
    effect: 'It counts like any other confirmed match.',
    done: 'Result confirmed',
  },
  void_match: {
    label: 'Void',
    effect:
      'Recalculates ratings without the result. A voided match can be restored.',
    done: 'Match voided',
  },
  restore_match: {
    label: 'Restore',
    effect: 'Brings the result back and recalculates later ratings.',
    done: 'Match restored',
  },
  warn: {
    label: 'Warn',
    effect: 'Sends a warning that stays on their record.',
    done: 'Warning given',
  },
  suspend: {
    label: 'Suspend',
    effect:
      'Makes the account read only. They leave their leagues and forfeit their tournament matches.',
    done: 'Account suspended',
  },
  unsuspend: {
    label: 'Lift the suspension',
    effect: 'They can play again, and rejoin leagues themselves.',
    done: 'Suspension lifted',
  },
  remove_photo: {
    label: 'Remove the photo',
    effect: 'Deletes it for good. They can add another.',
    done: 'Photo removed',
  },
  remove_name: {
    label: 'Remove the name',
    effect: 'Replaces it with a neutral one until they choose another.',
    done: 'Name removed',
  },
  reverse_penalty: {
    label: 'Reverse the penalty',
    effect: 'Gives back the reputation it cost.',
    done: 'Penalty reversed',
  },
  approve_club: {
    label: 'Approve the club',
    effect: 'Lists it for every player.',
    done: 'Club approved',
  },
  reject_club: {
    label: 'Reject the club',
    effect: 'Deletes the suggestion and tells its author why.',
    done: 'Club rejected',
  },
  reassign_event: {
    label: 'Hand it over',
    effect: 'Another player takes over as organizer.',
    done: 'Event handed over',
  },
  cancel_event: {
    label: 'Cancel the event',
    effect: 'Ends it for good. Matches already played still count.',
    done: 'Event cancelled',
  },
  edit_city: {
    label: 'Edit the city',
    effect: 'Corrects it for everyone who plays there.',
    done: 'City edited',
  },
  merge_city: {
    label: 'Merge into another city',
    effect: 'Moves its players, clubs and events there.',
    done: 'Cities merged',
  },
};
