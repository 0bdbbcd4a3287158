export const settings = {
  title: 'Einstellungen',
  general: 'Allgemein',
  countAtLeast: '{{value, number}}+',
  release: 'Version {{release}}',
  profile: {
    title: 'Profil bearbeiten',
    edit: 'Name und Foto ändern',
    saved: 'Profil gespeichert',
    discardBody: 'Profilname und Foto bleiben, wie sie waren.',
  },
  language: {
    title: 'Sprache',
    device: 'Gerätesprache',
  },
  legal: {
    title: 'Regeln, Datenschutz, Kontakt',
    contact: 'Kontakt',
    writeToUs: 'Schreib uns',
    noMailApp: 'Wir konnten keine Mail-App öffnen. Schreib an {{email}}.',
    operator: 'Fornada wird betrieben von {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Abmelden',
    title: 'Abmelden?',
    body: 'Deine Pizzen, Punkte und Abzeichen warten hier auf dich.',
  },
  deleteAccount: {
    action: 'Konto löschen',
    title: 'Schürze an den Nagel?',
    body: 'Das Löschen deines Kontos lässt sich nicht rückgängig machen.',
    removedTitle: 'Das wird gelöscht',
    removed: {
      profile: 'Dein Profil, deine Punkte, Abzeichen und Anmeldedaten',
      content: 'Alle deine Fotos, Rezepte und Kommentare',
      openWeek: 'Dein Beitrag und deine Stimmen aus dieser Woche',
    },
    keptTitle: 'Das bleibt',
    kept: 'Plätze und Stimmen beendeter Wochen, angezeigt als „gelöschtes Konto“',
    confirmLabel: 'Gib zur Bestätigung {{handle}} ein',
    confirm: 'Mein Konto löschen',
    deleted: 'Dein Konto wurde gelöscht.',
  },
};
