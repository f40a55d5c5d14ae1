- minLevel: 3
  sentences:
    savoir: Pour ce métier, il faut _ nager.
    connaître: J'aimerais _ tes parents.
  explanation: On sait une chose apprise ou faire quelque chose ; on connaît une personne ou un lieu.
- minLevel: 3
  sentences:
    an: Il revient au pays une fois par _.
    année: L'_ scolaire commence en septembre.
  explanation: An compte le temps ; année en considère le contenu.
- minLevel: 3
  sentences:
    neuf: Ce vélo n'a jamais servi, il est flambant _.
    nouveau: Un _ élève est arrivé dans la classe.
  explanation: Ce qui est neuf n'a pas servi ; ce qui est nouveau vient d'apparaître.
- minLevel: 3
  sentences:
    ancien: Mon _ professeur n'a que trente ans.
    âgé: Mon frère est _ de douze ans.
  explanation: Ancien se dit de ce qui n'est plus ou date de loin ; âgé indique l'âge.
- minLevel: 3
  sentences:
    odorat: Le chien suit la piste grâce à son _.
    odeur: L'_ du pain chaud sort du four.
  explanation: L'odorat est le sens ; l'odeur, ce qu'il perçoit.
- minLevel: 3
  sentences:
    locataire: Le _ verse un loyer chaque mois.
    propriétaire: Le _ a décidé de vendre sa maison.
  explanation: Le locataire paie pour occuper un bien ; le propriétaire le possède.
- minLevel: 3
  sentences:
    auditeur: Un _ fidèle écoute cette radio chaque matin.
    spectateur: Chaque _ regarde le mime en silence.
  explanation: L'auditeur écoute ; le spectateur regarde.
- minLevel: 3
  sentences:
    biographie: Cette historienne publie une _ de Napoléon.
    autobiographie: Le récit qu'un auteur fait de sa propre vie est une _.
  explanation: La biographie raconte la vie d'un autre ; l'autobiographie, la sienne.
- minLevel: 3
  sentences:
    découvrir: Les fouilles ont permis de _ une tombe gauloise.
    inventer: Les frères Lumière allaient _ le cinématographe.
  explanation: On découvre ce qui existait ; on invente ce qui n'existait pas.
- minLevel: 3
  sentences:
    économe: Sagement _, elle évite le gaspillage mais sait offrir.
    avare: Maladivement _, il laisse les siens avoir faim.
  explanation: Qui est économe dépense avec mesure ; qui est avare refuse de dépenser.
- minLevel: 4
  sentences:
    téméraire: Plonger sans connaître le fond est _ et stupide.
    courageux: Prudent mais _, le pompier a sauvé l'enfant.
  explanation: Le courageux affronte un danger mesuré ; le téméraire le brave sans réfléchir.
- minLevel: 4
  sentences:
    illettré: Bien qu'il ait été scolarisé dix ans, il est resté _.
    analphabète: N'ayant jamais appris ses lettres, il est _.
  explanation: L'illettré a appris à lire sans y parvenir ; l'analphabète n'a jamais appris.
- minLevel: 4
  sentences:
    calomnie: Cette accusation inventée de toutes pièces est une _.
    médisance: Révéler par malice les vrais défauts d'autrui est une _.
  explanation: La calomnie est fausse ; la médisance est vraie mais malveillante.
- minLevel: 4
  sentences:
    remords: Le meurtrier est rongé par le _ de son crime.
    regret: J'ai le _ de vous annoncer que le poste est pourvu.
  explanation: Le remords suit une faute ; le regret, une perte ou une contrariété.
- minLevel: 4
  sentences:
    assassinat: Prémédité, cet homicide est en droit un _.
    meurtre: Volontaire mais non prémédité, cet homicide est un _.
  explanation: L'assassinat est un meurtre commis avec préméditation.
- minLevel: 4
  sentences:
    comparaison: « Fort comme un lion » est une _.
    métaphore: « Cet homme est un lion » est une _.
  explanation: La comparaison emploie un mot comme « tel » ou « comme » ; la métaphore s'en passe.
- minLevel: 4
  sentences:
    litote: Dire « ce n'est pas mauvais » pour « c'est délicieux » est une _.
    hyperbole: Dire « je meurs de soif » est une _.
  explanation: La litote dit moins pour suggérer plus ; l'hyperbole exagère.
- minLevel: 4
  sentences:
    homonyme: « Vert » est un _ de « verre ».
    synonyme: « Content » est un _ de « joyeux ».
  explanation: Des homonymes se prononcent de même ; des synonymes ont le même sens.
- minLevel: 4
  sentences:
    épidémie: Une _ de grippe touche notre seul village.
    pandémie: Étendue à tous les continents, la maladie est classée comme une _.
  explanation: L'épidémie frappe une région ; la pandémie, une grande partie du monde.
