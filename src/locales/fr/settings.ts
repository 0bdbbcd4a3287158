export const settings = {
  title: 'Réglages',
  general: 'Général',
  countAtLeast: '{{value, number}}+',
  release: 'Version {{release}}',
  profile: {
    title: 'Modifier le profil',
    edit: 'Modifier le pseudo et la photo',
    saved: 'Profil enregistré',
    discardBody: 'Ton pseudo et ta photo resteront tels quels.',
  },
  language: {
    title: 'Langue',
    device: 'Langue du téléphone',
  },
  legal: {
    title: 'Règlement, confidentialité, contact',
    contact: 'Contact',
    writeToUs: 'Écris-nous',
    noMailApp: 'Impossible d’ouvrir une appli de messagerie. Écris à {{email}}.',
    operator: 'Fornada est édité par {{name}}, {{address}}.',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    body: 'Tes pizzas, tes points et tes badges t’attendront ici.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Tu rends ton tablier ?',
    body: 'La suppression de ton compte est définitive.',
    removedTitle: 'Ce qui disparaît',
    removed: {
      profile: 'Ton profil, tes points, tes badges et tes identifiants',
      content: 'Les photos, recettes et commentaires que tu as publiés',
      openWeek: 'Ta participation et tes votes de cette semaine',
    },
    keptTitle: 'Ce qui reste',
    kept: 'Les places et les votes des semaines terminées, sous le nom « compte supprimé »',
    confirmLabel: 'Saisis {{handle}} pour confirmer',
    confirm: 'Supprimer mon compte',
    deleted: 'Ton compte a été supprimé.',
  },
};
