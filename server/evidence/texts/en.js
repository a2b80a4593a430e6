export default {
  link: {
    title: 'Turnover evidence',
    intact:
      'Checked as this page was opened: the signature is valid and every sealed file is intact.',
    details: 'All times and counts',
    download: 'Download original',
    about: 'About this page',
    leftOut:
      'It shows how a rental was cleaned between two stays. Written notes, instructions, issues, and reference and replaced photos are left out. The sender can provide the full report.',
    times:
      'Capture times come from the device that took the photo, and upload times from the server.',
    originals:
      'Each download is the original file, and the code under a photo is its SHA-256 fingerprint.',
    seal: 'The seal and this check are made by the issuer’s server, and cover changes since the approval. To check them independently, ask the sender for the evidence ZIP.',
    checkedAt: 'Checked',
    endsAt: 'Link ends',
    ended: {
      title: 'This link does not work',
      body: 'It has ended, or it was not copied in full. Ask the sender for a new one.',
    },
    busy: {
      title: 'Too many requests',
      body: 'Try again in {{attemptWindowMinutes}} minutes.',
    },
    failed: {
      title: 'This cannot be shown',
      body: 'Open the link again as you received it. If that does not help, tell the sender.',
    },
  },
  captioned: 'Copy with a caption. The SHA-256 is that of the original.',
  title: 'Turnover evidence report',
  page: 'Page {{page}} of {{pages}}',
  allIntact: 'When this report was made, the signature was valid and every sealed file was intact.',
  issuer: {
    by: 'Issued by',
    name: '{{workspace}}, with {{product}}',
    key: 'Public key',
  },
  contents: {
    title: 'Contents',
    page: 'page {{page}}',
  },
  replacedPhotos: 'Replaced and unused photos',
  check: {
    title: 'How to read and check this report',
    pairs:
      'A turnover is the cleaning between two stays. For each item, the reference shows how it should look, and the turnover photo how it was left.',
    times:
      'The capture time comes from the device that took the photo; the upload time comes from the server.',
    originals:
      'The photos here are reduced copies. The code with each is the SHA-256 fingerprint of its original. Ask the sender for the evidence ZIP: it holds the originals and says how to check them with common tools.',
    about: 'About this report',
    copies: 'The pictures are reduced copies, and the sender can supply the originals.',
    limits:
      'A seal is the signature of the issuer’s server, with no third party. It shows that the photos and times are unchanged since the approval. It covers the files, not the circumstances in which they were taken.',
    undrawable: '□ stands for a character that this report’s font cannot draw.',
    made: 'Report made',
    turnover: 'Turnover id',
    manifest: 'Sealed record (SHA-256)',
    key: 'Server’s key (SHA-256)',
  },
  statement: {
    host: 'The host’s statement, not part of the record',
    member: 'Statement by {{name}}, not part of the record',
    address: '{{address}} (the host’s statement: today’s address)',
    reservation: 'Reservation',
    checkIn: 'Check-in',
    cost: 'Cost',
  },
  short: {
    title: 'Cleaning report',
    cleaned: 'This home was cleaned by {{names}}.',
    finished: 'The work was finished on {{time}}.',
    started: 'Cleaning by {{names}} began on {{time}} and has not been finished.',
    notStarted: 'The cleaning has not begun.',
    beforeCheckIn: 'That was {{span}} before the stated check-in.',
    afterCheckIn: 'That was {{span}} after the stated check-in.',
    approved: '{{name}} approved it on {{time}}.',
    fixesRequested: '{{name}} requested fixes on {{time}}.',
    cancelled: 'It was cancelled on {{time}}.',
    someRooms: 'This report shows {{shown}} of {{total}} rooms.',
    otherRooms: 'Left out: {{names}}.',
    otherFlags: 'Items there with a flag or an issue: {{total}}.',
    results: 'The cleaning’s photos follow. Times are the home’s own ({{timezone}}, {{offset}}).',
    note: 'Remark {{number}}',
    flaggedIn: 'Flagged in round {{round}}',
    withoutPhoto: 'Items without a photo',
    leftOut:
      'This short report leaves out the reference photos and the timeline. The full report has them.',
    otherPhotos:
      'Other photos that it leaves out (other rooms, as found, extra, replaced or of issues): {{total}}.',
  },
  damage: {
    title: 'Damage report',
    reported: '{{name}} reported this on {{time}}.',
    earlier: 'The “before” photo was taken {{span}} earlier.',
    approved: '{{name}} approved that cleaning on {{time}}.',
    before: 'Before',
    after: 'After',
    chosen: 'Chosen by the host',
    noBefore: 'This report has no earlier photo.',
    words: 'Note on the issue reported by {{name}}',
    itemNote: 'The cleaner’s note on this item',
    partly: 'Partly sealed',
    seals:
      'Each photo says whether it is sealed. A cleaning’s photos and times are sealed when it is approved, and any later change to them can be detected.',
    textAtSeal:
      'The issue’s title and note are as they stood at the approval, and part of the seal.',
    textToday:
      'The issue’s title and note are not sealed: the team can edit them, and they are as they stand today.',
    hashes: 'The code under each picture is the SHA-256 fingerprint of its original.',
    removed: 'Photos that were removed from the issue, and are left out: {{total}}.',
  },
  readme: {
    report: 'Read this first: the summary, the photos with their times, and the timeline.',
    photos: 'The original photos, byte for byte.',
    manifest: 'Every item, event and photo, with its times in UTC and its SHA-256.',
    seal: 'The seal: the server’s signature of manifest.json, made at the approval.',
    sealKey: 'The server’s earlier key, with which the seal was made.',
    sums: 'The fingerprints of the other files, signed when this ZIP was made.',
    leftOut:
      'These photos have changed or are missing on the server. They are left out, so the check will name them:',
    commands:
      'To check the files, run these commands in this folder. Each must succeed, and a file that SHA256SUMS does not list is no part of the evidence.',
    key: 'To confirm who signed, compare public-key.pem with the key published at {{keyUrl}}',
  },
};
