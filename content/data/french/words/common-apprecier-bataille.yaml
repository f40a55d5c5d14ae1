- headword: apprécier
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Trouver une chose agréable, comme un chocolat chaud quand il fait froid.
    2: Aimer une chose ou une personne dont on reconnaît les qualités.
    3: Porter un jugement favorable sur quelqu'un ou quelque chose, y trouver du plaisir.
    4: Goûter en connaissance de cause, avec plus d'estime que de passion.
    5: Au propre, fixer la valeur ; couramment, la reconnaître avec plaisir. Plus réservé qu'« aimer », le verbe suppose un discernement et des raisons.
    6: Reconnaître une valeur. En esthétique, c'est exercer un jugement de goût, qui selon Kant repose sur un plaisir désintéressé et prétend pourtant à l'assentiment de tous.
    7: Évaluer un prix était d'abord une opération neutre ; comme « estimer », le verbe a glissé vers le jugement favorable, tandis qu'« appréciation » peut encore se dire d'un blâme.
  childExample: Après cette marche dans le froid, tu vas apprécier un bon bain chaud.
  example: Il faut un palais exercé pour apprécier ce vin à sa juste valeur.
  otherSenses:
    - { minLevel: 3, text: "Évaluer une distance, une valeur, une situation." }
    - { minLevel: 5, text: "« S'apprécier », prendre de la valeur, en parlant d'une monnaie." }
  plainEtymology: Vient du mot latin qui veut dire « prix ».
  etymology: Du latin tardif appretiare, « évaluer », formé sur pretium, « prix ».
  etymons: [{ dictId: latin, headword: appretiare, meaning: évaluer }, { dictId: latin, headword: pretium, meaning: prix }]
  synonyms: [aimer, estimer, goûter]
  family: [appréciation, appréciable, déprécier]
- headword: apprendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Travailler pour savoir quelque chose de nouveau, comme lire ou nager.
    2: Acquérir une connaissance ou un savoir-faire en étudiant ou en s'exerçant.
    3: Acquérir un savoir par l'étude, la pratique ou l'expérience.
    4: Faire sien un savoir de façon durable, ce qui demande du temps et ne garantit pas qu'on le comprenne.
    5: Acquérir une connaissance ou, inversement, la communiquer. Le verbe vise le résultat, là où « étudier » ne dit que l'effort fourni pour l'obtenir.
    6: Modifier durablement ses connaissances ou sa conduite sous l'effet de l'expérience. La psychologie cognitive sépare l'acquisition déclarative, celle des faits, de l'acquisition procédurale, celle des gestes.
    7: Saisir par l'esprit, selon l'image latine de la prise. Doublet populaire d'« appréhender », le verbe sert aussi bien à l'élève qu'au maître, quand le latin opposait discere et docere.
  childExample: Je dois apprendre ma poésie par cœur.
  example: Rien ne vaut un séjour à l'étranger pour apprendre une langue.
  otherSenses:
    - { minLevel: 1, text: "Enseigner quelque chose à quelqu'un." }
    - { minLevel: 2, text: "Recevoir une nouvelle, ou la faire connaître." }
  plainEtymology: Vient d'un mot latin qui veut dire « saisir ».
  etymology: Du latin apprehendere, « saisir », puis « saisir par l'esprit ».
  etymons: [{ dictId: latin, headword: apprehendere, meaning: saisir }]
  synonyms: [étudier, assimiler, retenir]
  family: [apprenti, apprentissage, désapprendre]
