/** The question, button and completion toast of each action that `useConfirmedAction` runs. */
export const confirmations = {
  deleteCar: {
    title: 'Delete this car?',
    message: 'Its photos, listing and service history go with it. This can’t be undone.',
    confirm: 'Yes, delete it',
    done: 'Car deleted',
  },
  deleteRecord: {
    title: 'Delete this record?',
    message: 'Its receipts go with it. This can’t be undone.',
    confirm: 'Yes, delete it',
    done: 'Record deleted',
  },
  deleteViewing: {
    title: 'Delete this viewing?',
    message: 'Your answers and notes go with it. This can’t be undone.',
    confirm: 'Yes, delete it',
    done: 'Viewing deleted',
  },
  markSold: {
    title: 'Mark this car sold?',
    message: 'The price and your contact details come off the Gallery. The car stays in My cars.',
    confirm: 'Yes, it’s sold',
    done: 'Marked as sold',
  },
  withdrawListing: {
    title: 'Withdraw this listing?',
    message: 'The car stays in My cars, and you can list it again later.',
    confirm: 'Yes, withdraw it',
    done: 'Your listing is withdrawn',
  },
  removePasskey: {
    title: 'Remove this passkey?',
    message: 'It will stop working. You can always sign in with an e-mail code.',
    confirm: 'Yes, remove it',
    done: 'Passkey removed',
  },
  blockOwner: {
    title: 'Block this owner?',
    message: 'You won’t see their cars or listings. They aren’t told, and you can undo it from Me.',
    confirm: 'Yes, block them',
    done: 'Owner blocked',
  },
  hideCar: {
    title: 'Hide this car?',
    message: 'Only its owner will see it until an editor unhides it in the console.',
    confirm: 'Yes, hide it',
    done: 'The car is now hidden',
  },
  hideListing: {
    title: 'Hide this listing?',
    message: 'The car stays in the Gallery, but can’t be listed again until an editor clears it in the console.',
    confirm: 'Yes, hide it',
    done: 'The listing is now hidden',
  },
}
