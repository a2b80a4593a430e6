export default {
  link: {
    title: 'Nachweis der Reinigung',
    intact:
      'Beim Öffnen dieser Seite geprüft: Die Signatur ist gültig, und jede versiegelte Datei ist unversehrt.',
    details: 'Alle Zeiten und Zahlen',
    download: 'Original herunterladen',
    about: 'Über diese Seite',
    leftOut:
      'Sie zeigt, wie eine Unterkunft zwischen zwei Aufenthalten gereinigt wurde. Notizen, Anweisungen, Mängel, Vorlagen und ersetzte Fotos sind nicht enthalten. Der Absender kann den vollständigen Bericht bereitstellen.',
    times: 'Die Aufnahmezeit stammt vom aufnehmenden Gerät, die Upload-Zeit vom Server.',
    originals:
      'Jeder Download ist die Originaldatei, und der Code unter einem Foto ist ihr SHA-256-Fingerabdruck.',
    seal: 'Das Siegel und diese Prüfung stammen vom Server des Ausstellers und betreffen Änderungen seit der Freigabe. Für eine unabhängige Prüfung bitten Sie den Absender um die ZIP-Datei mit dem Nachweis.',
    checkedAt: 'Geprüft',
    endsAt: 'Link endet',
    ended: {
      title: 'Dieser Link funktioniert nicht',
      body: 'Er ist nicht mehr gültig oder wurde nicht ganz kopiert. Bitten Sie den Absender um einen neuen.',
    },
    busy: {
      title: 'Zu viele Anfragen',
      body: 'Versuchen Sie es in {{attemptWindowMinutes}} Minuten erneut.',
    },
    failed: {
      title: 'Anzeige nicht möglich',
      body: 'Öffnen Sie den Link erneut so, wie Sie ihn erhalten haben. Hilft das nicht, sagen Sie es dem Absender.',
    },
  },
  captioned: 'Kopie mit Bildunterschrift. Der SHA-256 ist der des Originals.',
  title: 'Nachweis der Reinigung',
  page: 'Seite {{page}} von {{pages}}',
  allIntact:
    'Beim Erstellen dieses Berichts war die Signatur gültig und jede versiegelte Datei unverändert.',
  issuer: {
    by: 'Ausgestellt von',
    name: '{{workspace}}, mit {{product}}',
    key: 'Öffentlicher Schlüssel',
  },
  contents: {
    title: 'Inhalt',
    page: 'Seite {{page}}',
  },
  replacedPhotos: 'Ersetzte und nicht verwendete Fotos',
  check: {
    title: 'So lesen und prüfen Sie diesen Bericht',
    pairs:
      'Dieser Bericht betrifft die Reinigung zwischen zwei Aufenthalten. Die Vorlage zeigt jeweils den Sollzustand, das Foto der Reinigung das Ergebnis.',
    times: 'Die Aufnahmezeit stammt vom aufnehmenden Gerät, die Upload-Zeit vom Server.',
    originals:
      'Die Fotos hier sind verkleinerte Kopien. Der Code bei jedem ist der SHA-256-Fingerabdruck des Originals. Bitten Sie den Absender um das Nachweis-ZIP: Es enthält die Originale und erklärt die Prüfung mit gängigen Programmen.',
    about: 'Zu diesem Bericht',
    copies: 'Die Bilder sind verkleinerte Kopien; der Absender kann die Originale liefern.',
    limits:
      'Ein Siegel ist die Signatur des Servers des Ausstellers, ohne Dritte. Es zeigt, dass Fotos und Zeiten seit der Freigabe unverändert sind. Es gilt für die Dateien, nicht für die Umstände der Aufnahme.',
    undrawable: '□ steht für ein Zeichen, das die Schrift dieses Berichts nicht darstellen kann.',
    made: 'Bericht erstellt',
    turnover: 'ID der Reinigung',
    manifest: 'Versiegelte Daten (SHA-256)',
    key: 'Serverschlüssel (SHA-256)',
  },
  statement: {
    host: 'Angaben des Gastgebers, nicht Teil des Nachweises',
    member: 'Angaben von {{name}}, nicht Teil des Nachweises',
    address: '{{address}} (Angabe des Gastgebers: heutige Adresse)',
    reservation: 'Buchung',
    checkIn: 'Check-in',
    cost: 'Kosten',
  },
  short: {
    title: 'Reinigungsbericht',
    cleaned: 'Diese Unterkunft wurde von {{names}} gereinigt.',
    finished: 'Die Arbeit endete am {{time}}.',
    started: 'Die Reinigung durch {{names}} begann am {{time}} und ist nicht abgeschlossen.',
    notStarted: 'Die Reinigung hat nicht begonnen.',
    beforeCheckIn: 'Abstand zum angegebenen Check-in: {{span}} vorher.',
    afterCheckIn: 'Abstand zum angegebenen Check-in: {{span}} danach.',
    approved: '{{name}} hat sie am {{time}} freigegeben.',
    fixesRequested: '{{name}} hat am {{time}} Nachbesserungen angefordert.',
    cancelled: 'Sie wurde am {{time}} abgesagt.',
    someRooms: 'Dieser Bericht zeigt {{shown}} von {{total}} Räumen.',
    otherRooms: 'Ausgelassen: {{names}}.',
    otherFlags: 'Punkte dort mit Beanstandung oder Mangel: {{total}}.',
    results:
      'Es folgen die Fotos der Reinigung. Alle Zeiten in Ortszeit ({{timezone}}, {{offset}}).',
    note: 'Hinweis {{number}}',
    flaggedIn: 'In Runde {{round}} beanstandet',
    withoutPhoto: 'Punkte ohne Foto',
    leftOut:
      'Dieser Kurzbericht lässt die Vorlagen und den Verlauf aus. Der vollständige Bericht enthält sie.',
    otherPhotos:
      'Weitere ausgelassene Fotos (andere Räume, Ankunftszustand, zusätzliche, ersetzte oder zu Mängeln): {{total}}.',
  },
  damage: {
    title: 'Schadensbericht',
    reported: '{{name}} hat dies am {{time}} gemeldet.',
    earlier: 'Das Vorher-Foto entstand {{span}} früher.',
    approved: '{{name}} hat jene Reinigung am {{time}} freigegeben.',
    before: 'Vorher',
    after: 'Nachher',
    chosen: 'Vom Gastgeber gewählt',
    noBefore: 'Dieser Bericht enthält kein früheres Foto.',
    words: 'Notiz zum Mangel, gemeldet von {{name}}',
    itemNote: 'Notiz der Reinigungskraft zu diesem Punkt',
    partly: 'Teilweise versiegelt',
    seals:
      'Bei jedem Foto steht, ob es versiegelt ist. Fotos und Zeiten einer Reinigung werden bei der Freigabe versiegelt; jede spätere Änderung ist erkennbar.',
    textAtSeal:
      'Titel und Notiz des Mangels entsprechen dem Stand der Freigabe und sind Teil des Siegels.',
    textToday:
      'Titel und Notiz des Mangels sind nicht versiegelt: Das Team kann sie ändern, und sie zeigen den heutigen Stand.',
    hashes: 'Der Code unter jedem Bild ist der SHA-256-Fingerabdruck des Originals.',
    removed: 'Vom Mangel entfernte und hier ausgelassene Fotos: {{total}}.',
  },
  readme: {
    report: 'Bitte zuerst lesen: Übersicht, Fotos mit Zeiten und Verlauf.',
    photos: 'Die Originalfotos, Byte für Byte.',
    manifest: 'Alle Punkte, Ereignisse und Fotos, mit Zeiten in UTC und SHA-256.',
    seal: 'Das Siegel: die Signatur des Servers für manifest.json, erstellt bei der Freigabe.',
    sealKey: 'Der frühere Schlüssel des Servers, mit dem das Siegel erstellt wurde.',
    sums: 'Die Fingerabdrücke der übrigen Dateien, signiert beim Erstellen dieses ZIPs.',
    leftOut:
      'Diese Fotos sind auf dem Server verändert oder fehlen. Sie sind nicht enthalten, die Prüfung wird sie daher nennen:',
    commands:
      'Führen Sie zur Prüfung diese Befehle in diesem Ordner aus. Jeder muss gelingen; eine Datei, die SHA256SUMS nicht nennt, gehört nicht zum Nachweis.',
    key: 'Um zu bestätigen, wer signiert hat, vergleichen Sie public-key.pem mit dem Schlüssel unter {{keyUrl}}',
  },
};