- headword: approcher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Venir plus près, comme un chat qui avance vers ta main.
    2: Venir près de quelqu'un ou de quelque chose.
    3: Réduire la distance qui sépare d'un lieu, d'un être ou d'un objet.
    4: Venir à proximité sans encore toucher, souvent par degrés et avec précaution.
    5: Venir plus près, dans l'espace ou le temps ; au figuré, égaler presque. Laisse subsister un écart que supprime « atteindre », et n'engage pas l'échange comme « aborder ».
    6: Venir au voisinage d'un terme. En analyse numérique, c'est remplacer une valeur ou une fonction par une autre, plus simple, en majorant l'erreur commise.
    7: Hérité d'un verbe du latin biblique disant venir près, le mot a développé par la guerre de siège l'idée de progression méthodique ; « approche » doit à l'anglais son sens de méthode.
  childExample: Ce chien mord, il ne faut pas s'en approcher.
  example: La chaleur du brasier empêchait les pompiers d'approcher.
  otherSenses:
    - { minLevel: 1, text: "Mettre un objet plus près." }
    - { minLevel: 2, text: "Être sur le point d'arriver, en parlant d'une date." }
  plainEtymology: Vient du mot latin qui veut dire « près ».
  etymology: Du latin tardif appropiare, formé sur prope, « près ».
  etymons: [{ dictId: latin, headword: appropiare, meaning: venir près }, { dictId: latin, headword: prope, meaning: près }]
  synonyms: [s'avancer, se rapprocher]
  family: [approche, proche, rapprocher]
- headword: appuyer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Pousser avec le doigt ou la main, par exemple sur un bouton.
    2: Presser ou peser sur quelque chose.
    3: Exercer une pression sur un objet ou une surface.
    4: Faire porter un poids ou une force sur un point, avec plus ou moins d'insistance.
    5: Peser sur quelque chose ; au figuré, insister sur un mot. Suppose un contact maintenu, à l'opposé d'« effleurer », sans le déplacement qu'implique « pousser ».
    6: Exercer une force de contact. En mécanique, le support répond par une réaction opposée, et la pression est d'autant plus grande que la surface sollicitée est petite.
    7: Formé sur le nom latin du soubassement, le verbe signifiait donner un support ; le même contact, vu d'en haut, a fourni le sens inverse de peser sur.
  childExample: Pour sonner, il faut appuyer sur le bouton.
  example: Il n'eut que le temps d'appuyer sur la pédale de frein.
  otherSenses:
    - { minLevel: 1, text: "Poser une chose contre une autre qui la soutient." }
    - { minLevel: 3, text: "Soutenir une personne, une demande." }
    - { minLevel: 3, text: "« S'appuyer sur », prendre pour support ou pour argument." }
  plainEtymology: Vient du mot latin « podium », qui désignait un socle.
  etymology: D'un verbe du latin populaire formé sur podium, « soubassement ».
  etymons: [{ dictId: latin, headword: podium, meaning: soubassement }]
  synonyms: [presser, peser]
  family: [appui, appuie-tête]
- headword: après-midi
  partOfSpeech: noun
  gender: both
  minLevel: 1
  levels:
    1: Le moment de la journée entre le repas de midi et le soir.
    2: Partie de la journée qui suit le déjeuner et finit le soir.
    3: Période comprise entre le milieu du jour et le début de la soirée.
    4: Seconde moitié du jour, dont les bornes dépendent moins de l'horloge que des repas et des usages.
    5: Intervalle de midi au soir. Le mot sert à la fois pour situer et pour dire la durée, rôles que se partagent « matin » et « matinée ».
    6: Temps qui suit le passage du Soleil au méridien. En météorologie, c'est d'ordinaire le moment du maximum thermique, retardé par l'inertie du sol, et des orages de convection.
    7: Ce nom de la seconde partie du jour a supplanté « après-dînée » à mesure que le dîner reculait vers le soir ; l'usage n'a jamais tranché entre ses deux genres.
  childExample: Mon petit frère fait la sieste l'après-midi.
  example: Le rendez-vous est fixé à trois heures de l'après-midi.
  plainEtymology: Vient des mots « après » et « midi », le milieu du jour.
  etymology: Composé de après et de midi, lui-même issu du latin medius, « au milieu », et dies, « jour ».
  etymons: [{ dictId: latin, headword: medius, meaning: au milieu }, { dictId: latin, headword: dies, meaning: jour }]
  family: [midi, avant-midi]
- headword: arbre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌳
  levels:
    1: Une très grande plante avec un tronc, des branches et des feuilles.
    2: Grande plante dont le tronc en bois porte des branches.
    3: Végétal ligneux de grande taille, dont la tige ne se ramifie qu'à une certaine hauteur.
    4: Grand végétal à tronc, que sa longévité et son enracinement ont fait symbole de vie et de permanence.
    5: Végétal à tronc et à ramure ; par analogie, tout schéma ramifié. Se distingue de l'« arbuste » par la taille, de l'« arbrisseau » par sa tige unique.
    6: Plante pérenne à tronc, qui s'épaissit grâce au cambium. En botanique, il s'agit d'une forme de croissance apparue dans plusieurs lignées, non d'un groupe de la classification.
    7: Féminin en latin, le nom du grand végétal est devenu masculin ; il a fourni un modèle d'ordre à la généalogie, à la logique de Porphyre et à l'évolution selon Darwin.
  childExample: Le chat a grimpé sur la plus haute branche de l'arbre.
  example: Les bûcherons ont abattu un arbre deux fois centenaire.
  otherSenses:
    - { minLevel: 2, text: "Schéma à branches, par exemple celui qui montre les liens d'une famille." }
    - { minLevel: 4, text: "Axe qui transmet un mouvement de rotation dans une machine." }
  plainEtymology: Vient du mot latin « arbor », qui avait le même sens.
  etymology: Du latin arbor, nom féminin de même sens.
  etymons: [{ dictId: latin, headword: arbor, meaning: arbre }]
  family: [arbuste, arbrisseau, arboriculture, arborescence]
- headword: argent
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💰
  levels:
    1: Les pièces et les billets qui servent à payer.
    2: Ce qui sert à acheter, sous forme de pièces, de billets ou de sommes à la banque.
    3: Monnaie sous toutes ses formes ; richesse qu'elle représente.
    4: Richesse monétaire, envisagée comme moyen de vivre, objet de convoitise ou source de pouvoir.
    5: Par métonymie du métal, tout moyen de paiement. Le mot dit ce qu'on possède ou désire, alors que « monnaie » nomme l'institution et l'unité de compte.
    6: Équivalent général des échanges. En sociologie, Simmel montre qu'il affranchit l'individu des dépendances personnelles tout en ramenant les différences de qualité à des différences de quantité.
    7: Nommé d'après sa blancheur brillante, le métal des paiements courants désignait déjà la monnaie en latin ; ce sens a survécu à l'abandon de tout étalon métallique.
  childExample: Je mets mon argent de poche dans ma tirelire.
  example: Il a emprunté de l'argent qu'il ne peut plus rembourser.
  otherSenses:
    - { minLevel: 1, text: "Métal précieux, blanc et brillant, dont on fait des bijoux." }
  plainEtymology: Vient du nom latin du métal brillant avec lequel on faisait les pièces.
  etymology: Du latin argentum, « métal blanc, monnaie », apparenté au grec ἀργός, « brillant ».
  etymons: [{ dictId: latin, headword: argentum, meaning: argent }]
  synonyms: [monnaie, fonds, capital]
  childSynonyms: [sous]
  family: [argenté, argenterie, désargenté]
- headword: arme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🗡️
  levels:
    1: Un objet qui sert à se battre, comme une épée ou un arc.
    2: Instrument fait pour attaquer ou pour se défendre.
    3: Instrument ou dispositif destiné à blesser, à tuer ou à mettre hors de combat.
    4: Moyen matériel de vaincre ou d'intimider ; au pluriel, le mot évoque la guerre et le métier militaire.
    5: Instrument de combat et, au figuré, tout moyen de l'emporter, comme l'ironie. À la différence de l'« outil » ou de l'« atout », elle s'exerce contre quelqu'un.
    6: Objet conçu pour tuer ou blesser. Le droit pénal y assimile, par destination, tout objet ordinaire utilisé pour frapper ou menacer, ce qui aggrave l'infraction.
    7: Le neutre pluriel latin désignait l'équipement du guerrier, surtout défensif ; pris pour un féminin singulier, il a nommé chaque instrument de combat, et au pluriel les emblèmes peints sur l'écu.
  childExample: L'épée était l'arme du chevalier.
  example: Les enquêteurs ont retrouvé l'arme du crime, un couteau de cuisine.
  otherSenses:
    - { minLevel: 3, text: "Moyen d'agir contre un adversaire." }
    - { minLevel: 4, text: "Corps militaire spécialisé, comme l'infanterie ou l'artillerie." }
    - { minLevel: 4, text: "Au pluriel, emblèmes qui figurent sur un blason." }
  plainEtymology: Vient du mot latin qui désignait l'équipement du soldat.
  etymology: Du latin arma, « équipement de guerre », neutre pluriel devenu féminin singulier.
  etymons: [{ dictId: latin, headword: arma, meaning: armes }]
  family: [armer, armée, armure, désarmer]
- headword: armée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪖
  levels:
    1: Tous les soldats qui défendent un pays.
    2: Ensemble des soldats d'un pays, avec leurs chefs et leur matériel.
    3: Ensemble des forces militaires d'un État ; troupes réunies pour combattre.
    4: Institution hiérarchisée par laquelle un État prépare et conduit la guerre.
    5: Force militaire organisée et, au figuré, multitude. Son caractère régulier la sépare de la « milice », sa discipline de la « horde ».
    6: Force militaire sous commandement unique. Dans l'organisation des troupes terrestres, grande unité qui réunit plusieurs corps, eux-mêmes composés de divisions.
    7: Le mot a remplacé « ost » à la fin du Moyen Âge pour la troupe en campagne ; avec les forces permanentes puis la conscription, il en est venu à nommer une institution.
  childExample: Le général commande une armée de dix mille soldats.
  example: À dix-huit ans, il s'est engagé dans l'armée de terre.
  otherSenses:
    - { minLevel: 2, text: "Très grand nombre de personnes ou d'animaux." }
  plainEtymology: Vient du verbe « armer », donner des armes.
  etymology: Participe passé féminin d'armer, du latin armare, « équiper ».
  etymons: [{ dictId: latin, headword: armare, meaning: équiper }]
  synonyms: [troupes, forces]
  family: [arme, armer, armement]
- headword: arracher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Tirer très fort pour enlever, comme une carotte qu'on sort de la terre.
    2: Détacher en tirant ce qui tenait solidement.
    3: Enlever de terre une plante avec ses racines ; détacher avec effort.
    4: Séparer de force ce qui résiste, souvent avec une idée de douleur ou de déchirure.
    5: Extraire violemment et, au figuré, obtenir de haute lutte. Le verbe souligne la résistance vaincue, là où « extraire » suggère une opération méthodique.
    6: Soulever ou détacher par traction. En haltérophilie, c'est porter la barre du sol au-dessus de la tête d'un seul mouvement, sans le temps d'arrêt de l'épaulé-jeté.
    7: Proprement déraciner, le verbe est le parent populaire d'« éradiquer » ; l'usure phonétique ayant effacé le nom de la racine, il s'est étendu à toute séparation violente.
  childExample: J'aide papi à arracher les mauvaises herbes.
  example: Le dentiste a dû lui arracher une molaire.
  otherSenses:
    - { minLevel: 2, text: "Prendre de force ce que quelqu'un tient." }
    - { minLevel: 3, text: "Obtenir avec peine un aveu, un sourire, une victoire." }
  plainEtymology: Vient d'un mot latin qui veut dire « enlever la racine ».
  etymology: Du latin eradicare, « déraciner », de radix, « racine », avec changement de préfixe.
  etymons: [{ dictId: latin, headword: eradicare, meaning: déraciner }, { dictId: latin, headword: radix, meaning: racine }]
  synonyms: [déraciner, extraire, extirper]
  childSynonyms: [enlever]
  family: [arrachage, arrachement, arracheur]
- headword: arranger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Bien placer les choses pour que ce soit joli, comme des fleurs dans un vase.
    2: Disposer comme il faut, de manière pratique ou agréable.
    3: Mettre dans l'ordre ou dans l'état qui convient.
    4: Disposer au mieux ce qu'on a sous la main, par petites retouches plutôt que par refonte.
    5: Disposer avec goût ; au figuré, régler à l'amiable ou présenter à son avantage. Vise un effet, tandis que « ranger » remet simplement chaque objet à sa place.
    6: Disposer autrement une matière donnée. En musique, c'est adapter une œuvre à d'autres voix ou instruments, en remaniant au besoin l'harmonie et le rythme.
    7: Mettre en rang, notamment des combattants, fut le premier sens ; l'ordre imposé a cédé à la simple convenance, jusqu'au compromis un peu suspect de celui qui « s'arrange ».
  childExample: Maman va arranger les fleurs dans le vase pour faire un joli bouquet.
  example: Elle s'arrêta devant le miroir pour arranger sa coiffure.
  otherSenses:
    - { minLevel: 1, text: "Réparer un objet ou régler un problème." }
    - { minLevel: 2, text: "Être pratique pour quelqu'un, lui convenir." }
    - { minLevel: 2, text: "« S'arranger », aller mieux, ou se mettre d'accord." }
  plainEtymology: Vient du verbe « ranger », mettre en rang.
  etymology: Dérivé de ranger, lui-même de rang, mot d'origine francique.
  synonyms: [disposer, agencer, aménager]
  childSynonyms: [installer, placer]
  family: [arrangement, arrangeant, ranger, déranger]
- headword: arrêt
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🛑
  levels:
    1: Le moment où on n'avance plus, comme une voiture au feu rouge.
    2: Fait de ne plus avancer ou de ne plus fonctionner.
    3: Interruption d'un mouvement, d'une activité ou d'un processus.
    4: Passage du mouvement à l'immobilité, voulu ou subi, sans que le mot dise s'il y aura reprise.
    5: Cessation d'un mouvement et, par métonymie, lieu où l'on stationne. Il peut être définitif, contrairement à la « pause » et à la « halte ».
    6: Immobilisation. Le code de la route le distingue du stationnement, car il est momentané, sert à la montée ou au chargement, et le conducteur reste à portée du véhicule.
    7: Ce qui met fin au mouvement met aussi fin au débat, d'où le nom donné dès le Moyen Âge aux décisions des cours souveraines, puis, en poésie, à celles du destin.
  childExample: Attends l'arrêt complet du manège pour descendre.
  example: Le patient a survécu à un arrêt cardiaque.
  otherSenses:
    - { minLevel: 1, text: "Endroit où l'on attend le bus ou le tramway." }
    - { minLevel: 4, text: "Décision rendue par une cour de justice." }
  plainEtymology: Vient du verbe « arrêter ».
  etymology: Tiré du verbe arrêter, qui remonte au latin restare, « rester en place ».
  etymons: [{ dictId: latin, headword: restare, meaning: rester en place }]
  synonyms: [interruption, halte, pause]
  family: [arrêter, arrêté, arrestation]
- headword: arrêter
  partOfSpeech: verb
  minLevel: 1
  emoji: ✋
  levels:
    1: Empêcher d'avancer, comme le gardien qui bloque le ballon.
    2: Empêcher quelqu'un ou quelque chose de continuer à bouger ou à fonctionner.
    3: Interrompre un mouvement, un fonctionnement ou une évolution.
    4: Opposer à ce qui est en cours un obstacle ou une décision qui y met un terme.
    5: Immobiliser et, au figuré, fixer un regard, un choix. L'effet est complet, quand « freiner » ne fait que ralentir et que « suspendre » annonce une reprise.
    6: Mettre un terme à un mouvement. En comptabilité, arrêter les comptes consiste à clore les écritures à une date donnée pour établir les soldes de l'exercice.
    7: De l'idée de faire rester en place procèdent la capture et la décision ; les dérivés se sont partagé ces valeurs, « arrestation » prenant l'une et « arrêté » l'autre.
  childExample: Le gardien plonge pour arrêter le ballon.
  example: Il posa un garrot pour arrêter l'hémorragie.
  otherSenses:
    - { minLevel: 1, text: "Ne plus faire ce que l'on faisait." }
    - { minLevel: 1, text: "Attraper quelqu'un et le faire prisonnier, en parlant de la police." }
    - { minLevel: 4, text: "Fixer de façon définitive une date, un plan." }
  plainEtymology: Vient d'un mot latin qui veut dire « rester en place ».
  etymology: D'un composé populaire du latin restare, « rester en place », de stare, « se tenir debout ».
  etymons: [{ dictId: latin, headword: restare, meaning: rester en place }, { dictId: latin, headword: stare, meaning: se tenir debout }]
  synonyms: [stopper, immobiliser, interrompre]
  family: [arrêt, arrestation, arrêté]
- headword: arrière
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: La partie qui est derrière, comme le côté du coffre dans une voiture.
    2: Partie d'un véhicule ou d'un objet opposée à l'avant.
    3: Partie postérieure d'une chose, par rapport à sa façade ou au sens de la marche.
    4: Côté opposé à celui qui se montre ou qui avance, associé au retrait et à ce qu'on voit moins.
    5: Partie postérieure d'un objet orienté ; au figuré, direction du passé. Elle appartient à l'objet, de sorte qu'être à l'arrière d'un car n'est pas être « derrière » lui.
    6: Zone située en retrait. Dans l'histoire de la Grande Guerre, le terme désigne, face au front, la société civile mobilisée pour produire, financer et tenir.
    7: Adverbe du mouvement rétrograde, le mot s'est substantivé pour la partie postérieure, notamment du navire ; en composition, il marque l'éloignement dans les deux sens du temps, vers les aïeux comme vers les descendants.
  childExample: En voiture, les enfants s'assoient à l'arrière.
  example: La poupe est l'arrière d'un navire.
  otherSenses:
    - { partOfSpeech: adverb, minLevel: 1, text: "« En arrière », vers ce qui est derrière soi." }
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est placé derrière, comme la seconde roue d'un vélo." }
    - { minLevel: 2, text: "Joueur placé en défense dans un sport d'équipe." }
  plainEtymology: Vient de deux mots latins qui veulent dire « vers » et « derrière ».
  etymology: D'une locution du latin populaire formée de ad, « vers », et retro, « derrière ».
  etymons: [{ dictId: latin, headword: retro, meaning: derrière }]
  synonyms: [derrière, dos, queue]
  family: [arriéré, arrière-plan, arrière-pensée]
- headword: arrivée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏁
  levels:
    1: Le moment où le voyage est fini et où on est enfin là.
    2: Moment où l'on atteint l'endroit où l'on allait.
    3: Fait de parvenir à destination ; moment où cela se produit.
    4: Terme d'un déplacement, qui est aussi, pour ceux qui attendent, le début d'une présence.
    5: Fin d'un trajet ; au figuré, apparition d'une saison ou d'une nouveauté. Plus concrète que la « venue », elle n'a pas la solennité de l'« avènement ».
    6: Fait de se présenter en un point. En théorie des files d'attente, entrée d'un client dans le système, événement souvent modélisé par un processus de Poisson.
    7: Ce participe substantivé nomme le fait de toucher au but sans rien garder de la rive d'origine ; « arrivage », resté plus longtemps maritime, s'est réservé les marchandises.
  childExample: Sur le quai, nous attendons l'arrivée du train de mamie.
  example: Le départ est à huit heures et l'arrivée prévue à midi.
  otherSenses:
    - { minLevel: 1, text: "Endroit où se termine une course." }
    - { minLevel: 3, text: "Conduit par lequel l'eau, l'air ou le gaz entre quelque part." }
  plainEtymology: Vient du verbe « arriver », qui voulait dire « toucher la rive ».
  etymology: Participe passé féminin d'arriver, qui remonte au latin ripa, « rive ».
  etymons: [{ dictId: latin, headword: ripa, meaning: rive }]
  synonyms: [venue, entrée]
  family: [arriver, arrivage, arrivant]
- headword: arriver
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être enfin là où tu allais, à la fin du chemin.
    2: Atteindre le lieu où l'on voulait aller.
    3: Parvenir au terme d'un trajet ou à un point déterminé.
    4: Toucher au but d'un déplacement, le verbe n'en retenant que l'instant final.
    5: Atteindre une destination et, au figuré, un résultat ou un rang. Plus neutre que « parvenir », qui fait sentir l'effort et les obstacles.
    6: Atteindre le terme d'un mouvement. En syntaxe, c'est le type du verbe inaccusatif, qui prend l'auxiliaire être et admet le tour impersonnel, comme dans « il arrive des voyageurs ».
    7: Toucher la rive, en ancien français ; le terme de navigation s'est étendu à toute fin de parcours, puis aux événements, où il a largement supplanté « advenir ».
  childExample: Dépêche-toi, nous allons arriver en retard !
  example: Parti de Lyon à midi, le train doit arriver à Paris vers quatorze heures.
  otherSenses:
    - { minLevel: 1, text: "Réussir à faire quelque chose." }
    - { minLevel: 1, text: "Se passer, avoir lieu." }
    - { minLevel: 2, text: "Atteindre une certaine hauteur." }
  plainEtymology: Vient du mot latin qui veut dire « rive », là où le bateau finit son voyage.
  etymology: D'un verbe du latin populaire signifiant « toucher la rive », formé sur ripa, « rive ».
  etymons: [{ dictId: latin, headword: ripa, meaning: rive }]
  synonyms: [parvenir, atteindre]
  family: [arrivée, arrivage, arriviste, rive]
- headword: art
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎨
  levels:
    1: Créer de belles choses, comme des tableaux, des statues ou de la musique.
    2: Activité qui consiste à créer des œuvres belles ou émouvantes.
    3: Création d'œuvres qui s'adressent à la sensibilité ; ensemble de ces œuvres.
    4: Expression d'une vision du monde dans des formes sensibles, qui valent pour elles-mêmes plus que pour leur utilité.
    5: Création esthétique et, plus largement, maîtrise d'un savoir-faire. S'oppose à la nature comme le fabriqué au donné, à l'« artisanat » par la singularité attendue de l'œuvre.
    6: Production d'œuvres offertes à l'expérience esthétique. Depuis le ready-made, la philosophie cherche moins à le définir par des propriétés visibles que par un contexte de théories et d'institutions.
    7: Équivalent latin de la technè grecque, le mot couvrait tout savoir réglé, libéral ou mécanique ; le XVIIIe siècle en détache les beaux-arts, dont le romantisme fait un absolu au singulier.
  childExample: Ce tableau du musée est une œuvre d'art.
  example: Elle expose ses toiles dans une galerie d'art contemporain.
  otherSenses:
    - { minLevel: 2, text: "Manière habile de faire quelque chose." }
    - { minLevel: 3, text: "Ensemble des règles et des techniques d'un métier, d'une discipline." }
  plainEtymology: Vient d'un mot latin qui veut dire « savoir-faire ».
  etymology: Du latin ars, « habileté, métier, savoir-faire ».
  etymons: [{ dictId: latin, headword: ars, meaning: savoir-faire }]
  synonyms: [création, beaux-arts]
  family: [artiste, artistique, artisan]
- headword: article
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 📰
  levels:
    1: Un texte du journal, avec un titre, qui raconte ce qui s'est passé.
    2: Texte sur un sujet, publié dans un journal ou un magazine.
    3: Écrit formant un tout au sein d'un journal, d'une revue ou d'un dictionnaire.
    4: Texte assez bref, d'information ou d'opinion, inséré dans une publication collective.
    5: Division autonome d'un écrit, qu'il s'agisse d'un journal, d'un code ou d'un catalogue. Dans la presse, terme générique dont l'« éditorial » et la « chronique » sont des espèces.
    6: Texte publié dans un périodique. Dans la recherche, il expose des résultats originaux après évaluation par les pairs et fixe la priorité d'une découverte.
    7: De la petite jointure du corps, le latin était passé au membre d'un discours ; d'où la clause, la rubrique d'un compte puis la marchandise, et enfin le texte de presse.
  childExample: Le journaliste a écrit un article sur notre école.
  example: Son article a paru en première page du quotidien.
  otherSenses:
    - { minLevel: 1, text: "Petit mot placé devant le nom, comme « le », « la » ou « un »." }
    - { minLevel: 2, text: "Objet vendu dans un magasin." }
    - { minLevel: 3, text: "Division numérotée d'une loi ou d'un contrat." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite articulation », puis « petite partie ».
  etymology: Du latin articulus, « jointure, division », diminutif de artus, « articulation ».
  etymons: [{ dictId: latin, headword: articulus, meaning: jointure }]
  synonyms: [papier, chronique]
  childSynonyms: [texte]
  family: [articuler, articulation]
- headword: assassiner
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Tuer une personne exprès, après l'avoir décidé à l'avance.
    2: Tuer quelqu'un volontairement, en ayant préparé son crime.
    3: Commettre un meurtre avec préméditation.
    4: Donner la mort de façon calculée ; le mot dénonce la traîtrise de l'acte et l'impuissance de la victime.
    5: Tuer de dessein formé et, par hyperbole, éreinter une œuvre. Porte une condamnation absente de « tuer » et refuse la légalité que revendique « exécuter ».
    6: Tuer avec préméditation ou guet-apens. En droit pénal français, cette circonstance fait encourir la réclusion à perpétuité, contre trente ans pour le meurtre simple.
    7: Le verbe du meurtre prémédité remonte au surnom des ismaéliens nizârites de Syrie, redoutés au temps des croisades ; l'italien fit de ce nom de secte celui du tueur à gages.
  childExample: Des traîtres ont préparé du poison pour assassiner le roi.
  example: Les conjurés choisirent les ides de mars pour assassiner César.
  plainEtymology: Vient du mot « assassin », arrivé de l'arabe en passant par l'italien.
  etymology: Dérivé d'assassin, de l'italien assassino, issu d'un surnom arabe donné aux ismaéliens de Syrie.
  synonyms: [tuer, abattre, supprimer]
  family: [assassin, assassinat]
- headword: asseoir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🪑
  variants: [assoir]
  levels:
    1: Mettre quelqu'un, ou se mettre, sur les fesses, par exemple sur une chaise.
    2: Installer quelqu'un sur un siège ; avec « se », y prendre place.
    3: Placer quelqu'un en appui sur son séant, le buste droit ; s'emploie surtout à la forme pronominale.
    4: Mettre sur un siège, dans une posture qui évoque le repos, l'étude ou la dignité.
    5: Placer sur un siège et, au figuré, poser sur une base ferme. On assoit une autorité qui existe déjà, alors qu'on « fonde » ce qui n'existait pas.
    6: Poser sur une base stable. En droit fiscal, asseoir un impôt revient à déterminer la matière sur laquelle il sera calculé, c'est-à-dire son assiette.
    7: Au Moyen Âge, le verbe signifiait placer, établir et même assiéger ; resserré sur la posture, il garde deux conjugaisons concurrentes, « j'assieds » et « j'assois ».
  childExample: Prends une chaise et viens t'asseoir à table.
  example: Las de rester debout, il alla s'asseoir sur un banc.
  otherSenses:
    - { minLevel: 4, text: "Établir solidement une autorité, une réputation." }
  plainEtymology: Vient du verbe latin qui veut dire « être assis ».
  etymology: D'une réfection populaire du latin assidere, « être assis auprès », de sedere, « être assis ».
  etymons: [{ dictId: latin, headword: assidere, meaning: être assis auprès }, { dictId: latin, headword: sedere, meaning: être assis }]
  synonyms: [installer, placer]
  family: [assis, assise, rasseoir, assiette]
- headword: assistant
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [assistante]
  levels:
    1: Une personne qui en aide une autre dans son travail, comme auprès d'un magicien.
    2: Personne dont le métier est d'aider un responsable.
    3: Personne qui seconde quelqu'un dans l'exercice de ses fonctions.
    4: Collaborateur subordonné, chargé de préparer et d'alléger le travail d'un autre, parfois pour apprendre le métier.
    5: Personne qui seconde et, par extension, logiciel qui guide l'utilisateur. À la différence de l'« adjoint », il n'a pas vocation à remplacer le titulaire.
    6: Auxiliaire d'un responsable. Au cinéma, le premier assistant dépouille le scénario, établit le plan de travail et coordonne le plateau pour le réalisateur.
    7: Celui qui se tient auprès peut être témoin ou auxiliaire ; le nom a gardé les deux valeurs, qui répondent aux constructions « assister à » et « assister quelqu'un ».
  childExample: Le magicien demande à son assistant de lui apporter le chapeau.
  example: Le député a confié ce dossier à son assistant parlementaire.
  otherSenses:
    - { minLevel: 3, text: "Logiciel qui aide à accomplir une tâche." }
    - { minLevel: 4, text: "Surtout au pluriel, personne présente à une cérémonie, à une scène." }
  plainEtymology: Vient d'un mot latin qui veut dire « se tenir à côté ».
  etymology: Participe présent d'assister, du latin assistere, « se tenir auprès ».
  etymons: [{ dictId: latin, headword: assistere, meaning: se tenir auprès }]
  synonyms: [aide, adjoint, auxiliaire]
  family: [assister, assistance, assistanat]
- headword: assurer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire à quelqu'un « c'est vrai, tu peux me croire ».
    2: Dire avec force qu'une chose est vraie.
    3: Présenter un fait comme certain à quelqu'un.
    4: Donner pour vrai en engageant sa parole, afin de lever un doute sans fournir de preuve.
    5: Rendre sûr, qu'il s'agisse d'un propos ou d'un résultat. Tourné vers l'interlocuteur à convaincre, le verbe diffère d'« affirmer », qui pose seulement une thèse.
    6: Garantir. En économie du risque, c'est promettre une indemnité contre une prime, la mutualisation de nombreux aléas indépendants rendant prévisible leur coût global.
    7: Mettre hors de souci est le sens premier, et la langue classique l'employait encore pour « rassurer » ; la sécurité donnée est devenue certitude communiquée et garantie contractuelle.
  childExample: Je peux t'assurer que je dis la vérité.
  example: Le ministre a tenu à assurer les victimes de son soutien.
  otherSenses:
    - { minLevel: 2, text: "« S'assurer », vérifier." }
    - { minLevel: 3, text: "Garantir par contrat contre un risque." }
    - { minLevel: 3, text: "Faire en sorte qu'un service fonctionne ou qu'une chose ne manque pas." }
    - { minLevel: 3, register: familiar, text: "Se montrer à la hauteur." }
  plainEtymology: Vient du mot latin qui a donné « sûr ».
  etymology: D'un verbe du latin tardif formé sur securus, « sans souci, sûr ».
  etymons: [{ dictId: latin, headword: securus, meaning: sans souci }]
  synonyms: [affirmer, certifier, garantir]
  family: [assurance, assureur, rassurer, sûr]
- headword: attacher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🪢
  levels:
    1: Faire tenir avec une corde, une ficelle ou une ceinture.
    2: Retenir ou réunir à l'aide d'un lien.
    3: Fixer un être ou une chose à une autre au moyen d'un lien ; joindre deux parties.
    4: Maintenir par un lien qui peut protéger aussi bien que priver de liberté.
    5: Fixer par un lien et, au figuré, par l'affection. Suppose un point d'ancrage, tandis que « lier » réunit des éléments de même rang.
    6: Lier durablement. En psychologie du développement, s'attacher désigne depuis Bowlby le fait, pour le jeune enfant, de rechercher la proximité d'une figure qui lui sert de base de sécurité.
    7: Le verbe a sans doute signifié fixer à un pieu ; la langue classique en a étendu les emplois moraux, service d'un grand ou passion, dont héritent « attaché » et « attachant ».
  childExample: En voiture, il faut attacher sa ceinture.
  example: Il descendit de selle pour attacher son cheval à un piquet.
  otherSenses:
    - { minLevel: 2, text: "« S'attacher à », se mettre à aimer quelqu'un ou quelque chose." }
    - { minLevel: 3, text: "Accorder de l'importance ou du prix à quelque chose." }
    - { minLevel: 3, text: "Coller au fond de la casserole en cuisant." }
  plainEtymology: Vient d'un vieux mot français qui désignait un pieu.
  etymology: De l'ancien français estachier, « fixer », de estache, « pieu », d'origine germanique, avec changement de préfixe.
  synonyms: [lier, fixer, nouer]
  family: [attache, attachement, détacher, rattacher]
- headword: attaque
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Quand on se jette sur quelqu'un pour se battre, comme des pirates sur un bateau.
    2: Action de commencer le combat.
    3: Action violente lancée contre une personne, un lieu ou une troupe.
    4: Acte d'hostilité de celui qui prend l'initiative, en comptant souvent sur la surprise.
    5: Action de porter le premier coup ; au figuré, critique virulente. L'« offensive » est plus vaste, l'« assaut » en est la phase finale, l'« agression » la déclare injuste.
    6: Action hostile dirigée contre une défense. En cryptologie, toute méthode visant à mettre un chiffre en défaut, classée selon les informations et la puissance de calcul dont dispose l'adversaire.
    7: Terme de guerre tiré d'un italianisme, le mot a rayonné selon deux traits, la violence, vers la médecine et la polémique, et le commencement, vers la musique et la phonétique.
  childExample: Les pirates crient « à l'attaque ! » en sautant sur le navire.
  example: La garnison a repoussé une attaque lancée à l'aube.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des joueurs chargés de marquer." }
    - { minLevel: 3, text: "Critique violente." }
    - { minLevel: 3, text: "Accès brutal d'une maladie, en particulier accident cérébral." }
  plainEtymology: Vient du verbe « attaquer », emprunté à l'italien.
  etymology: Tiré du verbe attaquer, de l'italien attaccare.
  synonyms: [assaut, offensive, agression]
  family: [attaquer, attaquant, contre-attaque]
- headword: attaquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se jeter sur quelqu'un pour se battre, comme un loup sur un mouton.
    2: Commencer le combat contre quelqu'un.
    3: Porter les premiers coups à un adversaire ; s'en prendre à lui avec violence.
    4: Prendre l'initiative des hostilités, en contraignant l'autre à la défense.
    5: Engager la lutte, par les armes ou, au figuré, par la parole. Plus général qu'« assaillir », qui évoque la soudaineté et des coups répétés.
    6: S'en prendre à une personne ou à un acte. Dans la langue du droit, c'est contester devant un juge la validité d'un testament, d'un contrat ou d'une décision.
    7: Venu d'Italie au XVIe siècle, le verbe signifiait là-bas attacher, et l'on y nouait la bataille ; le français n'a retenu que l'engagement du combat, puis de toute entreprise.
  childExample: Les chevaliers ennemis vont attaquer le château fort.
  example: Plutôt que de rester sur la défensive, le général décida d'attaquer.
  otherSenses:
    - { minLevel: 3, text: "Critiquer durement, ou poursuivre en justice." }
    - { minLevel: 3, text: "Ronger une matière, en parlant de la rouille ou d'un acide." }
    - { minLevel: 2, text: "Commencer avec énergie un travail, un repas, un morceau de musique." }
  plainEtymology: Vient d'un mot italien qui veut dire « attacher », puis « commencer le combat ».
  etymology: De l'italien attaccare, « attacher », d'où « engager » dans attaccare battaglia, « engager la bataille ».
  synonyms: [assaillir, agresser]
  family: [attaque, attaquant, inattaquable]
- headword: atteindre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Arriver à toucher ce qui est loin ou haut, comme une pomme sur la branche.
    2: Réussir à arriver jusqu'à un endroit ou à toucher quelque chose.
    3: Parvenir à un lieu, à un niveau ou à un résultat.
    4: Rejoindre ce qui était à distance, en général au terme d'un effort ou d'une progression.
    5: Parvenir à toucher un point et, au figuré, un objectif. Construit avec « à », le verbe marque un terme plus difficile, comme la perfection ; « gagner » se borne au déplacement.
    6: Parvenir effectivement à un terme. En analyse, une fonction atteint une borne si elle prend cette valeur en un point, ce qui est garanti lorsqu'elle est continue sur un segment.
    7: Du latin toucher à, le verbe tient une ambivalence, le contact étant succès pour qui vise et dommage pour qui le subit ; « atteinte » a surtout gardé le second aspect.
  childExample: Je monte sur un tabouret pour atteindre l'étagère du haut.
  example: Les alpinistes espèrent atteindre le sommet avant midi.
  otherSenses:
    - { minLevel: 2, text: "Toucher ou blesser avec un projectile." }
    - { minLevel: 3, text: "Affecter quelqu'un, en parlant d'une maladie ou d'une parole blessante." }
  plainEtymology: Vient d'un mot latin qui veut dire « toucher ».
  etymology: Du latin attingere, « toucher, parvenir à », refait sur tangere, « toucher ».
  etymons: [{ dictId: latin, headword: attingere, meaning: parvenir à }, { dictId: latin, headword: tangere, meaning: toucher }]
  synonyms: [gagner, rejoindre, toucher]
  family: [atteinte, atteignable, inatteignable]
- headword: attendre
  partOfSpeech: verb
  minLevel: 1
  emoji: ⏳
  levels:
    1: Rester là jusqu'à ce que quelqu'un ou quelque chose arrive, comme à l'arrêt du bus.
    2: Laisser passer du temps jusqu'à l'arrivée d'une personne ou d'un événement.
    3: Demeurer en un lieu ou différer une action jusqu'à ce qu'un fait se produise.
    4: Vivre tourné vers un événement dont on ne maîtrise pas l'heure, dans la patience, l'espoir ou la crainte.
    5: Rester jusqu'à une venue ; par extension, compter sur quelque chose. Tient l'événement pour probable, bon ou mauvais, tandis qu'« espérer » le tient pour souhaitable.
    6: Anticiper ce qui doit venir. Pour l'esthétique de la réception, ce que le public attend d'une œuvre forme un horizon, que celle-ci confirme ou déplace, selon Jauss.
    7: Tendre son esprit vers, disait le latin ; la tension s'est reportée sur l'avenir, laissant le sens premier à « attention », tandis que l'anglais attend en tirait celui de présence.
  childExample: Il y a la queue au toboggan, je dois attendre mon tour.
  example: Le médecin étant en retard, il fallut attendre plus d'une heure.
  otherSenses:
    - { minLevel: 2, text: "Compter sur quelque chose de la part de quelqu'un." }
    - { minLevel: 2, text: "« S'attendre à », penser qu'une chose va arriver." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire attention ».
  etymology: Du latin attendere, « tendre son esprit vers, être attentif », de tendere, « tendre ».
  etymons: [{ dictId: latin, headword: attendere, meaning: être attentif }, { dictId: latin, headword: tendere, meaning: tendre }]
  synonyms: [patienter, guetter]
  family: [attente, inattendu, attentisme]
- headword: attention
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Quand tu écoutes et regardes bien, sans penser à autre chose.
    2: Effort que l'on fait pour fixer son esprit sur quelque chose.
    3: Concentration de l'esprit sur un objet déterminé.
    4: Disposition de l'esprit qui se rend présent à un objet en écartant tous les autres, volontairement ou non.
    5: Application de l'esprit et, par extension, égard pour autrui. Elle peut être captée malgré soi, alors que la « concentration » est voulue et que la « vigilance » guette un danger.
    6: Fonction de sélection de l'information. La psychologie cognitive la traite comme une ressource limitée et en distingue les formes sélective, soutenue et partagée.
    7: Tension de l'esprit selon son étymon, elle devient chez Descartes et Malebranche la condition de l'évidence ; l'époque contemporaine y voit un bien rare que se disputent les médias.
  childExample: Fais bien attention avant de traverser la rue.
  example: Un détail du tableau a retenu mon attention.
  otherSenses:
    - { partOfSpeech: interjection, minLevel: 1, text: "Mot que l'on crie pour prévenir d'un danger." }
    - { minLevel: 3, text: "Geste gentil qui montre que l'on pense à quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « esprit tendu vers quelque chose ».
  etymology: Emprunté au latin attentio, « application de l'esprit », de attendere, « tendre vers ».
  etymons: [{ dictId: latin, headword: attentio, meaning: application de l'esprit }, { dictId: latin, headword: attendere, meaning: tendre vers }]
  synonyms: [concentration, vigilance, application]
  family: [attentif, attentionné, inattention]
- headword: attirer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧲
  levels:
    1: Faire venir vers soi, comme un aimant fait venir un clou.
    2: Faire approcher une chose, ou donner à quelqu'un envie de venir.
    3: Faire venir à soi par une force physique, un appât ou un agrément.
    4: Amener à soi sans contrainte visible, par un pouvoir qui peut séduire ou piéger.
    5: Faire venir à soi un corps et, au figuré, un regard, une sympathie. Agit à distance, contrairement à « tirer », sans impliquer la conquête que suppose « séduire ».
    6: Exercer une force dirigée vers soi. Selon la loi de Newton, deux corps s'attirent proportionnellement à leurs masses et en raison inverse du carré de leur distance.
    7: Formé en français pour dire tirer à soi, le verbe a évincé l'ancien « attraire », auquel il emprunte encore, pour le sens, « attrait » et « attrayant ».
  childExample: Un aimant peut attirer les clous en fer.
  example: La ville compte sur son festival pour attirer les touristes.
  otherSenses:
    - { minLevel: 2, text: "Plaire à quelqu'un, éveiller son intérêt." }
    - { minLevel: 3, text: "« S'attirer », provoquer par sa conduite des ennuis, des reproches ou des éloges." }
  plainEtymology: Vient du verbe « tirer ».
  etymology: Dérivé de tirer, d'origine discutée, avec le préfixe a-.
  synonyms: [allécher, appâter, séduire]
  childSynonyms: [faire venir]
  family: [attirance, attirant, tirer]
- headword: attraper
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Réussir à prendre ce qui bouge, comme un ballon qu'on te lance.
    2: Saisir une chose au passage, ou prendre quelqu'un qui s'enfuit.
    3: Se saisir de ce qui passe, fuit ou se trouve à peine à portée.
    4: S'emparer, par adresse ou par ruse, de ce qui risquait d'échapper.
    5: Prendre au vol ou au piège ; au figuré, contracter un mal ou duper. Plus quotidien que « saisir », il n'implique pas la détention comme « capturer ».
    6: Intercepter un objet mobile. Les sciences du mouvement y étudient l'anticipation, la main devant commencer à se fermer avant le contact pour compenser les délais nerveux.
    7: Prendre dans une trappe, à l'origine ; le piège s'est effacé du sens courant, mais reste sensible dans l'idée de tromperie, celle des « farces et attrapes ».
  childExample: Le chat court pour attraper la souris.
  example: Il tendit la main pour attraper la balle au vol.
  otherSenses:
    - { minLevel: 1, text: "Avoir une maladie qui commence, comme un rhume." }
    - { minLevel: 2, text: "Tromper quelqu'un par une ruse ou une farce." }
    - { minLevel: 2, register: familiar, text: "Gronder quelqu'un." }
  plainEtymology: Vient de « trappe », un piège pour les animaux.
  etymology: Dérivé de trappe, « piège », mot d'origine francique.
  synonyms: [saisir, prendre, capturer]
  family: [attrape, rattraper, trappe]
- headword: autoriser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire à quelqu'un « oui, tu as le droit ».
    2: Donner la permission de faire quelque chose.
    3: Accorder à quelqu'un le droit d'agir ; rendre une chose licite.
    4: Lever une interdiction en vertu du pouvoir que l'on détient.
    5: Donner une permission et, au figuré, fournir un motif légitime. Suppose une décision expresse, là où « tolérer » se contente de ne pas empêcher.
    6: Permettre par un acte préalable. En droit des libertés, soumettre une activité à ce régime est plus contraignant que d'exiger une déclaration, puisque l'administration peut refuser.
    7: Le verbe a signifié revêtir d'autorité, donner du crédit, avant de vouloir dire permettre ; l'ancienne valeur subsiste dans « s'autoriser de » et dans les « milieux autorisés ».
  childExample: Mes parents vont m'autoriser à dormir chez mon copain.
  example: Le maire peut autoriser ou interdire la baignade.
  otherSenses:
    - { minLevel: 4, text: "Justifier, rendre légitime un espoir ou une conclusion." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui garantit », comme « auteur ».
  etymology: Du latin médiéval auctorizare, « confirmer », de auctor, « garant, auteur ».
  etymons: [{ dictId: latin, headword: auctor, meaning: garant }]
  synonyms: [permettre, habiliter]
  family: [autorisation, autorité, auteur]
- headword: autre
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'est pas le même, comme quand tu changes de crayon.
    2: Qui est différent de celui dont on parle, ou qui vient en plus.
    3: Qui est distinct de l'être ou de la chose déjà considérés.
    4: Qui ne se confond pas avec un premier terme, qu'il lui ressemble ou qu'il en diffère profondément.
    5: Avant le nom, marque la simple distinction ; après lui ou en attribut, une nature dissemblable. Une chose peut être autre sans être « différente », comme un second exemplaire.
    6: Qui n'est pas le même. Dans le Sophiste, Platon en fait l'un des grands genres, ce qui permet de penser le non-être comme différence et non comme néant.
    7: Le latin séparait alter, le second de deux, et alius, un parmi plusieurs ; le français n'a gardé que le premier pour toute distinction, et en a tiré « autrui ».
  childExample: Ce stylo ne marche plus, donne-m'en un autre.
  example: La gare se trouve de l'autre côté du fleuve.
  otherSenses:
    - { partOfSpeech: pronoun, minLevel: 1, text: "Une personne ou une chose différente ; au pluriel, le reste des gens." }
    - { minLevel: 2, text: "« L'autre jour », il y a peu de temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « le second des deux ».
  etymology: Du latin alter, « l'un des deux, le second », par l'ancien français altre.
  etymons: [{ dictId: latin, headword: alter, meaning: l'autre }]
  synonyms: [différent, distinct]
  family: [autrement, autrui, autrefois]
- headword: avance
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Dans une course, le chemin qui te sépare de ceux qui sont derrière toi.
    2: Distance ou temps que l'on a gagné sur les autres ou sur l'heure prévue.
    3: Écart d'espace ou de temps par lequel on précède quelqu'un ou une échéance.
    4: Position de celui qui précède, conçue comme un avantage qu'il peut creuser ou perdre.
    5: Écart en faveur du premier ; au figuré, supériorité technique ou intellectuelle. Elle se mesure par rapport à un rival, tandis que l'« avancée » est un progrès en soi.
    6: Décalage par anticipation. En physique, un signal est en avance de phase sur un second de même fréquence lorsqu'il passe avant lui par son maximum.
    7: Ce déverbal transpose au temps ce qui est devant dans l'espace ; d'où le terrain gagné, l'argent versé avant terme et, au pluriel, les premiers pas d'une réconciliation.
  childExample: Je suis premier de la course, avec dix mètres d'avance !
  example: L'échappée compte trois minutes d'avance sur le peloton.
  otherSenses:
    - { minLevel: 1, text: "« En avance », « à l'avance », avant le moment prévu." }
    - { minLevel: 3, text: "Somme versée avant la date normale du paiement." }
    - { minLevel: 3, text: "Progression d'une troupe." }
  plainEtymology: Vient du verbe « avancer », de la famille du mot « avant ».
  etymology: Tiré du verbe avancer, qui remonte au latin ante, « devant ».
  etymons: [{ dictId: latin, headword: ante, meaning: devant }]
  synonyms: [avantage, marge]
  family: [avancer, avancement, avant]
- headword: avancer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire des pas droit devant toi.
    2: Aller vers l'avant, ou pousser quelque chose vers l'avant.
    3: Se déplacer ou porter un objet en avant.
    4: Gagner du terrain vers un but, même lentement ou contre une résistance.
    5: Aller de l'avant et, au figuré, approcher d'un terme. N'implique pas l'amélioration que suggère « progresser », puisque la nuit ou l'âge avancent aussi.
    6: Porter en avant. Dans l'argumentation, c'est soumettre une thèse à la discussion, celui qui l'énonce prenant sur lui la charge de la prouver.
    7: Le verbe du mouvement en avant sert deux images contraires du temps ; on avance en âge vers l'avenir, mais on avance une date en la ramenant vers le présent.
  childExample: L'âne têtu refuse d'avancer, même quand on tire sur sa corde.
  example: Pris dans la foule, il ne pouvait ni avancer ni reculer.
  otherSenses:
    - { minLevel: 2, text: "Faire des progrès dans un travail." }
    - { minLevel: 2, text: "Fixer plus tôt que prévu ; pour une montre, marquer une heure qu'il n'est pas encore." }
    - { minLevel: 3, text: "Prêter de l'argent." }
    - { minLevel: 4, text: "Proposer une idée, une hypothèse." }
  plainEtymology: Vient du mot latin qui a donné « avant ».
  etymology: D'un verbe du latin populaire formé sur abante, renforcement de ante, « devant ».
  etymons: [{ dictId: latin, headword: ante, meaning: devant }]
  synonyms: [progresser, marcher]
  family: [avance, avancée, avancement, avant]
- headword: avenir
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Tout ce qui arrivera plus tard, demain ou quand tu seras grand.
    2: Le temps qui n'est pas encore arrivé.
    3: Temps qui suivra le présent ; événements qui s'y produiront.
    4: Ce qui n'est pas encore, objet de projets, d'espoirs et d'inquiétudes.
    5: Temps à venir et, par extension, sort promis à quelqu'un. Il se rapporte à ceux qui le vivront, quand le « futur » est plus abstrait ou plus lointain.
    6: Dimension du temps ouverte au possible. Augustin soutient dans les Confessions que, n'étant pas encore, il n'existe que dans l'âme, sous la forme présente de l'attente.
    7: Abrégé de « temps à venir », le mot figure un temps qui vient à nous ; l'idée de progrès en a fait, depuis les Lumières, une œuvre à construire.
  childExample: La voyante prétend lire l'avenir dans sa boule de cristal.
  example: Oublions le passé, nul ne sait ce que l'avenir nous réserve.
  otherSenses:
    - { minLevel: 2, text: "Situation ou métier qu'une personne aura plus tard." }
    - { minLevel: 2, text: "« À l'avenir », à partir de maintenant." }
  plainEtymology: Vient de l'expression « le temps à venir ».
  etymology: Tiré de la locution « temps à venir » ; venir continue le latin venire.
  etymons: [{ dictId: latin, headword: venire, meaning: venir }]
  synonyms: [futur, lendemain]
  family: [venir, advenir, avènement]
- headword: avion
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ✈️
  levels:
    1: Une grande machine avec des ailes, qui vole et transporte des gens.
    2: Appareil volant muni d'ailes et d'un ou de plusieurs moteurs.
    3: Appareil de locomotion aérienne plus lourd que l'air, à ailes fixes et à moteur.
    4: Véhicule aérien dont la vitesse a raccourci les distances, emblème des échanges mondiaux et de leur coût écologique.
    5: Appareil volant à voilure fixe et, par métonymie, transport aérien. Son moteur le distingue du « planeur » ; « aéronef » est le terme générique de la réglementation.
    6: Aérodyne motorisé à voilure fixe. En vol horizontal stabilisé, la portance des ailes équilibre le poids, et la poussée des moteurs compense la traînée.
    7: Nom forgé par Clément Ader pour ses propres machines volantes, le mot fut repris par l'armée et supplanta « aéroplane » autour de la Première Guerre mondiale.
  childExample: L'avion roule sur la piste, puis il décolle.
  example: Notre avion a atterri à Orly avec une heure de retard.
  plainEtymology: Ce mot a été inventé à partir du mot latin qui veut dire « oiseau ».
  etymology: Créé par Clément Ader à la fin du XIXe siècle sur le latin avis, « oiseau ».
  etymons: [{ dictId: latin, headword: avis, meaning: oiseau }]
  synonyms: [aéroplane, appareil]
  family: [aviation, aviateur, hydravion, porte-avions]
- headword: avis
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu penses de quelque chose, comme « ce film est génial ».
    2: Ce qu'une personne pense d'un sujet.
    3: Opinion que l'on se fait ou que l'on exprime sur une question.
    4: Jugement personnel, souvent sollicité, que l'on propose sans l'imposer.
    5: Manière de voir exprimée sur un cas et, par extension, information portée au public. Plus circonstanciel que l'« opinion », il engage moins qu'une « conviction ».
    6: Opinion rendue par un organe consulté. Le droit administratif le dit facultatif, obligatoire ou conforme, ce dernier seul liant l'autorité qui décide.
    7: Né de la tournure médiévale « ce m'est à vis », il me semble, le mot fait de l'opinion une chose vue ; « m'est avis » en garde la trace.
  childExample: Je voulais une glace, mais j'ai changé d'avis.
  example: À mon humble avis, ce projet est voué à l'échec.
  otherSenses:
    - { minLevel: 2, text: "Message écrit ou affiché pour informer." }
  plainEtymology: Vient d'une vieille expression qui voulait dire « il me semble ».
  etymology: De l'ancien français « ce m'est a vis », où vis continue le latin visum, de videre, « voir ».
  etymons: [{ dictId: latin, headword: videre, meaning: voir }]
  synonyms: [opinion, point de vue, sentiment]
  family: [aviser, préavis, se raviser]
- headword: avocat
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [avocate]
  levels:
    1: Une personne en robe noire qui défend quelqu'un devant le juge.
    2: Personne dont le métier est de conseiller et de défendre les gens en justice.
    3: Professionnel du droit, inscrit à un barreau, qui conseille ses clients et plaide pour eux.
    4: Défenseur qui met sa science du droit et sa parole au service d'une partie, sans avoir à la juger.
    5: Celui qui plaide en justice et, au figuré, soutient une cause. Il est partial par fonction, à la différence du « magistrat » qui juge ou du « notaire » qui authentifie.
    6: Auxiliaire de justice indépendant, tenu au secret professionnel. La procédure distingue sa mission d'assistance, conseiller et plaider, de la représentation, par laquelle il accomplit les actes au nom du client.
    7: À Rome, l'homme appelé auprès d'un plaideur pour le soutenir, puis le défenseur de métier. Forme savante, le mot a pour doublet populaire « avoué » ; le fruit n'est qu'un homonyme.
  childExample: Au tribunal, l'avocat défend l'homme accusé de vol.
  example: Le suspect refuse de parler hors de la présence de son avocat.
  otherSenses:
    - { minLevel: 1, text: "Fruit vert en forme de poire, à la chair fondante et au gros noyau." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qu'on appelle à l'aide ».
  etymology: Du latin advocatus, de advocare, « appeler auprès de soi ». Le nom du fruit vient du nahuatl ahuacatl, par l'espagnol.
  etymons: [{ dictId: latin, headword: advocatus, meaning: défenseur }, { dictId: latin, headword: advocare, meaning: appeler auprès de soi }]
  synonyms: [défenseur, conseil]
  family: [avoué, avocasserie]
- headword: avoir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se dit quand une chose est à toi, comme ton vélo ou tes jouets.
    2: Posséder quelque chose ou pouvoir s'en servir.
    3: Être en possession d'un bien ; présenter une caractéristique.
    4: Disposer d'un bien, d'une qualité ou d'un lien ; on l'oppose volontiers à ce que l'on est.
    5: Posséder et, très largement, être le siège d'un état ou le terme d'une relation. Bien plus indéterminé que « posséder » ou « détenir », il ne suppose ni titre ni maîtrise.
    6: Verbe de la possession. Benveniste l'analyse comme un verbe d'état, un « être à » renversé, et rappelle que la plupart des langues s'en passent.
    7: Du latin tenir, le verbe de la possession est devenu outil grammatical ; il a fourni l'auxiliaire des temps composés et, soudé à l'infinitif, les terminaisons du futur.
  childExample: J'aimerais avoir un chien rien qu'à moi.
  example: Il faut avoir dix-huit ans pour voter.
  otherSenses:
    - { minLevel: 1, text: "Ressentir quelque chose, comme la faim, le froid ou la peur." }
    - { minLevel: 1, text: "« Il y a », il existe, il se trouve." }
    - { minLevel: 2, text: "Auxiliaire qui sert à former les temps composés." }
    - { minLevel: 2, register: familiar, text: "Tromper quelqu'un." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Ensemble des biens possédés ; crédit dont on dispose chez un commerçant." }
  plainEtymology: Vient d'un mot latin qui veut dire « tenir ».
  etymology: Du latin habere, « tenir, posséder ».
  etymons: [{ dictId: latin, headword: habere, meaning: posséder }]
  synonyms: [posséder, détenir, disposer de]
  family: [ravoir, ayant droit]
- headword: avouer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire « oui, c'est moi » quand on a fait une bêtise.
    2: Reconnaître une faute, ou dire une chose que l'on cachait.
    3: Reconnaître comme vrai un fait pénible à dire, en particulier sa culpabilité.
    4: Livrer sur soi une vérité que la honte, la pudeur ou la crainte faisait taire.
    5: Reconnaître une faute ou un sentiment secret ; par affaiblissement, concéder. On avoue souvent sous la pression, tandis que « confesser » suggère le repentir.
    6: Reconnaître un fait à sa charge. En procédure pénale française, celui qui avoue ne lie pas le juge, qui apprécie librement cette déclaration jadis tenue pour la reine des preuves.
    7: En droit féodal, reconnaître quelqu'un pour son seigneur ; puis reconnaître pour sien, approuver, sens que nie encore « désavouer ». La reconnaissance d'une faute n'a prévalu qu'ensuite.
  childExample: Léo a fini par avouer qu'il avait mangé tous les bonbons.
  example: Après dix heures d'interrogatoire, le suspect finit par avouer son crime.
  plainEtymology: Vient d'un mot latin qui veut dire « appeler auprès de soi ».
  etymology: Du latin advocare, « appeler auprès de soi », d'où « reconnaître pour protecteur », puis « reconnaître ».
  etymons: [{ dictId: latin, headword: advocare, meaning: appeler auprès de soi }]
  synonyms: [reconnaître, confesser, admettre]
  family: [aveu, inavouable, désavouer]
- headword: bain
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🛁
  levels:
    1: Quand tu te mets dans l'eau de la baignoire pour te laver.
    2: Moment passé dans l'eau pour se laver ou pour nager.
    3: Immersion du corps dans l'eau ; l'eau dans laquelle on se plonge.
    4: Séjour du corps dans l'eau, recherché pour l'hygiène, la santé ou le délassement.
    5: Immersion dans un liquide et, au figuré, dans un milieu, foule ou langue. Plus large que « baignade », qui ne se dit que du loisir en plein air ou en piscine.
    6: Immersion, ou liquide qui y sert. En photographie argentique, chacune des solutions où passe l'épreuve, du révélateur au fixateur, pendant une durée contrôlée.
    7: Le nom de l'immersion et de son lieu vient du grec par Rome. Redoutée aux XVIe et XVIIe siècles, où l'on croit la peau perméable, la pratique revient avec l'hygiénisme.
  childExample: Je joue avec la mousse dans mon bain.
  example: Fourbue, elle se fit couler un bain brûlant.
  otherSenses:
    - { minLevel: 2, text: "Bassin d'une piscine." }
    - { minLevel: 3, text: "Fait de s'exposer au soleil ou de se plonger dans un milieu." }
  plainEtymology: Vient du mot latin qui désignait l'endroit où l'on se lavait.
  etymology: Du latin balneum, emprunté au grec βαλανεῖον, « établissement de bains ».
  etymons: [{ dictId: latin, headword: balneum, meaning: bain }, { dictId: greek, headword: βαλανεῖον, meaning: établissement de bains }]
  synonyms: [baignade, immersion]
  family: [baigner, baignoire, baignade, balnéaire]
- headword: baisser
  partOfSpeech: verb
  minLevel: 1
  emoji: ⬇️
  levels:
    1: Mettre plus bas, comme ta tête pour passer sous une branche.
    2: Faire descendre quelque chose.
    3: Amener à un niveau moins élevé ; incliner vers le sol.
    4: Porter vers le bas ; dit des yeux, de la tête ou des bras, exprime la gêne ou le renoncement.
    5: Mettre plus bas ou, sans complément, décroître. S'applique à ce qui monte et descend couramment, tandis qu'« abaisser » se prête mieux au sens moral d'humilier.
    6: Réduire un niveau. En politique monétaire, baisser les taux directeurs rend le crédit moins cher, afin de soutenir la demande et de relever une inflation jugée trop faible.
    7: Bâti sur un adjectif du latin populaire, le verbe projette toute grandeur sur un axe vertical ; de la hauteur, il est passé à la voix, au jour, aux forces et aux prix.
  childExample: Il faut baisser la tête pour entrer dans la petite cabane.
  example: Malgré les échecs, elle refuse de baisser les bras.
  otherSenses:
    - { minLevel: 1, text: "Rendre moins fort ou moins cher." }
    - { minLevel: 1, text: "« Se baisser », se pencher vers le sol." }
    - { minLevel: 2, text: "Diminuer, en parlant d'un niveau, d'une température, de la vue." }
  plainEtymology: Vient du mot latin qui a donné « bas ».
  etymology: D'un verbe du latin populaire formé sur bassus, « bas ».
  etymons: [{ dictId: latin, headword: bassus, meaning: bas }]
  synonyms: [abaisser, descendre, incliner]
  family: [baisse, bas, abaisser, rabaisser]
- headword: balancer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire aller d'un côté puis de l'autre, comme tes jambes sous la chaise.
    2: Faire bouger plusieurs fois dans un sens, puis dans le sens contraire.
    3: Imprimer un mouvement de va-et-vient autour d'un point d'équilibre.
    4: Mouvoir d'un va-et-vient ample et régulier, qui évoque la nonchalance ou le bercement.
    5: Faire osciller ; au figuré, dans la langue littéraire, hésiter entre deux partis. Le mouvement est plus régulier que celui d'« agiter », moins doux que celui de « bercer ».
    6: Faire alterner autour d'un équilibre. En stylistique, balancer une période consiste à en opposer des membres de longueur et de construction comparables.
    7: Des plateaux de la balance viennent l'oscillation, la pesée des raisons et l'hésitation des héros classiques ; l'élan du bras explique le sens de jeter, d'où l'argot a tiré celui de dénoncer.
  childExample: Le singe aime se balancer au bout d'une liane.
  example: Il regardait le pendule se balancer de droite à gauche.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Lancer ou jeter sans précaution." }
    - { minLevel: 3, register: familiar, text: "Dénoncer quelqu'un." }
    - { minLevel: 4, register: formal, text: "Hésiter entre deux décisions." }
  plainEtymology: Vient de « balance », dont les deux plateaux montent et descendent.
  etymology: Dérivé de balance, qui remonte au latin tardif bilanx, « à deux plateaux », de lanx, « plateau ».
  etymons: [{ dictId: latin, headword: bilanx, meaning: à deux plateaux }, { dictId: latin, headword: lanx, meaning: plateau }]
  synonyms: [bercer, ballotter]
  family: [balance, balançoire, balancement, balancier]
- headword: balle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎾
  levels:
    1: Une petite boule qu'on lance et qui rebondit.
    2: Petit objet rond que l'on lance ou que l'on frappe pour jouer.
    3: Petite sphère, le plus souvent élastique, utilisée dans de nombreux jeux et sports.
    4: Sphère de jeu que l'on s'envoie, devenue l'image de l'échange et de l'occasion à saisir.
    5: Sphère à jouer et, par métonymie, coup joué ; au figuré, tour d'agir. Plus petite que le « ballon », elle rebondit, contrairement à la « boule » qui roule.
    6: Projectile sphérique de jeu. En mécanique des fluides, sa rotation dévie l'air et courbe la trajectoire ; cet effet Magnus explique le lift au tennis.
    7: Cet italianisme a remplacé « éteuf » au jeu de paume, qui a légué « saisir la balle au bond » ; le projectile d'arme a gardé ce nom en cessant d'être rond.
  childExample: Je frappe la balle jaune avec ma raquette.
  example: La joueuse de tennis a sauvé une balle de match.
  otherSenses:
    - { minLevel: 2, text: "Petit projectile de métal tiré par une arme à feu." }
    - { minLevel: 3, text: "Gros paquet de foin, de coton ou de marchandises." }
    - { minLevel: 3, register: familiar, text: "Au pluriel, euros, et autrefois francs." }
  plainEtymology: Vient d'un mot italien qui veut dire « boule ».
  etymology: De l'italien dialectal balla, variante de palla, d'origine germanique. Le sens de « paquet » vient du francique.
  synonyms: [ballon, pelote]
  family: [ballon, ballot, pare-balles]
- headword: bande
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un morceau de tissu ou de papier long et pas très large.
    2: Morceau long et étroit d'une matière, ou surface de cette forme.
    3: Pièce souple, plus longue que large, servant à lier, à couvrir ou à border.
    4: Lanière ou zone allongée, définie par sa forme plus que par sa matière.
    5: Lien plat et, par analogie, toute étendue étroite, de terre ou de couleur. Elle est utilitaire, quand le « ruban » est d'ordinaire un ornement.
    6: Zone comprise entre deux limites parallèles. En physique, intervalle continu de fréquences ou d'énergies, comme celui que transmet un filtre ou qu'occupent les électrons d'un solide.
    7: Deux mots germaniques se confondent sous cette forme, le lien, d'où la lanière puis la pellicule, et l'étendard, d'où la troupe qui se rangeait sous lui.
  childExample: L'infirmière enroule une bande autour de ma cheville.
  example: Un isthme est une étroite bande de terre entre deux mers.
  otherSenses:
    - { minLevel: 1, text: "Groupe de personnes ou d'animaux qui vont ensemble." }
    - { minLevel: 1, text: "« Bande dessinée », histoire racontée par une suite de dessins." }
    - { minLevel: 3, text: "Ruban ou piste portant un enregistrement de sons ou d'images." }
  plainEtymology: Vient d'un vieux mot germanique qui veut dire « lien ».
  etymology: Du germanique binda, « lien ». Le sens de « groupe » vient d'un autre mot germanique désignant l'étendard, par l'italien ou l'occitan banda.
  synonyms: [ruban, lanière, bandelette]
  family: [bandeau, bandage, bandelette]
- headword: banque
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏦
  levels:
    1: L'endroit où les gens mettent leur argent pour qu'il soit bien gardé.
    2: Entreprise qui garde l'argent de ses clients et qui en prête.
    3: Établissement qui reçoit des dépôts, accorde des crédits et gère des moyens de paiement.
    4: Entreprise qui fait commerce de l'argent et dont l'activité repose sur la confiance des déposants.
    5: Établissement de crédit et, par analogie, réserve organisée de sang ou de données. Elle s'interpose entre prêteurs et emprunteurs, que la « Bourse » met directement en présence.
    6: Intermédiaire financier qui crée de la monnaie en accordant des crédits. Finançant des prêts longs par des dépôts exigibles à vue, elle s'expose à un risque de liquidité.
    7: Le comptoir des changeurs italiens a donné son nom au commerce de l'argent ; « banqueroute », proprement le banc rompu, conserve l'image de ce meuble.
  childExample: Papa dépose un chèque sur son compte à la banque.
  example: La banque leur a consenti un prêt sur vingt ans.
  otherSenses:
    - { minLevel: 3, text: "Réserve organisée de sang, d'organes ou d'informations." }
  plainEtymology: Vient d'un mot italien qui désignait la table où l'on échangeait l'argent.
  etymology: De l'italien banca, « banc, comptoir de changeur », d'origine germanique.
  synonyms: [établissement de crédit, caisse]
  family: [banquier, bancaire, banqueroute]
- headword: bar
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Un endroit où les adultes vont boire un verre ou un café.
    2: Lieu où l'on sert des boissons, souvent devant un comptoir.
    3: Débit de boissons où l'on consomme au comptoir ou en salle.
    4: Établissement où l'on vient boire et se rencontrer, volontiers associé à la vie nocturne.
    5: Comptoir où l'on sert à boire et, par métonymie, l'établissement entier. Évoque davantage la soirée que le « café », et moins la familiarité que le « bistrot ».
    6: Débit de boissons à consommer sur place. Le droit français y subordonne la vente d'alcool à une licence, celle de quatrième catégorie permettant seule de servir les spiritueux.
    7: Mot d'aller et retour, le français « barre » a désigné en anglais la barrière du comptoir, puis le débit de boissons, avant de revenir au XIXe siècle.
  childExample: Au bar du coin, le serveur apporte un café à papa.
  example: Ils ont pris un cocktail au bar de l'hôtel.
  otherSenses:
    - { minLevel: 2, text: "Comptoir haut sur lequel on sert les boissons." }
    - { minLevel: 3, text: "Poisson de mer à la chair fine, appelé loup en Méditerranée." }
    - { minLevel: 4, text: "Unité de pression valant cent mille pascals." }
  plainEtymology: Vient d'un mot anglais qui désignait la barre du comptoir.
  etymology: De l'anglais bar, lui-même du français barre. Le nom du poisson vient du néerlandais.
  synonyms: [café, bistrot, buvette]
  family: [barman, minibar, barre]
- headword: bas
  partOfSpeech: adjective
  minLevel: 1
  forms: [basse]
  levels:
    1: Qui est près du sol, comme une branche que tu peux toucher.
    2: Qui a peu de hauteur ou se trouve à faible hauteur.
    3: Qui est peu élevé dans l'espace ou sur une échelle de valeurs.
    4: Situé au-dessous du niveau ordinaire, position à laquelle s'attache souvent une idée d'infériorité.
    5: Peu élevé ; au figuré, modeste ou méprisable. Se juge par rapport à une norme implicite, alors qu'« inférieur » appelle un terme de comparaison.
    6: Situé au degré inférieur. Dans la rhétorique classique, le style bas, opposé au moyen et au sublime, convient aux sujets quotidiens et aux personnages humbles.
    7: D'un adjectif latin signifiant trapu, le mot a gagné toutes les échelles ; il dit l'aval en géographie et la fin d'une période en histoire, non sans soupçon de décadence.
  childExample: Ce mur est si bas que je peux l'enjamber.
  example: Le plafond était si bas qu'il fallait se courber.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Partie d'une chose qui est le plus près du sol." }
    - { partOfSpeech: adverb, minLevel: 1, text: "Près du sol, ou d'une voix très faible." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Vêtement fin qui couvre le pied et la jambe." }
    - { minLevel: 4, text: "Moralement méprisable." }
  plainEtymology: Vient d'un mot latin qui voulait dire « petit et gros ».
  etymology: Du latin tardif bassus, « trapu », puis « peu élevé ». Le vêtement est un ancien « bas-de-chausses ».
  etymons: [{ dictId: latin, headword: bassus, meaning: trapu }]
  synonyms: [inférieur, petit]
  family: [baisser, bassesse, basset, abaisser]
- headword: base
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Le dessous d'une chose, sur lequel elle tient, comme le bas d'une pyramide.
    2: Partie inférieure sur laquelle repose un objet.
    3: Partie qui sert d'appui à un corps, à une construction ou à une figure.
    4: Assise dont dépend la solidité de tout ce qui s'élève au-dessus.
    5: Support inférieur et, au figuré, point de départ d'un raisonnement. Elle peut être visible et provisoire, quand le « fondement » est enfoui et justifie l'ensemble.
    6: Ce sur quoi tout le reste se construit. En algèbre linéaire, famille libre et génératrice, qui permet d'écrire chaque vecteur d'une seule manière comme combinaison de ses éléments.
    7: Le grec passait du pas au pied, puis au socle ; terme d'architecture et de géométrie, le mot a nommé en chimie ce qu'on croyait être le support fixe d'un sel.
  childExample: La pyramide est large à sa base et pointue à son sommet.
  example: L'aire du triangle est la moitié du produit de sa base par sa hauteur.
  otherSenses:
    - { minLevel: 2, text: "Ce qui est le plus important ou ce qu'il faut savoir en premier." }
    - { minLevel: 2, text: "Lieu aménagé pour des militaires ou pour une expédition." }
    - { minLevel: 3, text: "« Base de données », ensemble organisé d'informations." }
    - { minLevel: 4, text: "En chimie, substance capable de neutraliser un acide." }
  plainEtymology: Vient d'un mot grec qui désignait ce sur quoi on pose le pied.
  etymology: Du latin basis, « socle », emprunté au grec βάσις, « marche, assise ».
  etymons: [{ dictId: latin, headword: basis, meaning: socle }, { dictId: greek, headword: βάσις, meaning: marche }]
  synonyms: [socle, assise, pied, fondement]
  family: [baser, basique, embase]
- headword: bataille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⚔️
  levels:
    1: Un grand combat entre deux armées ou deux groupes.
    2: Combat entre deux armées pendant une guerre.
    3: Affrontement important entre des forces armées, en un lieu et un temps limités.
    4: Choc de deux armées dont on attend une décision, et que la mémoire désigne par un nom de lieu.
    5: Affrontement général et, au figuré, lutte politique ou judiciaire. Plus vaste que le « combat », elle n'est qu'un épisode de la « guerre ».
    6: Engagement des forces principales. En stratégie, Clausewitz y voit le moyen décisif de la guerre, que les tenants de l'approche indirecte cherchent au contraire à économiser.
    7: De l'escrime des gladiateurs, le mot est passé au combat réel et, au Moyen Âge, au corps de troupe rangé, sens que prolonge « bataillon ».
  childExample: Nous avons fait une bataille de boules de neige.
  example: Napoléon perdit la bataille de Waterloo en 1815.
  otherSenses:
    - { minLevel: 1, text: "Jeu de cartes où la plus forte emporte les autres." }
    - { minLevel: 3, text: "Lutte menée pour obtenir ou défendre quelque chose." }
  plainEtymology: Vient du verbe latin qui veut dire « battre ».
  etymology: Du latin tardif battalia, « exercice d'escrime », de battuere, « battre ».
  etymons: [{ dictId: latin, headword: battuere, meaning: battre }]
  synonyms: [combat, affrontement, lutte]
  family: [batailler, bataillon, batailleur, battre]
