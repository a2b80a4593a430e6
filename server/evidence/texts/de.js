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
    limits:
      'Ein Siegel zeigt, dass sich seit der Freigabe nichts geändert hat. Es zeigt nicht, dass eine Szene nicht gestellt war oder dass der Inhaber des Serverschlüssels ehrlich ist.',
    undrawable: '□ steht für ein Zeichen, das die Schrift dieses Berichts nicht darstellen kann.',
    made: 'Bericht erstellt',
    turnover: 'ID der Reinigung',
    manifest: 'Versiegelte Daten (SHA-256)',
    key: 'Serverschlüssel (SHA-256)',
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
    key: 'Ein Schlüssel in einem ZIP zeigt nicht, wer signiert hat. Vergleichen Sie public-key.pem mit dem Schlüssel, den der Server unter /evidence-key veröffentlicht.',
  },
};
