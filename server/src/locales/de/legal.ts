import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Wenn du dein Konto löschst, entfernen wir dein Profil, deine Anmeldedaten, Fotos, Beitragstexte, Kommentare, Punkte, Abzeichen, Mitteilungen, Meldungen und Blockierungen sowie deinen Beitrag und deine Stimmen der laufenden Woche. Beendete Wochen behalten ihre Plätze und Stimmen unter dem Namen „gelöschtes Konto“. Entscheidungen der Moderation bewahren wir ohne deinen Namen auf.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Teilnahmeregeln',
    sections: [
      {
        heading: 'Wer mitmachen kann',
        body: `Fornada ist ein kostenloser Wettbewerb für alle, die zu Hause backen, veranstaltet von ${operatorName}. Er richtet sich nicht an Profis oder Restaurants. Nutze nur ein Konto pro Person.`,
      },
      {
        heading: 'Beiträge',
        body: 'Eine Challenge beginnt jeden Dienstag um 00:00 Uhr UTC und endet am Montag um 23:59:59 Uhr UTC. Reiche pro Woche eine Pizza mit bis zu vier Fotos ein. Pizza und Fotos musst du selbst gemacht haben. Sie bleiben deine, und du erlaubst uns, sie in Fornada zu zeigen.',
      },
      {
        heading: 'Stimmen',
        body: 'Stimm für so viele Pizzen, wie du magst, für jede einmal und nie für deine eigene. Stimmen sind endgültig, und andere Mitglieder sehen nicht, wer abgestimmt hat.',
      },
      {
        heading: 'Wer gewinnt',
        body: 'Die meisten Stimmen gewinnen, bei Gleichstand der frühere Beitrag. Ein Beitrag bringt 10 Punkte, die ersten drei Plätze zusätzlich 100, 60 und 30. Punkte und Abzeichen sind die einzigen Preise und haben keinen Geldwert.',
      },
      {
        heading: 'Freundlich und fair',
        body: `Wir dulden keine anstößigen Inhalte, keine Belästigung, keinen Spam und keine manipulierten Stimmen. Du kannst jeden Beitrag, jeden Kommentar und jedes Profil melden und jedes Mitglied blockieren. Die Moderation kann Inhalte verbergen, manipulierte Stimmen entfernen und Konten sperren. Ein verborgener Beitrag verliert Platz und Punkte. Für einen Einspruch schreib an ${contactEmail}.`,
      },
      {
        heading: 'Apple und Google',
        body: 'Apple und Google sind keine Sponsoren dieses Wettbewerbs und in keiner Weise daran beteiligt.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Datenschutzerklärung',
    sections: [
      {
        heading: 'Wer wir sind',
        body: `${operatorName}, ${operatorAddress}, betreibt Fornada und ist für deine Daten verantwortlich.`,
      },
      {
        heading: 'Was wir speichern',
        body: 'Für den Wettbewerb speichern wir deine E-Mail-Adresse, deinen Profilnamen, dein Foto und deine Sprache sowie einen Hash deines Passworts oder deine Anmeldekennung von Apple oder Google. Außerdem speichern wir deine Beiträge, Stimmen, Kommentare, Punkte, Abzeichen, Mitteilungen, Meldungen und Blockierungen und das Push-Token deines Handys. Eine Meldung enthält eine Kopie des gemeldeten Textes, die bleibt, auch wenn der Text geändert oder gelöscht wird. Wenn du dich mit Apple anmeldest, speichern wir ein verschlüsseltes Token, um Fornada beim Löschen deines Kontos von deinem Apple Account zu trennen. Standort und andere Metadaten werden aus Fotos entfernt. Um Missbrauch zu begrenzen, bewahren wir einen Hash deiner IP-Adresse einige Stunden auf.',
      },
      {
        heading: 'Was andere sehen',
        body: 'Angemeldete Mitglieder sehen deinen Profilnamen, dein Foto, deine Beiträge, Kommentare, Punkte und Abzeichen. Wer den Link zu einem Foto hat, kann es öffnen. Andere Mitglieder sehen nie deine E-Mail-Adresse, deine Stimmen oder deine Meldungen. Die Moderation kann das, um Meldungen, manipulierte Stimmen und deine Anfragen zu bearbeiten.',
      },
      {
        heading: 'Wer noch beteiligt ist',
        body: 'Unser E-Mail-Anbieter stellt deine Codes zu. Apple oder Google stellt Push-Mitteilungen zu und übernimmt die Anmeldung, wenn du das wählst. Stürzt die App ab, kann ein technischer Bericht an Sentry gehen, ohne deine E-Mail-Adresse und dein Passwort. Wir zeigen keine Werbung und verkaufen deine Daten nicht.',
      },
      { heading: 'Deine Daten löschen', body: whatDeletionRemoves },
      {
        heading: 'Deine Rechte',
        body: `In den Einstellungen kannst du dein Profil bearbeiten und dein Konto löschen. Um eine Kopie deiner Daten zu erhalten, sie zu berichtigen oder ihrer Nutzung zu widersprechen, schreib an ${contactEmail}. Du kannst dich auch bei deiner Datenschutzbehörde beschweren.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Dein Konto löschen',
    sections: [
      {
        heading: 'In der App',
        body: 'Öffne Profil, dann Einstellungen, und tipp auf Konto löschen. Gib zur Bestätigung deinen Profilnamen ein. Das wirkt sofort und lässt sich nicht rückgängig machen.',
      },
      {
        heading: 'Ohne die App',
        body: `Schreib von der E-Mail-Adresse deines Kontos an ${contactEmail} und nenn uns deinen Profilnamen. Wir prüfen, ob das Konto dir gehört, und löschen es dann.`,
      },
      { heading: 'Was gelöscht wird', body: whatDeletionRemoves },
    ],
  }),
};
