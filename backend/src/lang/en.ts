export const en = {
  errors: {
    INVALID_INPUT: 'Check what you entered and try again.',
    MALFORMED_REQUEST: 'The request could not be read.',
    BODY_TOO_LARGE: 'That is more than the 100 kB we can accept.',
    NOT_FOUND: 'We couldn’t find that. It may have been removed.',
    SERVICE_UNAVAILABLE: 'Teledial is unavailable just now. Try again in a moment.',
    INTERNAL_ERROR: 'Something went wrong at our end. Try again in a moment.',

    SIGN_IN_REQUIRED: 'Sign in to continue.',
    EDITOR_REQUIRED: 'Only club editors can do that.',
    PROFILE_INCOMPLETE: 'Choose a display name and accept the terms first.',
    ACCOUNT_SUSPENDED: 'Your account is suspended. Write to %{supportEmail}.',
    CODE_INVALID: 'That code is wrong or has expired. Check it, or ask for a new one.',
    CODE_ATTEMPT_LIMIT: 'That code has been entered wrongly %{limit} times. Ask for a new one.',
    MAIL_UNAVAILABLE: 'We couldn’t send the e-mail. Try again in a moment.',
    PASSKEY_REFUSED: 'That passkey didn’t work. Sign in with an e-mail code instead.',
    PASSKEY_INVALID: 'We couldn’t save that passkey. Try again.',
    PASSKEY_EXISTS: 'That passkey is already saved.',

    ADDRESS_CODE_LIMIT: 'We can send %{limit} codes an hour to one address. Try again later.',
    NETWORK_CODE_LIMIT: 'We can send %{limit} codes an hour to one network. Try again later.',
    ADDRESS_ATTEMPT_LIMIT: '%{limit} wrong codes have been entered for this address today. Try again tomorrow.',
    PASSKEY_CHALLENGE_LIMIT: 'Passkeys can be tried %{limit} times an hour. Try again later.',
    UPLOAD_LIMIT: 'You can upload %{limit} photos an hour. Try again later.',
    PUBLICATION_LIMIT: 'You can publish %{limit} listings a day. Try again tomorrow.',
    REPORT_LIMIT: 'You can report %{limit} cars a day. Try again tomorrow.',

    PHOTO_MISSING: 'Choose a photo to upload.',
    PHOTO_UNREADABLE: 'We couldn’t read that photo. Use a JPEG, PNG or WebP file.',
    PHOTO_TOO_LARGE: 'That photo is over %{limit} MB. Choose a smaller one.',
    PHOTO_TOO_MANY_PIXELS: 'That photo is over %{limit} megapixels. Choose a smaller one.',
    PHOTO_UNAVAILABLE: 'One of these photos is no longer available. Remove it and add it again.',
    STORAGE_UNAVAILABLE: 'We couldn’t store the photo. Try again in a moment.',

    MODEL_UNKNOWN: 'Choose a model from the list.',
    COLOUR_UNKNOWN: 'That colour isn’t listed for this model. Choose another or type your own.',
    CAR_LIMIT: 'Your garage can hold %{limit} cars. Delete one to add another.',
    SERVICE_RECORD_LIMIT: 'A car can have %{limit} service records. Delete one to add another.',

    PHOTO_REQUIRED: 'Add a photo before you publish.',
    CAR_NOT_PUBLIC: 'Show this car in the Gallery before you publish.',
    CAR_HIDDEN: 'A club editor has hidden this car. Write to %{supportEmail}.',
    LISTED_CAR_NEEDS_PHOTO: 'A car for sale needs a photo. Keep one, or withdraw the listing first.',
    LISTED_CAR_MUST_BE_PUBLIC: 'A car for sale has to stay in the Gallery. Withdraw the listing first.',
    LISTING_EXISTS: 'This car already has a listing. Mark it sold or withdraw it first.',
    LISTING_HIDDEN: 'A club editor has hidden this car’s listing. Write to %{supportEmail}.',
    LISTING_STATUS_CONFLICT: 'That can’t be done while the listing is %{status}.',

    OWN_CAR_REPORT: 'You can’t report your own car.',
    ALREADY_REPORTED: 'You have already reported this car.',
    SELF_BLOCK: 'You can’t block yourself.',
  },
  mail: {
    signInCodeSubject: '%{code} is your Teledial code',
    signInCodeBody:
      'Your Teledial code is %{code}\n\nIt works once, for the next %{minutes} minutes. Don’t share it with anyone.\n\nIf you didn’t ask for it, you can ignore this e-mail.',
    expiryReminderSubject: 'Your %{carTitle} listing ends soon',
    expiryReminderBody:
      'Your Teledial listing for the %{carTitle} ends on %{endDate}.\n\nTo keep it for another %{days} days, open Me, then My cars, choose the listing and tap Renew. If the car has gone, tap Mark sold.',
    reportSubject: 'A car has been reported on Teledial',
    reportBody:
      'Report: %{reportId}\nCar: %{carTitle}\nCar id: %{carId}\nOwner id: %{ownerId}\nOwner: %{ownerName}\n\nThe member wrote:\n\n%{reason}',
    deletedCar: 'deleted by its owner',
  },
  push: {
    newEventTitle: 'New event',
    newEventBody: '%{date}: %{title}, %{town}',
    newListingTitle: 'New car for sale',
    newListingBody: '%{carTitle}, %{price}, %{locationArea}',
  },
}
