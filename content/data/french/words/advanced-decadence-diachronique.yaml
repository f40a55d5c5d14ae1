- headword: décadence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Moment où un grand royaume devient peu à peu pauvre et faible.
    2: Période où un pays perd sa force et sa grandeur.
    3: Acheminement d'une civilisation ou d'une institution vers sa ruine.
    4: Dégradation d'une société, que l'on impute au relâchement de ses mœurs en regrettant son passé.
    5: Lente perte de grandeur après un apogée. Le « déclin » peut se mesurer ; parler de décadence, c'est porter en outre un jugement moral.
    6: En historiographie, schéma qui explique la fin des empires par une corruption interne ; pour Rome, la notion d'Antiquité tardive l'a largement remplacé.
    7: Marche vers la ruine, dont Montesquieu cherche les causes chez les Romains ; à la fin du XIXe siècle, des écrivains retournent le blâme en esthétique du raffinement.
  childExample: Palais en ruine, coffres vides, le royaume autrefois si riche est en pleine décadence.
  example: Cet ouvrage retrace la grandeur et la décadence de l'Empire romain.
  plainEtymology: Vient d'un verbe latin qui veut dire « tomber ».
  etymology: Du latin médiéval decadentia, formé sur cadere, « tomber ».
  etymons: [{ dictId: latin, headword: decadentia, meaning: chute }, { dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [déclin, déchéance, dégradation]
  childSynonyms: [chute]
  family: [décadent, décadentisme]
- headword: déception
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 😞
  levels:
    1: Tristesse quand ce qu'on espérait n'arrive pas, comme une fête annulée.
    2: Peine de ne pas obtenir ce que l'on attendait.
    3: Sentiment causé par un espoir qui ne se réalise pas.
    4: Tristesse mêlée d'amertume, d'autant plus vive que l'attente ou la confiance était grande.
    5: Peine d'une attente trompée ; par métonymie, ce qui la cause. Elle porte sur un résultat, quand la « désillusion » ruine une croyance.
    6: En théorie de la décision, émotion due à un résultat inférieur aux attentes, distincte du regret, qui naît de la comparaison avec un autre choix.
    7: Le mot signifiait « tromperie », sens que l'anglais a gardé ; le français l'a déplacé de l'acte du trompeur au sentiment de celui dont l'attente est démentie.
  childExample: J'espérais un vélo et j'ai reçu des chaussettes, quelle déception !
  example: Battu en finale alors qu'il se croyait sûr de gagner, il cachait mal sa déception.
  plainEtymology: Vient d'un mot latin qui veut dire « tromperie ».
  etymology: Du bas latin deceptio, « tromperie », de decipere, « tromper ».
  etymons: [{ dictId: latin, headword: deceptio, meaning: tromperie }]
  synonyms: [déconvenue, désappointement, désillusion]
  family: [décevoir, décevant, déçu]
- headword: déchéance
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le fait de tout perdre et de tomber très bas, comme un prince devenu mendiant.
    2: Passage à une situation bien plus mauvaise qu'avant.
    3: Chute d'une personne dans un état physique, moral ou social inférieur.
    4: Abaissement humiliant, où l'on perd son rang et jusqu'au respect de soi.
    5: État de celui qui est tombé au-dessous de sa condition. Elle frappe un individu, alors que la « décadence » atteint une collectivité.
    6: En droit, perte d'un droit ou d'une qualité, à titre de sanction ou faute d'avoir rempli à temps une condition.
    7: Chute hors d'un rang ou d'un droit, doublet populaire de « décadence » ; la théologie l'applique à l'homme après la faute, le roman naturaliste à la ruine des corps.
  childExample: Autrefois riche et admiré, le prince mendie son pain, quelle déchéance !
  example: L'Assommoir raconte la déchéance d'une blanchisseuse qui sombre dans la misère.
  otherSenses:
    - { minLevel: 5, text: "Perte d'un droit ou d'une fonction, prononcée comme sanction." }
  plainEtymology: Vient de « déchoir », formé sur le vieux verbe « choir », qui veut dire « tomber ».
  etymology: Dérivé de déchoir, qui remonte à un composé du latin cadere, « tomber ».
  etymons: [{ dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [abaissement, avilissement, chute]
  family: [déchoir, déchu, choir]
- headword: déchiffrer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Réussir à lire un message secret ou très mal écrit.
    2: Arriver à comprendre un texte codé ou difficile à lire.
    3: Traduire en clair un message codé ou une écriture inconnue.
    4: Retrouver à force de patience le sens de signes qui résistent à la lecture.
    5: Rétablir le sens d'un écrit obscur ; au figuré, pénétrer un visage ou une intention. « Décoder » peut être mécanique ; déchiffrer suggère l'effort.
    6: En cryptologie, retrouver le texte clair à l'aide de la clé, par opposition à « décrypter », qui consiste à s'en passer.
    7: Lire ce qu'un chiffre, c'est-à-dire un code, dissimule. Passé des dépêches diplomatiques aux écritures perdues, le verbe suppose que le sens préexiste, ce qu'« interpréter » ne garantit pas.
  childExample: Grâce au code, nous avons pu déchiffrer le message secret.
  example: Champollion parvint à déchiffrer les hiéroglyphes en 1822.
  otherSenses:
    - { minLevel: 3, text: "Lire et jouer une partition que l'on voit pour la première fois." }
  plainEtymology: Vient de « chiffre », qui désigne aussi un code secret.
  etymology: Dérivé de chiffre, au sens d'« écriture secrète », mot venu de l'arabe sifr, « vide, zéro ».
  synonyms: [décoder, décrypter]
  family: [chiffre, déchiffrement, indéchiffrable]
- headword: déclin
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 📉
  levels:
    1: Moment où une chose perd sa force, comme le soleil qui descend le soir.
    2: Baisse progressive de la force ou de l'importance de quelque chose.
    3: État de ce qui diminue et s'approche de sa fin.
    4: Affaiblissement lent qui suit un sommet et que l'on ressent souvent comme inévitable.
    5: Descente d'un astre vers l'horizon ; au figuré, perte graduelle de vigueur. Il s'étale dans le temps, à la différence de la « chute ».
    6: En histoire économique, recul durable d'une puissance ou d'un secteur ; il est dit relatif quand la croissance se poursuit, mais moins vite que chez les rivaux.
    7: Phase descendante d'une vie ou d'une puissance. L'image solaire invite à penser l'histoire par cycles, comme le fait Spengler en prêtant aux civilisations une vieillesse.
  childExample: Il y a de moins en moins d'abeilles, leur nombre est en déclin.
  example: Après son apogée, Venise connut un lent déclin.
  plainEtymology: Vient de « décliner », qui veut dire « pencher, descendre ».
  etymology: Tiré de décliner, du latin declinare, « s'écarter, pencher ».
  etymons: [{ dictId: latin, headword: declinare, meaning: s'écarter }]
  synonyms: [baisse, affaiblissement, décadence]
  family: [décliner, déclinant, déclinaison]
- headword: déconcerter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Surprendre tellement quelqu'un qu'il ne sait plus quoi répondre.
    2: Étonner quelqu'un au point de le faire hésiter.
    3: Faire perdre son assurance à quelqu'un par quelque chose d'inattendu.
    4: Déjouer les attentes d'une personne et la laisser un moment sans repères.
    5: Jeter dans l'incertitude sur ce qu'il faut penser ou faire. « Surprendre » ne dit que l'imprévu ; déconcerter y ajoute l'embarras.
    6: Dérouter. Pour l'esthétique de la réception, c'est l'effet d'une œuvre qui s'écarte de l'horizon d'attente de son premier public.
    7: D'abord rompre l'accord de parties qui agissent de concert, puis déranger un plan, le verbe s'est intériorisé et signifie faire perdre contenance.
  childExample: Ma question bizarre a réussi à déconcerter le maître, qui ne savait plus quoi dire.
  example: Ce film sans intrigue ni dialogue risque de déconcerter le public, privé de ses repères.
  plainEtymology: Vient de « concert », qui voulait dire « accord » ; c'est déranger ce qui était bien accordé.
  etymology: Formé de dé- et de concerter, de concert, emprunté à l'italien concerto, « accord ».
  synonyms: [dérouter, décontenancer, désorienter]
  childSynonyms: [troubler, surprendre]
  family: [déconcertant, concerter, concert]
- headword: décrire
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire à quoi ressemble une chose, en donnant sa forme, sa taille, sa couleur.
    2: Expliquer avec des détails comment est une personne, un lieu ou un objet.
    3: Représenter par la parole ou l'écrit les caractéristiques de quelque chose.
    4: Donner à voir par les mots, selon un choix de détails qui révèle un point de vue.
    5: Représenter un objet en énumérant ses traits. « Raconter » suit des actions dans le temps ; décrire déploie des aspects qui coexistent.
    6: En taxinomie, publier les caractères distinctifs d'une espèce nouvelle, en lui donnant un nom et en désignant un spécimen type.
    7: Représenter par les mots, d'après un verbe latin signifiant aussi « tracer ». L'épistémologie l'oppose à « expliquer », qui donne les causes, et à « prescrire », qui fixe la norme.
  childExample: Peux-tu me décrire ton chat, sa couleur, sa taille, ses yeux ?
  example: Le témoin a su décrire le suspect avec assez de précision pour un portrait-robot.
  otherSenses:
    - { minLevel: 3, text: "Tracer ou suivre une ligne courbe en se déplaçant." }
  plainEtymology: Vient d'un verbe latin de la famille d'« écrire ».
  etymology: Du latin describere, « copier, tracer, dépeindre », de scribere, « écrire ».
  etymons: [{ dictId: latin, headword: describere, meaning: dépeindre }]
  synonyms: [dépeindre, représenter, détailler]
  family: [description, descriptif, indescriptible, écrire]
- headword: dédaigner
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Refuser une chose qu'on ne trouve pas assez bien, comme un chat qui boude ses croquettes.
    2: Laisser de côté ce que l'on juge sans valeur.
    3: Traiter une personne ou une chose comme indigne de son attention.
    4: Écarter avec hauteur ; à la forme négative, apprécier assez, par litote.
    5: Tenir pour inférieur à soi. « Mépriser » condamne ce qui paraît vil ; dédaigner se borne à ne pas y prêter attention.
    6: Rejeter comme indigne de soi ; en sociologie du goût, refuser ainsi les plaisirs des autres est une manière de marquer son rang.
    7: Contraire de « daigner », le verbe signifie juger indigne ; orgueilleux quand il vise des personnes, il devient chez les moralistes une grandeur quand il vise honneurs ou injures.
  childExample: Habitué au poisson frais, ce chat va dédaigner tes croquettes.
  example: Trop fier pour un poste subalterne, il crut pouvoir dédaigner cette offre.
  plainEtymology: Vient de « daigner », qui voulait dire « trouver digne ».
  etymology: Formé de dé- et de daigner, du latin dignari, « juger digne ».
  etymons: [{ dictId: latin, headword: dignari, meaning: juger digne }]
  synonyms: [mépriser, négliger]
  family: [dédain, dédaigneux, daigner]
- headword: dédain
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Air de celui qui se croit mieux que toi et te regarde de haut.
    2: Façon de montrer qu'on juge quelqu'un ou quelque chose sans intérêt.
    3: Mépris orgueilleux exprimé par l'attitude, le ton ou le silence.
    4: Indifférence hautaine, qui blesse en refusant à l'autre jusqu'à l'attention.
    5: Sentiment de supériorité qui fait négliger autrui. Plus froid que le « mépris », il tient à la haute idée qu'on a de soi.
    6: Dans le traité des passions de Descartes, inclination à mépriser un être libre que l'on juge trop inférieur pour nous faire du bien ou du mal.
    7: En ancien français, le mot pouvait dire l'indignation, comme encore l'italien sdegno ; il s'est refroidi jusqu'à ne plus désigner qu'un mépris distant.
  childExample: La princesse regarde le berger de haut, avec dédain.
  example: Elle toisa l'importun avec une moue de dédain.
  plainEtymology: Vient de « dédaigner », qui veut dire « ne pas trouver digne de soi ».
  etymology: Tiré de dédaigner, formé sur daigner, du latin dignari, « juger digne ».
  etymons: [{ dictId: latin, headword: dignari, meaning: juger digne }]
  synonyms: [mépris, hauteur, morgue]
  family: [dédaigner, dédaigneux, dédaigneusement]
- headword: déduction
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🕵️
  levels:
    1: Ce qu'on trouve en réfléchissant à partir d'indices, comme un détective.
    2: Raisonnement qui part de ce qu'on sait pour trouver ce qu'on ignore.
    3: Opération par laquelle on tire une conclusion logique de faits ou de principes.
    4: Raisonnement rigoureux, dont la conclusion est aussi sûre que ses points de départ.
    5: Passage nécessaire de prémisses à une conclusion. Elle préserve la vérité, alors que l'« induction », qui généralise des cas observés, reste seulement probable.
    6: En logique, suite finie de formules dont chacune est un axiome, une hypothèse ou découle des précédentes par une règle d'inférence.
    7: Inférence nécessaire, que Descartes associe à l'intuition comme seconde voie de la certitude ; Kant reprend le sens des juristes, celui de justification d'un droit, pour ses catégories.
  childExample: Ce n'est ni Léa ni Tom, donc, par déduction, c'est toi !
  example: D'indice en indice, le détective identifia le coupable par pure déduction.
  otherSenses:
    - { minLevel: 4, text: "Action de retrancher une somme d'un total." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tirer de ».
  etymology: Du latin deductio, « action d'emmener, de retrancher », de deducere, « faire descendre ».
  etymons: [{ dictId: latin, headword: deductio, meaning: action d'emmener }]
  synonyms: [raisonnement, inférence, conclusion]
  family: [déduire, déductif, déductible]
- headword: déduire
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Comprendre grâce à un indice, comme savoir qu'il a plu en voyant le sol mouillé.
    2: Trouver quelque chose en raisonnant à partir de ce que l'on sait.
    3: Tirer d'un fait ou d'un principe la conséquence qui en découle.
    4: Établir par le seul raisonnement ce qui n'a été ni dit ni constaté.
    5: Conclure logiquement. L'usage courant l'étend à toute inférence à partir d'indices, mais le sens strict l'oppose à « induire » et à « conjecturer ».
    6: En mathématiques, obtenir un énoncé à partir d'axiomes ou de résultats déjà prouvés, par les seules règles de la logique.
    7: Tirer une conséquence d'un principe. La langue classique y entendait aussi « exposer en détail », et l'ancien français « divertir », d'où le vieux nom « déduit ».
  childExample: Ton manteau est trempé, je peux en déduire qu'il pleut.
  example: De ces deux prémisses, on peut logiquement déduire que Socrate est mortel.
  otherSenses:
    - { minLevel: 3, text: "Retrancher une somme d'un total." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire descendre, tirer de ».
  etymology: Du latin deducere, « faire descendre », de ducere, « conduire ».
  etymons: [{ dictId: latin, headword: deducere, meaning: faire descendre }]
  synonyms: [conclure, inférer]
  family: [déduction, déductif, déductible]
- headword: défaite
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui arrive quand on perd un match ou une bataille.
    2: Le fait d'être battu par un adversaire.
    3: Perte d'une bataille, d'une guerre ou d'une compétition.
    4: Échec face à un adversaire, qui peut être honorable ou humiliant selon la résistance opposée.
    5: Issue malheureuse d'un combat ; au figuré, recul d'une cause. Elle suppose un vainqueur, à la différence de l'« échec », sans impliquer la fuite comme la « déroute ».
    6: En stratégie, situation du belligérant qui ne peut ou ne veut plus poursuivre la lutte ; Clausewitz y souligne la perte des forces morales.
    7: Perte d'un combat, conçue comme la dislocation d'une armée dont l'ordre est défait ; la langue classique nommait aussi de ce mot une excuse ou une échappatoire.
  childExample: Nous avons perdu cinq à zéro, quelle défaite !
  example: La défaite de Waterloo mit fin au règne de Napoléon.
  plainEtymology: Vient du verbe « défaire », car une armée battue est mise en désordre.
  etymology: Participe passé féminin de défaire, formé sur faire, du latin facere.
  etymons: [{ dictId: latin, headword: facere, meaning: faire }]
  synonyms: [échec, revers]
  family: [défaire, défaitiste, défaitisme]
- headword: déférence
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Grand respect que l'on montre, par exemple en s'inclinant devant une reine.
    2: Politesse très respectueuse envers une personne âgée ou importante.
    3: Considération respectueuse qui porte à se conformer aux désirs de quelqu'un.
    4: Égards marqués envers l'âge, le rang ou le mérite, sans aller jusqu'à la servilité.
    5: Respect qui se traduit par l'effacement devant autrui. L'« estime » peut rester intérieure ; la déférence se montre, même quand elle n'est pas ressentie.
    6: Chez le sociologue Erving Goffman, conduite rituelle qui signifie à autrui la considération qu'on lui porte, par des hommages ou par le maintien d'une distance.
    7: Respect qui consiste d'abord à déférer, c'est-à-dire à céder, à l'avis d'un autre ; Bagehot voyait dans cette disposition un ressort de la constitution anglaise.
  childExample: Le jeune page s'incline avec déférence devant la reine.
  example: Par déférence envers son vieux maître, il s'abstint de relever l'erreur.
  plainEtymology: Vient du verbe « déférer », qui veut dire « céder par respect ».
  etymology: Dérivé de déférer, du latin deferre, « porter à, accorder ».
  etymons: [{ dictId: latin, headword: deferre, meaning: porter à }]
  synonyms: [respect, considération, égard]
  family: [déférent, déférer]
- headword: défi
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Chose difficile qu'on te propose de réussir, en disant « tu n'es pas capable ! ».
    2: Invitation à se mesurer à quelqu'un ou à réussir une chose difficile.
    3: Provocation par laquelle on appelle quelqu'un à combattre ou à prouver ce qu'il vaut.
    4: Provocation qui engage l'amour-propre, si bien que la refuser passe pour un aveu de faiblesse.
    5: Appel à l'affrontement ; par extension, refus de se soumettre. Il attend une réponse, alors que la « bravade » se contente de paraître.
    6: En anthropologie de l'honneur, provocation qui appelle une riposte et reconnaît ainsi l'adversaire comme un égal, selon l'analyse de Bourdieu en Kabylie.
    7: Rupture déclarée de la foi féodale, puis provocation au combat singulier, le mot a pris sous l'influence de l'anglais challenge le sens de difficulté stimulante.
  childExample: Je te lance un défi, traverse la cour à cloche-pied !
  example: Je vous mets au défi de trouver une seule erreur dans ce calcul.
  otherSenses:
    - { minLevel: 3, text: "Grande difficulté qu'une personne ou une société doit surmonter." }
  plainEtymology: Vient de « défier », qui veut dire « provoquer au combat ».
  etymology: Tiré de défier, formé sur le verbe fier, qui remonte au latin fidus, « fidèle ».
  etymons: [{ dictId: latin, headword: fidus, meaning: fidèle }]
  synonyms: [provocation, gageure]
  childSynonyms: [pari]
  family: [défier, défiance]
- headword: défier
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Proposer à quelqu'un une course ou un combat pour voir qui est le plus fort.
    2: Provoquer quelqu'un pour se mesurer à lui.
    3: Appeler un adversaire au combat, ou le sommer de faire ce dont on le croit incapable.
    4: Provoquer ouvertement, avec une assurance qui peut toucher à l'insolence.
    5: Provoquer à la lutte ; d'une chose, résister à une épreuve. « Braver » fait face à une menace existante ; défier prend l'initiative.
    6: Dans le droit féodal, notifier à quelqu'un qu'on le tient désormais pour ennemi, formalité qui séparait la guerre licite de la trahison.
    7: Provoquer, proprement en retirant la foi jurée ; le pronominal, qui signifie « se méfier », doit son sens à l'influence du latin diffidere.
  childExample: Je vais défier mon frère à la course pour savoir qui est le plus rapide.
  example: Le jeune prodige osa défier le champion du monde aux échecs.
  otherSenses:
    - { minLevel: 3, text: "Résister à quelque chose, comme le temps, le danger ou la concurrence." }
    - { register: formal, minLevel: 5, text: "À la forme pronominale, ne pas avoir confiance en quelqu'un." }
  plainEtymology: Vient de « se fier » ; le chevalier annonçait qu'il retirait sa confiance.
  etymology: Formé de dé- et du verbe fier, qui remonte au latin fidus, « fidèle ».
  etymons: [{ dictId: latin, headword: fidus, meaning: fidèle }]
  synonyms: [provoquer, braver]
  family: [défi, défiance, fier]
- headword: définir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Expliquer ce que veut dire un mot, comme le fait un dictionnaire.
    2: Dire exactement ce qu'est une chose ou ce que signifie un mot.
    3: Énoncer les caractères essentiels d'une notion, de façon à la distinguer des autres.
    4: Fixer le sens d'un terme pour éviter les malentendus avant de raisonner.
    5: Dire ce qu'est une chose en la délimitant. « Décrire » accumule des traits ; définir ne garde que ceux qui sont nécessaires et suffisants.
    6: En mathématiques, introduire un objet ou un terme au moyen de notions déjà admises, explicitement ou par récurrence.
    7: Proprement borner, d'où fixer un sens. Pascal montre qu'on ne peut le faire pour tous les termes, car on arrive nécessairement à des mots primitifs.
  childExample: Sais-tu définir le mot « île » sans ouvrir le dictionnaire ?
  example: Avant de disserter, il faut définir chacun des termes du sujet.
  otherSenses:
    - { minLevel: 3, text: "Fixer avec précision un objectif, un rôle ou des conditions." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tracer des limites ».
  etymology: Du latin definire, « délimiter », de finis, « limite ».
  etymons: [{ dictId: latin, headword: definire, meaning: délimiter }, { dictId: latin, headword: finis, meaning: limite }]
  synonyms: [caractériser, déterminer, préciser]
  childSynonyms: [expliquer]
  family: [définition, indéfini, indéfinissable]
- headword: définition
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Phrase qui explique un mot, comme celle que tu es en train de lire.
    2: Explication précise du sens d'un mot.
    3: Énoncé des caractères qui permettent de reconnaître une chose ou une notion.
    4: Formule qui doit convenir à tout l'objet considéré et à lui seul, sans tourner en rond.
    5: Énoncé équivalant au terme qu'il explique et pouvant le remplacer. L'« exemple » montre un cas ; elle vaut pour tous.
    6: En lexicographie, périphrase qui analyse le sens d'un mot, d'ordinaire par un terme générique suivi de traits distinctifs.
    7: Formule de l'essence chez Aristote, par genre et différence ; Port-Royal sépare celle des choses, qui peut être contestée, de celle des noms, qui est libre.
  childExample: Je cherche la définition de ce mot dans le dictionnaire.
  example: Un triangle a, par définition, trois côtés.
  otherSenses:
    - { minLevel: 3, text: "Nombre de points qui composent une image et en font la finesse." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de fixer des limites ».
  etymology: Du latin definitio, « délimitation », de definire, « borner ».
  etymons: [{ dictId: latin, headword: definitio, meaning: délimitation }]
  synonyms: [explication, caractérisation]
  family: [définir, définitoire, indéfini]
- headword: dégringoler
  partOfSpeech: verb
  register: familiar
  minLevel: 2
  levels:
    1: Tomber en roulant, comme une balle dans un escalier.
    2: Tomber de haut, vite et en rebondissant.
    3: Faire une chute rapide et désordonnée le long d'une pente.
    4: Tomber par bonds successifs, d'une façon plus comique que tragique.
    5: Rouler de haut en bas ; au figuré, baisser brutalement. Il évoque une chute par degrés, là où « s'effondrer » dit un affaissement d'un bloc.
    6: Chuter précipitamment ; la presse financière l'applique à un cours qui baisse fortement de séance en séance, par contraste avec un simple repli.
    7: Tomber en roulant. Connu dès la fin du XVIe siècle, le verbe a pris une construction transitive, où la chute subie devient descente volontaire.
  childExample: Si tu tires la boîte du bas, toute la pile va dégringoler.
  example: Un faux pas le fit dégringoler de marche en marche jusqu'à la cave.
  otherSenses:
    - { minLevel: 2, text: "Descendre à toute vitesse un escalier ou une pente." }
    - { minLevel: 3, text: "Baisser très vite, en parlant de prix, de notes ou de températures." }
  plainEtymology: Vient d'un vieux verbe français, « gringoler », qui voulait déjà dire « tomber ».
  etymology: Formé de dé- et de l'ancien verbe gringoler, de même sens, peut-être d'origine néerlandaise.
  synonyms: [tomber, chuter, débouler]
  family: [dégringolade]
- headword: déguerpir
  partOfSpeech: verb
  minLevel: 3
  emoji: 🏃
  levels:
    1: Partir très vite, comme une souris qui voit un chat.
    2: Se sauver à toute vitesse.
    3: Quitter précipitamment un lieu, par peur ou sous la contrainte.
    4: Vider les lieux sans gloire, le plus souvent parce qu'on n'avait rien à y faire.
    5: Abandonner la place en hâte. « Fuir » met en avant le danger évité ; déguerpir, le terrain cédé à un autre.
    6: Dans l'ancien droit, abandonner un bien foncier pour échapper à ses charges ; en Afrique francophone, le verbe s'emploie aussi pour expulser les occupants d'un terrain.
    7: Survivant de l'ancien « guerpir », abandonner, ce terme de droit féodal est passé de la renonciation solennelle à une terre au simple départ précipité.
  childExample: Les aboiements du chien ont fait déguerpir le voleur.
  example: Le propriétaire furieux donna aux intrus une minute pour déguerpir.
  plainEtymology: Vient du vieux verbe « guerpir », qui voulait dire « abandonner ».
  etymology: De l'ancien français guerpir, « abandonner », d'origine francique et parent de l'allemand werfen, « jeter ».
  synonyms: [décamper, détaler, filer, fuir]
  family: [déguerpissement]
- headword: déictique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Se dit d'un mot qui montre, comme un doigt tendu, par exemple « ici » ou « ça ».
    2: Se dit d'un mot qu'on ne comprend qu'en sachant qui parle, où et quand.
    3: Qui désigne un élément de la situation de parole, comme « je », « ici » ou « demain ».
    4: Qui ancre un énoncé dans sa situation d'énonciation et change de référent avec elle.
    5: Dont la référence dépend des circonstances de la parole. L'emploi « anaphorique » renvoie au contraire à un élément déjà présent dans le texte.
    6: En linguistique, qualifie les marques de personne, de lieu et de temps repérées par rapport à l'acte d'énonciation, étudiées notamment par Benveniste.
    7: Qui réfère en montrant. Le grec le disait de la preuve directe et des démonstratifs ; Karl Bühler ordonne ces signes autour d'une origine, le je-ici-maintenant.
  childExample: Le mot « ici » est déictique, car l'endroit qu'il montre dépend de celui qui parle.
  example: L'adverbe « hier » est déictique, alors que « la veille » se repère dans le récit.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 6, text: "Mot dont le référent dépend de la situation d'énonciation." }
  plainEtymology: Vient d'un verbe grec qui veut dire « montrer ».
  etymology: Du grec δεικτικός, « propre à montrer », de δείκνυμι, « montrer ».
  etymons: [{ dictId: greek, headword: δεικτικός, meaning: propre à montrer }, { dictId: greek, headword: δείκνυμι, meaning: montrer }]
  synonyms: [indexical]
  family: [deixis, apodictique]
- headword: délétère
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui rend malade, comme une fumée dangereuse à respirer.
    2: Qui est très mauvais pour la santé.
    3: Qui met la santé ou la vie en danger, surtout en parlant d'un gaz.
    4: Qui empoisonne de façon sournoise le corps ou, par image, les esprits.
    5: Toxique ; au figuré, corrupteur. Plus que « nocif », il suggère une action diffuse, à laquelle on n'échappe pas davantage qu'à l'air ambiant.
    6: Nuisible à la vie ; en génétique, qualifie une mutation qui réduit les chances de survie ou de reproduction de son porteur.
    7: Terme médical pour ce qui tue à la façon d'un poison, il fut associé aux miasmes, dont le souvenir persiste quand on l'applique à un climat moral.
  childExample: Le volcan crache un gaz délétère qu'il ne faut surtout pas respirer.
  example: Les mineurs furent intoxiqués par l'air délétère de la galerie.
  otherSenses:
    - { minLevel: 5, text: "Qui corrompt les esprits ou dégrade les relations entre les personnes." }
  plainEtymology: Vient d'un mot grec qui veut dire « nuisible ».
  etymology: Du grec δηλητήριος, « nuisible ».
  etymons: [{ dictId: greek, headword: δηλητήριος, meaning: nuisible }]
  synonyms: [toxique, nocif, néfaste]
  childSynonyms: [dangereux]
- headword: délicieux
  partOfSpeech: adjective
  minLevel: 2
  forms: [délicieuse]
  emoji: 😋
  levels:
    1: Très bon à manger, comme ton dessert préféré.
    2: Qui a un goût ou un parfum très agréable.
    3: Qui procure un vif plaisir aux sens, en particulier au goût.
    4: Qui donne un plaisir fin, que l'on prend le temps de savourer.
    5: Extrêmement agréable au palais, puis à l'esprit. « Savoureux » insiste sur la richesse du goût ; délicieux, sur le plaisir éprouvé.
    6: Très agréable au goût. En sémantique, adjectif dit extrême, car il contient déjà le haut degré et se renforce par « absolument » plus volontiers que par « très ».
    7: Qui cause un vif plaisir. Sa famille latine évoque l'attrait qui séduit et amollit, comme dans les « délices de Capoue » ; l'adjectif a perdu ce soupçon moral.
  childExample: Miam, ce gâteau est délicieux, j'en reprends une part !
  example: Les convives félicitèrent le chef pour ce délicieux repas.
  otherSenses:
    - { minLevel: 3, text: "Plein de charme, en parlant d'une personne ou d'un moment." }
  plainEtymology: Vient d'un mot latin qui veut dire « plaisirs » et qui a aussi donné « délice ».
  etymology: Du bas latin deliciosus, de deliciae, « plaisirs, délices ».
  etymons: [{ dictId: latin, headword: deliciosus, meaning: agréable }, { dictId: latin, headword: deliciae, meaning: plaisirs }]
  synonyms: [exquis, savoureux, succulent]
  childSynonyms: [bon, excellent]
  family: [délice, délicieusement]
- headword: déluge
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🌧️
  levels:
    1: Pluie si forte que les rues se remplissent d'eau.
    2: Pluie très violente et très abondante.
    3: Pluie torrentielle, capable de provoquer une inondation.
    4: Chute d'eau démesurée, nommée par exagération d'après la catastrophe biblique.
    5: Pluie qui submerge tout ; au figuré, profusion accablante. L'« averse » se définit par sa brièveté, le déluge par sa masse.
    6: En mythologie comparée, inondation universelle dont un survivant refonde l'humanité, motif commun à Gilgamesh, à la Genèse et à la légende de Deucalion.
    7: Inondation universelle de la Bible, longtemps tenue pour un repère chronologique et une explication des fossiles ; écarté par la géologie, le mot reste une hyperbole de la pluie.
  childExample: Il pleut si fort qu'on ne voit plus la route, c'est un vrai déluge !
  example: Un déluge s'abattit sur la ville, qui reçut en deux heures un mois de pluie.
  otherSenses:
    - { minLevel: 2, text: "Dans la Bible, inondation de toute la Terre, à laquelle Noé échappe dans son arche." }
    - { minLevel: 3, text: "Très grande quantité de paroles, de larmes ou de coups." }
  plainEtymology: Vient d'un mot latin qui veut dire « inondation ».
  etymology: Du latin diluvium, « inondation ».
  etymons: [{ dictId: latin, headword: diluvium, meaning: inondation }]
  synonyms: [trombe, averse]
  family: [diluvien, antédiluvien]
- headword: démagogie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Promettre n'importe quoi pour plaire, comme des récréations toute la journée pour être élu délégué.
    2: Façon de dire aux gens ce qu'ils veulent entendre pour avoir leur soutien.
    3: Attitude politique qui consiste à flatter la foule pour gagner ou garder le pouvoir.
    4: Recherche de la popularité par des promesses faciles et l'appel aux passions, aux dépens de l'intérêt général.
    5: Flatterie intéressée du grand nombre ; par extension, complaisance envers un public. C'est un procédé, tandis que le « populisme » est une vision opposant peuple et élites.
    6: En théorie politique, conduite du peuple par la flatterie ; Aristote la voit prospérer dans les démocraties où les décrets l'emportent sur les lois.
    7: Simple direction du peuple à l'origine, le mot se charge de blâme dans l'Athènes de Cléon, raillée par Aristophane, et désigne depuis l'art de le flatter.
  childExample: Promettre des frites tous les jours pour être élu délégué, c'est de la démagogie.
  example: Annoncer la fin de tous les impôts pour flatter les électeurs relève de la démagogie.
  plainEtymology: Vient de deux mots grecs qui veulent dire « conduire le peuple ».
  etymology: Du grec δημαγωγία, « conduite du peuple », de δῆμος, « peuple », et ἄγω, « conduire ».
  etymons: [{ dictId: greek, headword: δημαγωγία, meaning: conduite du peuple }, { dictId: greek, headword: δῆμος, meaning: peuple }]
  synonyms: [électoralisme, flatterie]
  family: [démagogue, démagogique]
- headword: démiurge
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: Dieu qui fabrique le monde, comme un potier fabrique un vase.
    2: Être très puissant qui donne sa forme à l'univers.
    3: Divinité qui organise le monde à partir d'une matière en désordre.
    4: Dieu architecte de l'univers, auquel on compare les artistes qui inventent tout un monde.
    5: Ordonnateur divin du monde ; au figuré, artiste tout-puissant. À la différence du « Créateur » de la théologie chrétienne, il travaille une matière préexistante.
    6: Dans le Timée de Platon, artisan divin qui façonne le monde sensible en prenant pour modèle les formes intelligibles.
    7: Artisan au service de la communauté chez Homère, il devient avec Platon le fabricant du cosmos, que les gnostiques rabaissent en auteur ignorant d'un monde manqué.
  childExample: Dans ce mythe, un démiurge modèle la Terre et les étoiles comme de l'argile.
  example: Chez Platon, le démiurge ne tire pas le monde du néant, il le met en ordre.
  otherSenses:
    - { register: formal, minLevel: 5, text: "Créateur d'une œuvre si vaste qu'elle forme un monde." }
  plainEtymology: Vient d'un mot grec qui veut dire « artisan ».
  etymology: Par le latin, du grec δημιουργός, « artisan », de δῆμος, « peuple », et ἔργον, « travail ».
  etymons: [{ dictId: greek, headword: δημιουργός, meaning: artisan }, { dictId: greek, headword: ἔργον, meaning: travail }]
  synonyms: [créateur, ordonnateur]
  family: [démiurgique, démiurgie]
- headword: démographie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Science qui compte les habitants d'un pays et les bébés qui y naissent.
    2: Étude du nombre d'habitants et de la façon dont il change.
    3: Étude statistique des populations, de leurs naissances, de leurs décès et de leurs migrations.
    4: Science des populations, dont les projections éclairent des choix politiques comme les retraites ou l'école.
    5: Étude quantitative du renouvellement des populations ; par métonymie, leur état. Le « recensement » fournit des comptes, qu'elle analyse pour dégager des dynamiques.
    6: Discipline qui mesure fécondité, mortalité et migrations, soit en suivant une génération au long de sa vie, soit en observant tous les âges une même année.
    7: Science des populations, nommée par Achille Guillard en 1855 ; elle hérite de l'arithmétique politique et des travaux de John Graunt sur la mortalité londonienne.
  childExample: Grâce à la démographie, on prévoit combien le pays aura d'habitants dans vingt ans.
  example: Spécialiste de démographie, elle étudie la baisse de la natalité en Europe.
  otherSenses:
    - { minLevel: 4, text: "État et évolution chiffrée d'une population." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « peuple » et « écrire ».
  etymology: Formé au XIXe siècle sur le grec δῆμος, « peuple », et γράφω, « écrire ».
  etymons: [{ dictId: greek, headword: δῆμος, meaning: peuple }, { dictId: greek, headword: γράφω, meaning: écrire }]
  family: [démographe, démographique]
- headword: démonstration
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Explication, étape par étape, qui prouve qu'une réponse est juste.
    2: Raisonnement qui prouve qu'une chose est vraie.
    3: Suite d'arguments logiques établissant la vérité d'une proposition.
    4: Raisonnement qui oblige quiconque en admet les principes à en accepter la conclusion.
    5: Preuve obtenue par déduction. L'« argumentation » cherche l'adhésion d'un auditoire sur le vraisemblable ; elle vaut indépendamment de celui qui l'écoute.
    6: En logique mathématique, dérivation d'un théorème à partir d'axiomes, devenue depuis Hilbert un objet formel que l'on étudie pour lui-même.
    7: Chez Aristote, syllogisme qui produit la science à partir de prémisses vraies et premières ; l'axiomatique moderne n'exige plus de cette preuve que la validité des enchaînements.
  childExample: Au tableau, la maîtresse prouve par une démonstration que les deux angles sont égaux.
  example: La démonstration de ce théorème tient en dix lignes.
  otherSenses:
    - { minLevel: 2, text: "Action de montrer à un public comment fonctionne un appareil ou se pratique un sport." }
    - { minLevel: 4, text: "Manifestation visible d'un sentiment ou d'une force." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de montrer ».
  etymology: Du latin demonstratio, « action de montrer », de demonstrare.
  etymons: [{ dictId: latin, headword: demonstratio, meaning: action de montrer }]
  synonyms: [preuve, raisonnement]
  family: [démontrer, démonstratif, montrer]
- headword: démontrer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Expliquer si bien pourquoi une chose est vraie que personne ne peut dire non.
    2: Prouver quelque chose en raisonnant.
    3: Établir la vérité d'une affirmation par un raisonnement rigoureux.
    4: Rendre une thèse incontestable en s'adressant à la raison plutôt qu'aux sentiments.
    5: Prouver par déduction ; d'un fait, rendre manifeste. « Vérifier » constate qu'une chose est vraie dans un cas ; démontrer établit qu'elle doit l'être.
    6: En mathématiques, établir un énoncé à partir des axiomes, que ce soit directement, par contraposition, par l'absurde ou par récurrence.
    7: D'abord simple renforcement de « montrer », le verbe s'en est séparé pour signifier prouver par raisons, au point qu'on oppose ce qui se voit à ce qui se déduit.
  childExample: Sans rien mesurer, tu dois démontrer par un raisonnement que cette figure est un carré.
  example: Il fallut plus de trois siècles pour démontrer le dernier théorème de Fermat.
  plainEtymology: Vient d'un verbe latin qui veut dire « bien montrer ».
  etymology: Du latin demonstrare, « faire voir », de monstrare, « montrer ».
  etymons: [{ dictId: latin, headword: demonstrare, meaning: faire voir }]
  synonyms: [prouver, établir]
  family: [démonstration, démontrable, montrer]
- headword: déni
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  emoji: 🙈
  levels:
    1: Refus de croire une chose vraie, comme dire « je ne suis pas malade » avec une grosse fièvre.
    2: Refus d'admettre une réalité qui fait mal.
    3: Attitude de celui qui ne reconnaît pas un fait pourtant évident.
    4: Refus, souvent involontaire, de voir une réalité trop pénible à supporter.
    5: Refus de reconnaître un fait ou un droit. Il diffère du « mensonge » en ce que son auteur s'abuse d'abord lui-même.
    6: En psychanalyse, défense par laquelle le sujet refuse la réalité d'une perception traumatisante, distincte du refoulement, qui porte sur des représentations internes.
    7: Longtemps juridique, pour le refus d'accorder ce qui est dû, le mot a servi à traduire la Verleugnung freudienne, d'où son sens courant de refus du réel.
  childExample: Il refuse de croire que son ami a déménagé, il est dans le déni.
  example: Enfermé dans le déni, le malade faisait comme si le diagnostic n'existait pas.
  otherSenses:
    - { minLevel: 5, text: "Refus d'accorder ce qui est dû, comme dans « déni de justice »." }
  plainEtymology: Vient de « dénier », de la famille de « nier », dire non.
  etymology: Tiré de dénier, du latin denegare, « nier, refuser ».
  etymons: [{ dictId: latin, headword: denegare, meaning: nier }]
  synonyms: [négation, refus]
  family: [dénier, indéniable, dénégation, nier]
- headword: dénigrer
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Dire du mal de quelqu'un pour que les autres l'aiment moins.
    2: Critiquer méchamment une personne ou son travail.
    3: Chercher à rabaisser quelqu'un ou quelque chose en niant ses qualités.
    4: Déprécier avec parti pris, souvent par jalousie ou par intérêt.
    5: S'appliquer à diminuer un mérite. « Calomnier » exige un mensonge ; on peut dénigrer en ne disant que des vérités choisies.
    6: En droit de la concurrence, jeter publiquement le discrédit sur les produits ou services d'une entreprise ; l'atteinte à l'honneur d'une personne relève, elle, de la diffamation.
    7: Rabaisser par la parole, littéralement « noircir » ; l'emprunt savant a rendu opaque l'image de la réputation tachée, encore visible dans « salir » ou « ternir ».
  childExample: Jaloux, il ne cesse de dénigrer les dessins de sa sœur.
  example: Au lieu de vanter ses produits, ce vendeur passe son temps à dénigrer ceux du concurrent.
  plainEtymology: Vient d'un verbe latin qui veut dire « noircir ».
  etymology: Du latin denigrare, « noircir », de niger, « noir ».
  etymons: [{ dictId: latin, headword: denigrare, meaning: noircir }]
  synonyms: [décrier, déprécier, rabaisser]
  childSynonyms: [critiquer]
  family: [dénigrement, dénigreur]
- headword: dénoncer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire qui a fait la bêtise, par exemple à la maîtresse.
    2: Faire connaître un coupable ou une injustice.
    3: Signaler à l'autorité ou au public une personne ou un acte condamnable.
    4: Révéler une faute pour qu'elle cesse ou soit punie, geste courageux ou bas selon ses motifs.
    5: Signaler comme coupable ; d'un indice, trahir. On « accuse » quelqu'un, fût-ce en face ; on le dénonce toujours à un tiers.
    6: En procédure pénale, porter une infraction à la connaissance des autorités sans en être nécessairement victime, à la différence de celui qui porte plainte.
    7: D'abord notifier officiellement, valeur conservée à propos des traités, le verbe s'est spécialisé dans le signalement des fautes, que la Révolution voulut distinguer de la délation.
  childExample: Je sais qui a cassé la vitre, mais je ne veux pas le dénoncer.
  example: Un complice a fini par dénoncer le cambrioleur à la police.
  otherSenses:
    - { minLevel: 5, text: "Annoncer officiellement que l'on met fin à un contrat ou à un traité." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire savoir ».
  etymology: Du latin denuntiare, « notifier », de nuntiare, « annoncer ».
  etymons: [{ dictId: latin, headword: denuntiare, meaning: notifier }]
  synonyms: [signaler, accuser]
  family: [dénonciation, dénonciateur]
- headword: dénouement
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Fin d'une histoire, quand on sait enfin ce qui arrive aux héros.
    2: Manière dont se termine une histoire ou une affaire compliquée.
    3: Partie finale d'un récit ou d'une pièce, où l'intrigue se résout.
    4: Résolution des conflits d'une intrigue, traditionnellement heureuse dans la comédie et funeste dans la tragédie.
    5: Événement qui résout une intrigue ou une crise réelle. Il appartient encore à l'action, tandis que l'« épilogue » en rapporte les suites.
    6: En dramaturgie classique, résolution du nœud, que l'on veut nécessaire, complète et rapide, ce qui rend suspect le recours au deus ex machina.
    7: Résolution de l'intrigue, selon l'image de la Poétique d'Aristote, pour qui toute tragédie se noue jusqu'au renversement de fortune, puis se délie.
  childExample: Je lis vite le dernier chapitre pour connaître le dénouement de l'histoire.
  example: Au cinquième acte, un coup de théâtre précipite le dénouement.
  plainEtymology: Vient de « dénouer », comme si l'on défaisait les nœuds de l'histoire.
  etymology: Dérivé de dénouer, formé sur nouer, du latin nodare, de nodus, « nœud ».
  etymons: [{ dictId: latin, headword: nodus, meaning: nœud }]
  synonyms: [issue, conclusion, fin]
  family: [dénouer, nouer, nœud]
- headword: dense
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Très serré, comme une forêt où les arbres se touchent presque.
    2: Qui est épais, fait d'éléments nombreux et rapprochés.
    3: Qui renferme beaucoup d'éléments ou de matière dans peu d'espace.
    4: Compact au point d'être difficile à traverser, pour le corps, le regard ou l'esprit.
    5: Dont les parties sont serrées ; au figuré, riche en peu de mots. Dit d'un texte, c'est un éloge, quand « touffu » est un reproche.
    6: Dont les éléments sont partout serrés ; en topologie, se dit d'une partie qui rencontre tout ouvert non vide, comme les rationnels parmi les réels.
    7: Serré, compact. La physique ancienne l'opposait au « rare », et Anaximène tirait toutes choses de l'air selon qu'il se resserre ou se dilate.
  childExample: La forêt est si dense que le soleil ne passe pas entre les arbres.
  example: La foule était si dense qu'on ne pouvait plus faire un pas.
  otherSenses:
    - { minLevel: 3, text: "Qui est lourd par rapport à son volume." }
    - { minLevel: 4, text: "Qui contient beaucoup d'idées en peu de mots." }
  plainEtymology: Vient d'un mot latin qui veut dire « épais, serré ».
  etymology: Du latin densus, « épais, serré ».
  etymons: [{ dictId: latin, headword: densus, meaning: épais }]
  synonyms: [épais, compact, serré]
  family: [densité, densifier, condenser]
- headword: densité
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui dit si des choses sont très serrées, comme les gens dans un bus plein.
    2: Quantité de choses ou d'habitants contenue dans un espace donné.
    3: Caractère de ce qui est compact ; nombre d'éléments par unité de surface ou de volume.
    4: Degré de concentration, exprimé par une moyenne qui peut masquer de forts contrastes.
    5: Rapport d'une quantité à l'espace qu'elle occupe ; au figuré, richesse d'un propos. Contrairement à la « masse », elle ne dépend pas de la taille de l'échantillon.
    6: Quantité par unité d'étendue ; en probabilités, fonction dont l'intégrale sur un intervalle donne la probabilité qu'une variable y prenne sa valeur.
    7: Qualité sensible du compact, devenue grandeur par laquelle Newton définit la quantité de matière ; Durkheim la transpose à l'intensité des échanges dans une société.
  childExample: À Paris, les habitants vivent très serrés, la densité de population est forte.
  example: La densité de la Mongolie est d'environ deux habitants au kilomètre carré.
  otherSenses:
    - { minLevel: 4, text: "Rapport entre la masse d'un corps et celle du même volume d'eau, ou d'air pour un gaz." }
  plainEtymology: Vient d'un mot latin qui veut dire « épaisseur ».
  etymology: Du latin densitas, « épaisseur », de densus, « serré ».
  etymons: [{ dictId: latin, headword: densitas, meaning: épaisseur }]
  synonyms: [concentration, compacité, épaisseur]
  family: [dense, densifier, condenser]
- headword: déontologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Règles pour bien se conduire dans son métier, comme garder les secrets des malades pour un médecin.
    2: Ensemble des devoirs à respecter dans un métier.
    3: Ensemble des règles morales qui encadrent l'exercice d'une profession.
    4: Devoirs qu'une profession s'impose afin de mériter la confiance du public.
    5: Corps de devoirs professionnels. Elle est codifiée et sanctionnée, alors que l'« éthique » est une réflexion ouverte sur ce qu'il convient de faire.
    6: En droit disciplinaire, obligations d'un professionnel envers clients, confrères et public, dont la violation est jugée par un ordre indépendamment des poursuites pénales.
    7: Forgé par Bentham pour une science utilitariste de la morale, le terme s'est restreint en français aux devoirs professionnels, d'abord ceux des médecins.
  childExample: Le médecin garde les secrets de ses malades, comme l'exige la déontologie de son métier.
  example: Cet avocat a été radié du barreau pour manquement au code de déontologie.
  plainEtymology: Vient de mots grecs qui veulent dire « étude de ce qu'il faut faire ».
  etymology: De l'anglais deontology, formé sur le grec δέον, « ce qu'il faut », et λόγος, « discours ».
  etymons: [{ dictId: greek, headword: δέον, meaning: ce qu'il faut }, { dictId: greek, headword: λόγος, meaning: discours }]
  synonyms: [éthique professionnelle, morale professionnelle]
  family: [déontologique, déontologue]
- headword: dépérir
  partOfSpeech: verb
  minLevel: 4
  emoji: 🥀
  levels:
    1: Perdre ses forces peu à peu, comme une plante qu'on oublie d'arroser.
    2: Devenir de plus en plus faible.
    3: Perdre progressivement sa vigueur et sa santé.
    4: S'affaiblir lentement, faute de soins ou sous l'effet d'un chagrin.
    5: S'acheminer vers la mort ; au figuré, vers la ruine. Il se dit d'abord du vivant, tandis que « péricliter » se dit des entreprises.
    6: En sylviculture, perdre durablement sa vitalité sous l'effet combiné de sécheresses, de parasites et du sol, ce que signale un feuillage clairsemé.
    7: S'éteindre par degrés, là où « périr » dit le terme ; la tradition marxiste l'applique à l'État, censé disparaître de lui-même avec les classes.
  childExample: Sans eau ni lumière, ta plante va dépérir peu à peu.
  example: Depuis la mort de son maître, on voit ce chien maigrir et dépérir de jour en jour.
  plainEtymology: Vient d'un verbe latin qui veut dire « mourir, se perdre ».
  etymology: Du latin deperire, « se perdre », de perire, « périr ».
  etymons: [{ dictId: latin, headword: deperire, meaning: se perdre }]
  synonyms: [décliner, languir, faiblir]
  family: [dépérissement, périr, périssable]
- headword: dépit
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Mélange de chagrin et de colère, comme quand tu perds et jettes tes cartes.
    2: Tristesse mêlée de colère, quand on est déçu ou vexé.
    3: Irritation amère causée par une déception ou une blessure d'amour-propre.
    4: Amertume de se voir préférer un autre, qui pousse à agir contre son propre désir.
    5: Chagrin irrité de l'orgueil déçu. Vif et passager, il ne s'installe pas comme la « rancune », mais inspire des décisions soudaines.
    6: Amertume de qui se croit dédaigné ; dans la comédie, notamment chez Molière, il fournit une scène type où deux amants feignent de rompre avant de se réconcilier.
    7: Le mot signifiait « mépris », valeur figée dans « en dépit de » ; il a changé de camp pour nommer l'irritation de celui qui se sent méprisé.
  childExample: Vexé d'avoir perdu, Jules jette ses cartes de dépit.
  example: Éconduit par celle qu'il aimait, il en épousa une autre par dépit.
  otherSenses:
    - { minLevel: 3, text: "« En dépit de » signifie malgré." }
  plainEtymology: Vient d'un mot latin qui veut dire « regard jeté de haut ».
  etymology: Du latin despectus, « mépris », de despicere, « regarder de haut ».
  etymons: [{ dictId: latin, headword: despectus, meaning: mépris }]
  synonyms: [amertume, contrariété, vexation]
  childSynonyms: [déception]
  family: [dépiter, dépité]
- headword: déplorer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire « quel dommage ! », par exemple devant une plage couverte de déchets.
    2: Regretter beaucoup quelque chose.
    3: Exprimer sa tristesse ou son mécontentement devant un fait.
    4: Juger un fait très regrettable, avec une désapprobation qui reste mesurée.
    5: S'affliger d'un malheur ; par affaiblissement, le constater à regret. On peut « regretter » un bonheur passé, mais on ne déplore qu'un mal.
    6: Dans la langue diplomatique, exprimer une désapprobation plus ferme que le simple regret, sans aller jusqu'à la condamnation.
    7: D'abord pleurer sur un mort ou un malheur, sens que garde « déploration », le verbe a perdu ses larmes pour ne plus dire qu'un vif regret.
  childExample: Devant la plage salie, on ne peut que déplorer un tel gâchis.
  example: L'incendie a détruit l'usine, mais aucune victime n'est à déplorer.
  plainEtymology: Vient d'un verbe latin qui veut dire « pleurer ».
  etymology: Du latin deplorare, « se lamenter », de plorare, « pleurer ».
  etymons: [{ dictId: latin, headword: deplorare, meaning: se lamenter }]
  synonyms: [regretter, pleurer]
  family: [déplorable, déploration, éploré]
- headword: déréliction
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Impression d'être oublié de tous, comme un naufragé seul sur son île.
    2: État d'une personne qui se sent complètement abandonnée.
    3: Sentiment de solitude totale et de privation de tout secours.
    4: Abandon moral extrême, où l'on n'attend plus rien ni des hommes ni du ciel.
    5: État de l'être privé de tout appui. La « solitude » peut être choisie ; la déréliction est subie et suppose qu'une présence s'est retirée.
    6: En théologie mystique, épreuve de l'âme qui se sent abandonnée de Dieu, à l'image du Christ sur la croix.
    7: Abandon d'un bien en droit romain, puis de l'âme par Dieu, le terme a servi à traduire la Geworfenheit de Heidegger, condition de l'homme jeté au monde.
  childExample: Seul sur son île, oublié de tous, le naufragé vit dans la déréliction.
  example: Le silence de Dieu plonge le mystique dans une profonde déréliction.
  plainEtymology: Vient d'un mot latin qui veut dire « abandon complet ».
  etymology: Du latin derelictio, « abandon », de derelinquere, « délaisser tout à fait ».
  etymons: [{ dictId: latin, headword: derelictio, meaning: abandon }]
  synonyms: [abandon, délaissement, solitude]
  family: [relique, reliquat]
- headword: dérisoire
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Si petit que cela fait rire, comme un centime pour acheter un vélo.
    2: Si faible que cela en devient ridicule.
    3: Qui est insignifiant au point de ne pas mériter d'être pris au sérieux.
    4: Ridiculement insuffisant au regard de ce qu'il faudrait, d'où une impression d'amertume.
    5: Risible par son insuffisance. « Minime » constate une petitesse ; dérisoire la rapporte à un besoin ou à une prétention.
    6: En droit des contrats, qualifie une contrepartie si faible qu'elle équivaut à rien, ce qui rend nul un contrat à titre onéreux.
    7: D'abord « fait par moquerie », l'adjectif est passé de ce qui raille à ce qui mérite la raillerie, puis à la simple insignifiance.
  childExample: Un euro pour ce beau vélo, c'est un prix dérisoire !
  example: Face à l'incendie, son seau d'eau paraissait dérisoire.
  plainEtymology: Vient d'un verbe latin qui veut dire « se moquer ».
  etymology: Du bas latin derisorius, de deridere, « se moquer ».
  etymons: [{ dictId: latin, headword: derisorius, meaning: risible }, { dictId: latin, headword: deridere, meaning: se moquer }]
  synonyms: [insignifiant, infime, ridicule]
  family: [dérision, dérisoirement, rire]
- headword: dérober
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Prendre en cachette ce qui n'est pas à soi, comme un voleur de bijoux.
    2: Voler quelque chose sans se faire voir.
    3: S'emparer furtivement du bien d'autrui.
    4: Voler avec adresse et sans violence ; le mot est plus recherché que « voler ».
    5: Prendre en secret ; au figuré, surprendre un secret ou soustraire à la vue. Il implique la discrétion, comme « ravir » implique la force.
    6: Soustraire par ruse ; en mythologie comparée, c'est l'acte typique du héros civilisateur qui, tel Prométhée, prend le feu aux dieux.
    7: Voler furtivement. L'ancien verbe signifiait dépouiller quelqu'un et partage sa racine germanique avec « robe », qui désigna le butin avant le vêtement.
  childExample: Le voleur a réussi à dérober la couronne pendant que le roi dormait.
  example: Un pickpocket a profité de la cohue pour lui dérober sa montre.
  otherSenses:
    - { minLevel: 4, text: "À la forme pronominale, éviter une obligation ou une question." }
    - { minLevel: 4, text: "À la forme pronominale, céder sous le poids, en parlant du sol ou des jambes." }
    - { register: formal, minLevel: 4, text: "Cacher aux regards." }
  plainEtymology: Vient du vieux verbe « rober », qui voulait dire « piller ».
  etymology: De l'ancien français rober, « piller », d'origine germanique comme l'allemand rauben.
  synonyms: [voler, subtiliser]
  family: [dérobade, dérobé]
- headword: déroger
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Ne pas suivre une règle pour une fois, comme se coucher tard un soir de fête.
    2: Faire une exception à une règle ou à une habitude.
    3: S'écarter, dans un cas particulier, de ce que prévoit une loi ou un usage.
    4: Faire exception à une règle sans la remettre en cause, souvent avec une autorisation.
    5: S'écarter d'une norme qui demeure en vigueur. L'écart peut être licite, alors qu'« enfreindre » désigne toujours une violation.
    6: En droit, écarter une règle pour un cas déterminé ; les contrats le peuvent pour les lois supplétives, non pour celles qui intéressent l'ordre public.
    7: À Rome, retrancher une partie d'une loi sans l'abroger, d'où faire exception ; sous l'Ancien Régime, perdre les privilèges de noblesse en exerçant un métier jugé vil.
  childExample: Pour mon anniversaire, maman veut bien déroger à la règle et me laisser veiller.
  example: Une autorisation spéciale permet de déroger au repos dominical.
  otherSenses:
    - { register: formal, minLevel: 6, text: "Agir d'une manière indigne de son rang." }
  plainEtymology: Vient d'un verbe latin qui veut dire « enlever une partie d'une loi ».
  etymology: Du latin derogare, « retrancher d'une loi », de rogare, « demander, proposer une loi ».
  etymons: [{ dictId: latin, headword: derogare, meaning: retrancher d'une loi }]
  synonyms: [faire exception, contrevenir]
  family: [dérogation, dérogatoire, dérogeance]
- headword: désarroi
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce que ressent un enfant perdu dans un magasin, qui ne sait plus quoi faire.
    2: Grand trouble d'une personne qui ne sait plus comment agir.
    3: État de confusion et d'angoisse qui empêche de prendre une décision.
    4: Trouble profond de celui qu'un événement a privé de ses repères.
    5: Désorientation morale. La « détresse » appelle un secours et le « désespoir » y renonce ; le désarroi ne sait de quel côté se tourner.
    6: Trouble né de la perte des repères ; en sociologie, on y voit la face vécue de l'anomie, quand les normes cessent de guider les conduites.
    7: Contraire de l'ancien « arroi », bon ordre d'un équipage, le mot a désigné la désorganisation d'une troupe avant de passer au désordre de l'âme.
  childExample: Perdu dans la gare, en plein désarroi, le petit garçon ne sait plus où aller.
  example: La fermeture brutale de l'usine a plongé dans le désarroi des salariés privés de repères.
  plainEtymology: Vient d'un vieux verbe français qui voulait dire « mettre en désordre ».
  etymology: Tiré de l'ancien français desarroyer, « mettre en désordre », contraire d'arroyer, « arranger ».
  synonyms: [trouble, égarement, détresse]
  family: [arroi]
- headword: désespoir
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Immense chagrin, quand on croit que plus rien ne pourra s'arranger.
    2: Très grande tristesse de celui qui n'attend plus rien de bon.
    3: Détresse profonde causée par la perte de toute espérance.
    4: Douleur de se croire sans issue, qui peut abattre ou donner une ultime énergie.
    5: Perte de tout espoir ; par hyperbole, vive contrariété. Le « découragement » atteint la volonté d'agir ; le désespoir ferme l'avenir entier.
    6: En théologie morale, renoncement à attendre de Dieu le pardon et le salut, péché contre l'espérance, symétrique de la présomption.
    7: Perte de l'espérance, que Kierkegaard change en maladie du moi, celle de ne pas vouloir être soi ou de vouloir l'être par ses seules forces.
  childExample: Sûre de ne jamais revoir son chat, Lina pleure de désespoir.
  example: Se sachant perdus, les assiégés luttaient avec l'énergie du désespoir.
  plainEtymology: Vient du mot « espoir », avec « dés- » qui marque le contraire.
  etymology: Formé de dés- et d'espoir, tiré d'espérer, du latin sperare.
  etymons: [{ dictId: latin, headword: sperare, meaning: espérer }]
  synonyms: [désespérance, détresse, désolation]
  childSynonyms: [chagrin]
  family: [désespérer, désespéré, espoir]
- headword: désillusion
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Tristesse de découvrir qu'une chose est moins belle que dans ses rêves.
    2: Déception de voir que ce qu'on croyait était trop beau pour être vrai.
    3: Perte d'une croyance flatteuse au contact de la réalité.
    4: Découverte amère de son erreur, qui rend à la fois plus triste et plus lucide.
    5: Perte d'une illusion. Après une « déception », on peut espérer de nouveau ; la désillusion atteint la croyance qui nourrissait l'espoir.
    6: En théorie du roman, ruine des idéaux du héros devant le monde ; Lukács en fait un type romanesque, dont L'Éducation sentimentale est le modèle.
    7: Fin d'une croyance trompeuse. Répandu au XIXe siècle, le mot dit une perte, là où le desengaño du baroque espagnol désignait un accès à la sagesse.
  childExample: Je croyais ce château magique, mais il est en carton, quelle désillusion !
  example: Il avait idéalisé la vie d'artiste, et la désillusion fut brutale.
  plainEtymology: Vient du mot « illusion », avec « dés- » qui indique qu'on la perd.
  etymology: Formé de dés- et d'illusion, du latin illusio, « moquerie, tromperie ».
  etymons: [{ dictId: latin, headword: illusio, meaning: tromperie }]
  synonyms: [désenchantement, déception, déconvenue]
  family: [illusion, désillusionner, illusoire]
- headword: désinvolte
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui ne s'en fait pas du tout, comme un élève en retard qui entre en sifflotant.
    2: Qui prend les choses trop à la légère, sans se gêner.
    3: Qui montre une liberté d'allure excessive, proche de l'insolence.
    4: D'une légèreté dégagée, qui passe selon les cas pour de l'élégance ou pour un manque d'égards.
    5: Dégagé dans ses manières, puis trop libre. L'« insolent » cherche à offenser ; le désinvolte ne se soucie même pas de l'effet produit.
    6: En histoire des manières, qualifie l'aisance qui dissimule tout effort, proche de la sprezzatura que Castiglione recommande à l'homme de cour.
    7: Proprement « désenveloppé », l'adjectif louait la liberté des mouvements ; en passant du corps à la conduite, il en est venu à blâmer le sans-gêne.
  childExample: En retard, les mains dans les poches, Max entre en sifflotant d'un air désinvolte.
  example: Il accueillit ces graves reproches d'un haussement d'épaules désinvolte.
  plainEtymology: Vient d'un mot espagnol qui veut dire « sorti de son enveloppe », donc libre de bouger.
  etymology: De l'italien disinvolto, pris à l'espagnol desenvuelto, « dégagé », qui remonte au latin volvere, « rouler ».
  etymons: [{ dictId: latin, headword: volvere, meaning: rouler }]
  synonyms: [cavalier, dégagé, léger]
  childSynonyms: [sans-gêne]
  family: [désinvolture]
- headword: despote
  partOfSpeech: noun
  gender: both
  minLevel: 5
  levels:
    1: Chef qui décide de tout, tout seul, et punit ceux qui ne sont pas d'accord.
    2: Dirigeant qui a tous les pouvoirs et en abuse.
    3: Souverain qui exerce une autorité absolue et arbitraire.
    4: Maître dont le bon plaisir tient lieu de loi, dans un État ou, par image, dans une famille.
    5: Celui qui gouverne sans frein. Selon Rousseau, le « tyran » usurpe l'autorité royale, tandis que le despote se place au-dessus des lois mêmes.
    6: Monarque au pouvoir illimité ; les historiens le disent « éclairé » lorsque, tel Frédéric II ou Joseph II, il réforme au nom de la raison.
    7: Maître de la maison et des esclaves en grec, puis titre princier à Byzance, le mot désigne le souverain qui traite ses sujets comme sa propriété.
  childExample: Ce roi est un despote, il jette en prison tous ceux qui le contredisent.
  example: Frédéric II de Prusse passe pour le modèle du despote éclairé.
  plainEtymology: Vient d'un mot grec qui veut dire « maître de la maison ».
  etymology: Du grec δεσπότης, « maître de maison, maître absolu ».
  etymons: [{ dictId: greek, headword: δεσπότης, meaning: maître }]
  synonyms: [tyran, autocrate, dictateur]
  family: [despotisme, despotique]
- headword: despotisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Façon de diriger d'un roi qui fait tout ce qu'il veut, sans écouter personne.
    2: Pouvoir d'un chef unique qu'aucune loi ne limite.
    3: Forme de gouvernement où un seul homme exerce un pouvoir absolu et arbitraire.
    4: Domination sans contrepoids, qui réduit les citoyens à l'obéissance par la peur.
    5: Pouvoir arbitraire d'un seul ; par extension, autorité oppressive. L'« absolutisme » reconnaissait encore des lois fondamentales, dont il s'affranchit.
    6: Chez Montesquieu, gouvernement où un seul, sans loi ni règle, entraîne tout par sa volonté, et dont le principe est la crainte.
    7: Pouvoir sans loi, que l'Europe a longtemps projeté sur l'Orient ; Tocqueville en imagine une forme douce et tutélaire, propre aux sociétés démocratiques.
  childExample: Le peuple se révolte contre le despotisme d'un roi qui décide de tout.
  example: Pour Montesquieu, la séparation des pouvoirs est le rempart contre le despotisme.
  plainEtymology: Vient de « despote », d'un mot grec qui veut dire « maître ».
  etymology: Dérivé de despote, du grec δεσπότης, « maître ».
  etymons: [{ dictId: greek, headword: δεσπότης, meaning: maître }]
  synonyms: [tyrannie, autocratie, dictature]
  family: [despote, despotique]
- headword: désuet
  partOfSpeech: adjective
  minLevel: 5
  forms: [désuète]
  levels:
    1: Qui ne se fait presque plus, comme écrire avec une plume d'oie.
    2: Qui n'est plus à la mode et ne s'utilise plus guère.
    3: Qui est sorti de l'usage et rappelle une époque passée.
    4: Passé de mode, mais souvent avec un charme qui attendrit.
    5: Tombé hors d'usage. Il se dit des mots et des manières avec indulgence, alors qu'« obsolète » condamne une technique dépassée.
    6: En lexicologie, qualifie un mot encore compris mais que l'on n'emploie plus spontanément, ce que les dictionnaires signalent par la marque « vieilli ».
    7: Sorti de l'usage, littéralement « déshabitué » ; bien plus récent en français que « désuétude », l'adjectif a pris une couleur nostalgique étrangère à ce nom juridique.
  childExample: Plus personne ne dit « saperlipopette », c'est un mot désuet.
  example: Avec ses napperons et son phonographe, ce salon a un charme désuet.
  plainEtymology: Vient d'un mot latin qui veut dire « dont on a perdu l'habitude ».
  etymology: Du latin desuetus, « dont on a perdu l'habitude », participe de desuescere.
  etymons: [{ dictId: latin, headword: desuetus, meaning: déshabitué }]
  synonyms: [démodé, suranné, vieillot]
  family: [désuétude]
- headword: désuétude
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce qui arrive à une habitude que tout le monde oublie, comme faire la révérence.
    2: État d'une chose que l'on a cessé d'utiliser.
    3: Abandon progressif d'un usage, d'un mot ou d'une règle.
    4: Oubli où tombe une pratique sans que personne ait décidé d'y mettre fin.
    5: Disparition par défaut d'usage. Elle résulte d'un lent délaissement, tandis que l'« abrogation » est un acte et l'« obsolescence » l'effet d'un progrès.
    6: En droit, non-application prolongée d'une règle ; en France, elle ne suffit pas, en principe, à priver une loi de sa force obligatoire.
    7: Extinction par le non-usage, envers exact de la coutume ; le juriste romain Julien admettait que le consentement tacite de tous pût ainsi abroger les lois.
  childExample: Plus personne ne fait la révérence, cette coutume est tombée en désuétude.
  example: Jamais abrogée, cette loi est simplement tombée en désuétude.
  plainEtymology: Vient d'un mot latin qui veut dire « perte d'une habitude ».
  etymology: Du latin desuetudo, « perte d'une habitude ».
  etymons: [{ dictId: latin, headword: desuetudo, meaning: perte d'une habitude }]
  synonyms: [abandon, obsolescence]
  childSynonyms: [oubli]
  family: [désuet]
- headword: déterminisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: Idée que tout arrive à cause de ce qui précède, comme des dominos qui tombent.
    2: Idée que les mêmes causes produisent toujours les mêmes effets.
    3: Principe selon lequel tout événement résulte nécessairement de causes antérieures.
    4: Thèse d'un enchaînement nécessaire des causes, qui fonde la prévision scientifique et met en question le libre arbitre.
    5: Nécessité des effets, une fois les causes posées. Pour le « fatalisme », l'issue arrive quoi qu'on fasse ; ici, changer les conditions change le résultat.
    6: En physique, propriété d'un système dont l'état présent fixe toute l'évolution ; le chaos montre qu'elle ne garantit pas la prévisibilité.
    7: Doctrine de la nécessité causale, venue de la philosophie allemande ; Laplace en donne l'image sans le mot, et Claude Bernard en fait le principe de l'expérimentation.
  childExample: Croire que tout s'enchaîne comme des dominos, c'est croire au déterminisme.
  example: Si chaque acte a des causes nécessaires, comment concilier déterminisme et libre arbitre ?
  plainEtymology: Vient d'un verbe latin qui veut dire « fixer des limites ».
  etymology: De l'allemand Determinismus, formé sur le latin determinare, « borner, fixer ».
  etymons: [{ dictId: latin, headword: determinare, meaning: fixer }]
  synonyms: [nécessitarisme]
  family: [déterminer, déterministe, indéterminisme]
- headword: détresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🆘
  levels:
    1: Grande peur et grand chagrin de quelqu'un qui a vite besoin d'aide.
    2: État d'une personne très malheureuse, qui ne peut pas s'en sortir seule.
    3: Sentiment d'angoisse et d'impuissance dans une situation très difficile.
    4: Souffrance aiguë de celui qui se sent sans ressources et dont l'état appelle le secours.
    5: Angoisse de l'être sans recours ; par extension, dénuement ou péril. Le mot ajoute à « malheur » l'urgence d'une aide.
    6: État critique appelant un secours ; en médecine, défaillance aiguë d'une fonction vitale, et en psychologie, souffrance qui dépasse les capacités d'adaptation.
    7: Angoisse nommée, comme « détroit », d'après l'étroitesse qui serre ; le mot traduit l'Hilflosigkeit de Freud, impuissance du nourrisson entièrement dépendant d'autrui.
  childExample: Tombé du nid, l'oisillon pousse des cris de détresse.
  example: Cette ligne d'écoute répond jour et nuit aux personnes en détresse.
  otherSenses:
    - { minLevel: 3, text: "Situation d'un navire ou d'un avion en grand danger." }
  plainEtymology: Vient d'un mot latin qui veut dire « serré », comme le cœur quand on a peur.
  etymology: D'un dérivé populaire du latin districtus, pris au sens de « serré ».
  etymons: [{ dictId: latin, headword: districtus, meaning: serré }]
  synonyms: [désarroi, angoisse, affliction]
  childSynonyms: [malheur]
  family: [détroit, stress]
- headword: détroit
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Passage où la mer se glisse entre deux terres très proches.
    2: Bras de mer resserré qui relie deux mers.
    3: Passage maritime naturel entre deux terres, faisant communiquer deux étendues d'eau.
    4: Couloir marin où se concentre la navigation, ce qui lui donne une valeur stratégique.
    5: Resserrement de la mer entre deux côtes. Naturel, à la différence d'un canal creusé, il est l'inverse de l'« isthme », qui sépare deux mers.
    6: En droit de la mer, passage resserré où, s'il sert à la navigation internationale, navires et aéronefs jouissent en principe d'un droit de transit.
    7: Ancien adjectif signifiant « resserré », doublet de « district », le mot a désigné les défilés de montagne avant de se réserver aux passages marins.
  childExample: Le bateau traverse le détroit qui sépare l'Espagne du Maroc.
  example: Le détroit de Béring sépare la Sibérie de l'Alaska.
  plainEtymology: Vient d'un vieux mot français qui voulait dire « passage serré ».
  etymology: De l'ancien français destreit, « défilé », du latin districtus, pris au sens de « serré ».
  etymons: [{ dictId: latin, headword: districtus, meaning: serré }]
  synonyms: [bras de mer, pertuis]
  family: [district, détresse]
- headword: dévaster
  partOfSpeech: verb
  minLevel: 3
  emoji: 🌪️
  levels:
    1: Tout casser sur son passage, comme une tempête qui arrache arbres et toits.
    2: Causer d'énormes dégâts dans un lieu.
    3: Ruiner une région en détruisant ses cultures et ses constructions.
    4: Ravager si complètement qu'il ne reste qu'un spectacle de désolation.
    5: Ruiner une étendue entière ; au figuré, anéantir moralement. On « détruit » un objet, mais on dévaste un espace, qui subsiste vidé de tout.
    6: En histoire militaire, ravager méthodiquement un territoire pour priver l'ennemi de ressources, comme les armées de Louis XIV dans le Palatinat.
    7: Ravager, proprement rendre désert, selon le premier sens du latin vastus ; le verbe simple de cette famille a donné « gâter », aujourd'hui très affaibli.
  childExample: L'ouragan risque de dévaster toute l'île et de ne laisser que des ruines.
  example: Un nuage de criquets peut dévaster une région agricole en quelques heures.
  otherSenses:
    - { minLevel: 4, text: "Accabler quelqu'un d'un immense chagrin." }
  plainEtymology: Vient d'un verbe latin qui veut dire « rendre désert ».
  etymology: Du latin devastare, « ravager », de vastus, « vide, désert ».
  etymons: [{ dictId: latin, headword: devastare, meaning: ravager }]
  synonyms: [ravager, saccager, détruire]
  family: [dévastation, dévastateur, vaste]
- headword: dévoiler
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Montrer ou dire ce qui était caché, comme un secret.
    2: Faire connaître une chose que l'on gardait secrète.
    3: Révéler ce qui était tenu caché ou restait inconnu.
    4: Mettre au jour, souvent au moment choisi, ce qui excitait la curiosité.
    5: Ôter un voile ; au figuré, révéler. « Divulguer » insiste sur la diffusion d'un secret, alors qu'on peut le dévoiler à un seul confident.
    6: Rendre visible ce qui était masqué ; pour Sartre, c'est l'action propre de l'écrivain engagé, qui montre le monde afin que nul ne puisse l'ignorer.
    7: Révéler, selon l'antique image d'une vérité déjà là sous ce qui la couvre ; Heidegger lit en ce sens le nom grec de la vérité, ἀλήθεια.
  childExample: Le magicien refuse de dévoiler le secret de son tour.
  example: Parlez-moi du film sans m'en dévoiler la fin.
  otherSenses:
    - { minLevel: 3, text: "Retirer le tissu qui couvre une statue, une plaque ou un visage." }
  plainEtymology: Vient du mot « voile » ; c'est enlever le voile qui cache.
  etymology: Formé de dé- et de voiler, de voile, du latin velum, « rideau, voile ».
  etymons: [{ dictId: latin, headword: velum, meaning: voile }]
  synonyms: [révéler, divulguer, découvrir]
  childSynonyms: [montrer]
  family: [voile, voiler, dévoilement]
- headword: dévorer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Manger très vite et à grandes bouchées, comme un loup affamé.
    2: Manger en déchirant avec les dents, ou avec un très grand appétit.
    3: Manger une proie en la déchiquetant ; absorber un repas avec avidité.
    4: Manger avec une avidité presque animale, sans rien laisser.
    5: Manger avidement ; au figuré, consumer, en parlant du feu ou d'une passion. Il évoque les dents, là où « engloutir » évoque le gosier.
    6: Manger tout entier ; dans l'étude des contes, c'est la menace qui définit l'ogre et le loup, où la psychanalyse lit une angoisse orale.
    7: Manger avidement, d'où anéantir ; l'image s'est appliquée au temps, assimilé à Saturne qui mange ses propres enfants.
  childExample: Le loup affamé veut dévorer les trois petits cochons.
  example: Les lionnes se mirent à dévorer leur proie à belles dents.
  otherSenses:
    - { minLevel: 2, text: "Lire un livre très vite, avec passion." }
    - { minLevel: 4, text: "Détruire ou tourmenter, en parlant du feu ou d'un sentiment." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avaler ».
  etymology: Du latin devorare, « engloutir », de vorare, « avaler ».
  etymons: [{ dictId: latin, headword: devorare, meaning: engloutir }]
  synonyms: [engloutir, avaler]
  family: [dévorant, dévoreur, vorace]
- headword: dévoyer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Entraîner quelqu'un à mal agir, comme les mauvais amis de Pinocchio.
    2: Détourner une personne du bien, ou une chose de son vrai but.
    3: Écarter quelqu'un de la morale, ou une institution de sa mission.
    4: Faire servir à de mauvaises fins ce qui était bon à l'origine.
    5: Détourner du droit chemin une personne ou une idée. « Corrompre » altère la nature même ; dévoyer fausse la direction.
    6: Détourner de sa finalité ; les juristes le disent d'une procédure employée dans un but étranger à celui pour lequel elle fut instituée.
    7: Mettre hors de la voie. Le sens concret survit dans le bâtiment, pour un conduit dévié ; le sens moral prolonge l'image biblique du droit chemin.
  childExample: Le Renard et le Chat veulent dévoyer Pinocchio en l'écartant du droit chemin.
  example: Utiliser cette loi protectrice pour faire taire la presse, c'est en dévoyer l'esprit.
  plainEtymology: Vient du mot « voie » ; c'est faire sortir du bon chemin.
  etymology: Formé de dé- et de voie, du latin via, « chemin ».
  etymons: [{ dictId: latin, headword: via, meaning: chemin }]
  synonyms: [pervertir, détourner, égarer]
  family: [dévoiement, dévoyé, voie]
- headword: diachronique
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui montre comment une chose change avec le temps, comme tes photos depuis ta naissance.
    2: Qui suit les changements d'une chose au fil des époques.
    3: Qui concerne l'évolution d'un phénomène, surtout d'une langue, dans le temps.
    4: Qui explique un état par ceux qui l'ont précédé, au lieu de le décrire isolément.
    5: Relatif à la succession des états d'un système. Il s'oppose à « synchronique » et désigne un point de vue, plutôt qu'un passé, comme le fait « historique ».
    6: En linguistique, qualifie l'étude des changements d'une langue au cours du temps, tels que l'évolution des sons, l'analogie ou la grammaticalisation.
    7: Relatif à l'évolution dans le temps. Saussure impose le terme et l'illustre par les échecs, où l'histoire des coups est inutile pour décrire la position présente.
  childExample: Suivre un mot du latin jusqu'à aujourd'hui, c'est faire une étude diachronique.
  example: À la description synchronique de la langue, elle préfère une approche diachronique.
  plainEtymology: Vient de deux mots grecs qui veulent dire « à travers le temps ».
  etymology: Dérivé de diachronie, formé sur le grec διά, « à travers », et χρόνος, « temps ».
  etymons: [{ dictId: greek, headword: χρόνος, meaning: temps }, { dictId: greek, headword: διά, meaning: à travers }]
  synonyms: [historique, évolutif]
  family: [diachronie, synchronique, chronique]