- minLevel: 5
  sentences:
    égalité: Donner exactement la même part à tous, c'est appliquer une stricte _.
    équité: Donner plus à qui a moins, c'est agir avec _.
  explanation: L'égalité traite chacun de même ; l'équité tient compte des situations.
- minLevel: 5
  sentences:
    légalité: Le juge vérifie la _ du décret, sa conformité aux textes.
    légitimité: Sans contester son droit, la rue conteste sa _ morale.
  explanation: La légalité est la conformité à la loi ; la légitimité, le fait d'être reconnu comme juste.
- minLevel: 5
  sentences:
    athée: Il affirme qu'aucun dieu n'existe, il est _.
    agnostique: Il juge impossible de savoir si Dieu existe, il est _.
  explanation: L'athée nie l'existence de Dieu ; l'agnostique la tient pour inconnaissable.
- minLevel: 5
  sentences:
    corrélation: Deux courbes qui varient ensemble montrent une simple _.
    causalité: Prouver que l'un produit l'autre, c'est établir un lien de _.
  explanation: La corrélation est une variation conjointe ; la causalité, un rapport de cause à effet.
- minLevel: 6
  sentences:
    sophisme: Un raisonnement faussé à dessein pour tromper est un _.
    paralogisme: Un raisonnement faux commis de bonne foi est un _.
  explanation: Le sophisme veut tromper ; le paralogisme est une erreur involontaire.
- minLevel: 6
  sentences:
    contingent: Ce qui aurait pu ne pas être est _.
    nécessaire: Ce qui ne peut pas ne pas être est _.
  explanation: Le contingent pourrait être autrement ; le nécessaire ne le peut pas.
- minLevel: 3
  sentences:
    périmètre: Pour clôturer le pré, mesure son _ en mètres.
    aire: Pour carreler la pièce, calcule son _ en mètres carrés.
  explanation: Le périmètre est la longueur du contour ; l'aire, la mesure de la surface.
- minLevel: 3
  sentences:
    rayon: Le _ va du centre du cercle à son bord.
    diamètre: Le _ traverse tout le cercle en passant par le centre.
  explanation: Le diamètre vaut deux fois le rayon.
- minLevel: 3
  sentences:
    amont: Pour trouver la source, marche vers l'_.
    aval: Le courant emporte la barque vers l'_.
  explanation: L'amont est du côté de la source ; l'aval, du côté de l'embouchure.
- minLevel: 3
  sentences:
    latitude: La _ mesure l'écart au nord ou au sud de l'équateur.
    longitude: La _ se compte à partir du méridien de Greenwich.
  explanation: La latitude situe du nord au sud ; la longitude, d'est en ouest.
- minLevel: 3
  sentences:
    proue: À l'avant du navire, la _ fend les vagues.
    poupe: Le gouvernail se trouve à l'arrière, sous la _.
  explanation: La proue est l'avant d'un bateau ; la poupe, l'arrière.
- minLevel: 3
  sentences:
    fusion: La glace devient de l'eau liquide par _.
    évaporation: La flaque sèche au soleil par _.
  explanation: La fusion change un solide en liquide ; l'évaporation, un liquide en gaz.
- minLevel: 3
  sentences:
    monologue: Seul en scène, le héros dit un long _.
    dialogue: Les deux personnages échangent un _ très vif.
  explanation: Le monologue se dit seul ; le dialogue, à plusieurs.
- minLevel: 3
  sentences:
    diurne: Actif le jour, l'aigle est un rapace _.
    nocturne: Le hibou, qui chasse dans le noir, est un rapace _.
  explanation: Diurne concerne le jour ; nocturne, la nuit.
- minLevel: 4
  sentences:
    créancier: Le _ réclame l'argent qu'il a prêté.
    débiteur: Le _ demande un délai pour rembourser.
  explanation: On doit de l'argent au créancier ; le débiteur est celui qui le doit.
- minLevel: 4
  sentences:
    ascendant: Mon grand-père est mon _ en ligne directe.
    descendant: Mon petit-fils est mon _ en ligne directe.
  explanation: On est issu d'un ascendant ; un descendant est issu de soi.
- minLevel: 4
  sentences:
    prédécesseur: Le nouveau maire remercie son _, qui part après vingt ans.
    successeur: Avant de mourir, le roi désigne son _.
  explanation: Le prédécesseur vient avant ; le successeur, après.
- minLevel: 4
  sentences:
    myope: Il voit mal de loin, il est _.
    presbyte: Avec l'âge, il voit mal de près, il devient _.
  explanation: Le myope voit mal de loin ; le presbyte, de près.
- minLevel: 4
  sentences:
    préfixe: Dans « refaire », « re- » est un _.
    suffixe: Dans « fillette », « -ette » est un _.
  explanation: Le préfixe précède le radical ; le suffixe le suit.
- minLevel: 5
  sentences:
    misanthrope: Ce _ déteste le genre humain.
    philanthrope: Ce _ donne sa fortune aux hôpitaux.
  explanation: Le misanthrope fuit les hommes ; le philanthrope leur veut du bien.
