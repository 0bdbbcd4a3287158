import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Supprimer ton compte efface ton profil, tes identifiants, tes photos, les textes de tes participations, tes commentaires, points, badges, notifications, signalements et blocages, ainsi que ta participation et tes votes de la semaine en cours. Les semaines terminées gardent leurs places et leurs votes sous le nom « compte supprimé ». Nous conservons une trace des décisions de modération, sans ton nom.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Règlement du concours',
    sections: [
      {
        heading: 'Qui peut participer',
        body: `Fornada est un concours gratuit de cuisine maison, organisé par ${operatorName}. Il n’est ouvert ni aux chefs ni aux restaurants. Utilise un seul compte par personne.`,
      },
      {
        heading: 'Participations',
        body: 'Un défi commence chaque mardi à 00:00 UTC et se termine le lundi à 23:59:59 UTC. Présente une pizza par semaine, avec quatre photos au maximum. Tu dois avoir fait la pizza et pris les photos toi-même. Elles restent à toi, et tu nous autorises à les afficher dans Fornada.',
      },
      {
        heading: 'Votes',
        body: 'Vote pour autant de pizzas que tu veux, une fois chacune et jamais pour la tienne. Les votes sont définitifs, et les autres membres ne voient pas qui a voté.',
      },
      {
        heading: 'Qui gagne',
        body: 'La pizza qui a le plus de votes l’emporte et, en cas d’égalité, la première présentée. Une participation rapporte 10 points, et les trois premières places 100, 60 et 30 de plus. Les points et les badges sont les seuls prix et n’ont aucune valeur monétaire.',
      },
      {
        heading: 'Respect et fair-play',
        body: `Nous ne tolérons ni contenu offensant, ni harcèlement, ni spam, ni votes truqués. Tu peux signaler toute participation, tout commentaire ou profil, et bloquer n’importe quel membre. La modération peut masquer un contenu, retirer des votes truqués et suspendre un compte. Une participation masquée perd sa place et ses points. Pour contester, écris à ${contactEmail}.`,
      },
      {
        heading: 'Apple et Google',
        body: 'Apple et Google ne parrainent pas ce concours et n’y sont associés d’aucune manière.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Politique de confidentialité',
    sections: [
      {
        heading: 'Qui sommes-nous',
        body: `${operatorName}, ${operatorAddress}, édite Fornada et est responsable du traitement de tes données.`,
      },
      {
        heading: 'Ce que nous conservons',
        body: 'Pour organiser le concours, nous conservons ton adresse e-mail, ton pseudo, ta photo et ta langue, ainsi qu’une empreinte de ton mot de passe ou ton identifiant de connexion Apple ou Google. Nous conservons aussi tes participations, votes, commentaires, points, badges, notifications, signalements et blocages, et le jeton de notification de ton téléphone. Un signalement contient une copie du texte signalé, conservée même si ce texte est modifié ou supprimé. Si tu te connectes avec Apple, nous gardons un jeton chiffré pour dissocier Fornada de ton compte Apple quand tu supprimes ton compte. La position et les autres métadonnées sont retirées des photos. Pour limiter les abus, nous gardons une empreinte de ton adresse IP pendant quelques heures.',
      },
      {
        heading: 'Ce que voient les autres',
        body: 'Les membres connectés voient ton pseudo, ta photo, tes participations, commentaires, points et badges. Toute personne qui a le lien d’une photo peut l’ouvrir. Les autres membres ne voient jamais ton adresse e-mail, tes votes ni tes signalements. La modération le peut, pour traiter les signalements, les votes truqués et tes demandes.',
      },
      {
        heading: 'Qui d’autre intervient',
        body: 'Notre prestataire de messagerie envoie tes codes. Apple ou Google achemine les notifications et gère la connexion si tu le choisis. Si l’appli plante, un rapport technique peut être envoyé à Sentry, sans ton adresse e-mail ni ton mot de passe. Nous n’affichons pas de publicité et ne vendons pas tes données.',
      },
      { heading: 'Supprimer tes données', body: whatDeletionRemoves },
      {
        heading: 'Tes droits',
        body: `Tu peux modifier ton profil et supprimer ton compte dans les Réglages. Pour obtenir une copie de tes données, les rectifier ou t’opposer à leur utilisation, écris à ${contactEmail}. Tu peux aussi déposer une réclamation auprès de ton autorité de protection des données.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Supprimer ton compte',
    sections: [
      {
        heading: 'Dans l’appli',
        body: 'Ouvre Profil, puis Réglages, et touche Supprimer le compte. Saisis ton pseudo pour confirmer. L’effet est immédiat et définitif.',
      },
      {
        heading: 'Sans l’appli',
        body: `Écris à ${contactEmail} depuis l’adresse e-mail de ton compte, en indiquant ton pseudo. Nous vérifierons que le compte est bien le tien, puis nous le supprimerons.`,
      },
      { heading: 'Ce qui est supprimé', body: whatDeletionRemoves },
    ],
  }),
};
