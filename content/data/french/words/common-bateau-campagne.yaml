- headword: bateau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⛵
  forms: [bateaux]
  levels:
    1: Ce qui flotte et sert à voyager sur l'eau, comme une barque ou un voilier.
    2: Véhicule qui se déplace sur l'eau, à rames, à voile ou à moteur.
    3: Construction flottante destinée à la navigation.
    4: Tout ouvrage fait pour naviguer, image familière du voyage et du sort partagé par ceux qu'il porte.
    5: Nom générique des constructions qui naviguent. « Navire » se réserve aux grandes unités de mer, « embarcation » aux plus petites, « vaisseau » à l'histoire et à la poésie.
    6: Engin flottant de transport. En droit français, le terme vise la navigation intérieure, sur fleuves et canaux, par opposition au navire, qui affronte les périls de la mer.
    7: Diminutif d'un mot venu d'outre-Manche, il a longtemps désigné de modestes embarcations, surtout fluviales, comme le rappelle « batelier », avant de prendre la place générique laissée par « nef ».
  childExample: Le bateau du pêcheur rentre au port.
  example: Faute de pont, l'île n'est accessible qu'en bateau.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "« Mener en bateau », tromper par une histoire inventée." }
    - { partOfSpeech: adjective, minLevel: 4, register: familiar, text: "Banal, rebattu, en parlant d'un sujet." }
  plainEtymology: Vient d'un très vieux mot anglais, qui a aussi donné « boat ».
  etymology: De l'ancien français batel, formé sur le vieil anglais bat, « embarcation ».
  synonyms: [navire, embarcation, vaisseau]
  family: [batelier, batellerie, bateau-mouche]
- headword: bâtiment
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏢
  levels:
    1: Une grande construction avec des murs et un toit, comme ton école.
    2: Construction qui sert à abriter des personnes, des animaux ou des choses.
    3: Construction couverte et durable, destinée au logement ou à une activité.
    4: Ouvrage construit, considéré dans sa masse et sa fonction plutôt que pour sa beauté.
    5: Toute construction servant d'abri et, par métonymie, l'industrie qui la produit. Terme neutre, sans la dignité de l'« édifice » ni la lourdeur de la « bâtisse ».
    6: Construction close et couverte. En génie civil, il se distingue des ouvrages d'art et se décompose en gros œuvre, qui assure la stabilité, et en second œuvre.
    7: D'abord nom d'action, le fait de bâtir, le mot est passé à la chose bâtie, sur terre comme sur mer ; le nom du secteur professionnel rejoint la valeur première.
  childExample: La cantine est dans le grand bâtiment en briques, au fond de la cour.
  example: Ce bâtiment de six étages abrite les services de la préfecture.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des métiers de la construction." }
    - { minLevel: 3, text: "Navire de grande taille." }
  plainEtymology: Vient du verbe « bâtir », construire.
  etymology: Dérivé de bâtir, verbe d'origine francique qui signifiait « assembler, tresser ».
  synonyms: [construction, édifice, immeuble]
  family: [bâtir, bâtisse, bâtisseur]
- headword: battre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner des coups à quelqu'un et lui faire mal.
    2: Frapper plusieurs fois une personne, un animal ou une chose.
    3: Donner des coups répétés à un être ou sur un objet.
    4: Frapper à maintes reprises, pour faire violence à un être ou pour travailler une matière.
    5: Frapper de façon répétée et, par extension, vaincre. La répétition le sépare de « frapper », qui peut se dire d'un coup unique, et explique les emplois rythmiques.
    6: Soumettre à des chocs répétés. En agriculture, c'est séparer le grain de l'épi, opération menée au fléau sur l'aire avant d'être confiée aux machines.
    7: Verbe familier du latin, il a fait de la percussion le geste de nombreux métiers, du fer à la monnaie, et fourni les noms du conflit, de « combat » à « débat ».
  childExample: Il est interdit de battre un animal à coups de bâton.
  example: Il faut battre le fer pendant qu'il est chaud.
  otherSenses:
    - { minLevel: 1, text: "Gagner contre un adversaire." }
    - { minLevel: 1, text: "« Se battre », échanger des coups, lutter." }
    - { minLevel: 1, text: "Faire des mouvements réguliers, comme le cœur ou les ailes." }
    - { minLevel: 1, text: "Mélanger vivement des œufs ou des cartes." }
  plainEtymology: Vient d'un mot latin qui veut dire « frapper ».
  etymology: Du latin battuere, « frapper », peut-être d'origine gauloise.
  etymons: [{ dictId: latin, headword: battuere, meaning: frapper }]
  synonyms: [frapper, taper, rosser]
  family: [battement, batteur, combattre, abattre]
- headword: beau
  partOfSpeech: adjective
  minLevel: 1
  forms: [bel, belle, beaux]
  levels:
    1: Qui fait plaisir à regarder ou à écouter, comme un arc-en-ciel.
    2: Qui plaît aux yeux ou aux oreilles et que l'on admire.
    3: Qui suscite un plaisir mêlé d'admiration par sa forme, ses couleurs ou ses sons.
    4: Qui éveille une émotion esthétique, en donnant le sentiment d'une perfection ou d'une harmonie.
    5: Qui plaît en forçant l'admiration ; au figuré, noble ou, par ironie, trompeur. A plus de grandeur que « joli », sans l'effroi qui accompagne le « sublime ».
    6: Qui fait l'objet d'une satisfaction esthétique. Selon Kant, est tel ce qui plaît universellement sans concept, à la différence de l'agréable, qui ne vaut que pour chacun.
    7: Le diminutif latin signifiant joli a évincé pulcher pour dire ce qu'on admire. Terme d'adresse affectueux au Moyen Âge, il a fourni les noms de la parenté par alliance.
  childExample: Le vilain petit canard est devenu un beau cygne.
  example: Ce qu'une époque trouve laid, la suivante le trouve beau.
  otherSenses:
    - { minLevel: 1, text: "Se dit du temps quand le soleil brille." }
    - { minLevel: 2, text: "Réussi, généreux ou important, en parlant d'un travail, d'un geste, d'une somme." }
    - { minLevel: 3, text: "« Avoir beau », faire quelque chose sans résultat." }
  plainEtymology: Vient d'un mot latin qui veut dire « joli ».
  etymology: Du latin bellus, « joli, gracieux », ancien diminutif de bonus.
  etymons: [{ dictId: latin, headword: bellus, meaning: joli }]
  synonyms: [joli, magnifique, splendide]
  family: [beauté, embellir, embellie]
- headword: beauté
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui te fait dire « oh, que c'est beau ! » devant un coucher de soleil.
    2: Qualité d'une personne ou d'une chose que l'on admire en la voyant.
    3: Caractère de ce qui procure un plaisir esthétique.
    4: Qualité qui suscite l'admiration par l'harmonie des formes, et dont les critères varient avec les époques.
    5: Perfection sensible d'un être ou d'une œuvre ; au figuré, noblesse d'un acte. Elle s'impose au regard, quand le « charme » s'insinue et que la « grâce » tient au mouvement.
    6: Propriété de ce qui plaît à la contemplation. L'esthétique la situe tantôt dans les proportions de l'objet, selon la tradition pythagoricienne, tantôt dans l'esprit du spectateur, selon Hume.
    7: Qualité du beau, solidaire du vrai et du bien dans le platonisme, elle s'en détache chez les modernes ; Baudelaire y fait entrer le bizarre et le transitoire.
  childExample: La reine était jalouse de la beauté de Blanche-Neige.
  example: La laideur des faubourgs fait ressortir la beauté de la vieille ville.
  otherSenses:
    - { minLevel: 3, text: "Personne très belle." }
    - { minLevel: 3, text: "« En beauté », de façon brillante." }
  plainEtymology: Vient du mot latin qui a donné « beau ».
  etymology: De l'ancien français belté, dérivé populaire du latin bellus, « joli ».
  etymons: [{ dictId: latin, headword: bellus, meaning: joli }]
  synonyms: [splendeur, éclat, grâce]
  family: [beau, embellir, embellissement]
- headword: bébé
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👶
  levels:
    1: Un tout petit enfant qui ne sait pas encore marcher ni parler.
    2: Enfant qui vient de naître ou qui est encore très jeune.
    3: Enfant en bas âge, de la naissance à deux ans environ.
    4: Tout jeune enfant, nommé avec tendresse ; dit d'un plus grand, le mot raille son immaturité.
    5: Enfant du premier âge et, au figuré, projet que l'on couve. Terme affectif et courant, face à « nouveau-né » et « nourrisson », que la médecine définit par l'âge.
    6: Enfant d'avant le langage. La psychologie du développement lui reconnaît des compétences précoces, mesurées par la succion ou la durée du regard, comme la discrimination des sons de parole.
    7: Ce nom du petit enfant, redoublement imitant le babil, ne se répand qu'au XIXe siècle, soutenu par l'anglais baby et par l'attention nouvelle de la famille bourgeoise au premier âge.
  childExample: Le bébé boit son biberon dans son berceau.
  example: Enceinte de six mois, elle attend son bébé pour le printemps.
  otherSenses:
    - { minLevel: 1, text: "Très jeune animal." }
  plainEtymology: Imite les premiers sons que font les tout-petits.
  etymology: Formation expressive, voisine de babiller, répandue sous l'influence de l'anglais baby.
  synonyms: [nourrisson, nouveau-né, poupon]
  family: [porte-bébé, pèse-bébé]
- headword: besoin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Quand il te faut vraiment quelque chose, comme de l'eau quand tu as soif.
    2: Ce qui est nécessaire à quelqu'un et lui manque s'il ne l'a pas.
    3: Exigence née de la nature ou de la vie en société, qui demande à être satisfaite.
    4: Sentiment d'un manque portant sur ce qu'on tient, à tort ou à raison, pour indispensable.
    5: Manque du nécessaire et, absolument, pauvreté. Il s'apaise une fois satisfait, alors que le « désir » renaît ; il est éprouvé, alors que la « nécessité » se constate.
    6: État de manque qui pousse à agir. En psychologie de la motivation, Maslow en a proposé une hiérarchie, discutée, des exigences physiologiques à l'accomplissement de soi.
    7: Le mot disait la nécessité pressante, la détresse où se reconnaissent les amis ; son féminin « besogne », d'abord presque synonyme, s'est spécialisé dans le travail qu'elle impose.
  childExample: Les plantes ont besoin d'eau pour pousser.
  example: Dormir n'est pas un luxe, mais un besoin vital.
  otherSenses:
    - { minLevel: 3, text: "« Être dans le besoin », être très pauvre." }
  plainEtymology: Vient de la langue des Francs, d'un mot proche de « soin ».
  etymology: D'un mot francique signifiant « grand souci », apparenté à soin.
  synonyms: [nécessité, exigence, manque]
  family: [besogne, besogneux]
- headword: bête
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui ne réfléchit pas, comme quelqu'un qui scie la branche où il est assis.
    2: Qui manque d'intelligence ou de réflexion.
    3: Qui manque de jugement, ou qui montre ce défaut.
    4: Dépourvu de finesse d'esprit, par nature ou par étourderie ; le reproche va de l'affection au mépris.
    5: Sans intelligence ; dit d'un événement, absurde et évitable. Plus courant que « sot », moins fort que « stupide », il diffère d'« ignorant », qui ne vise que le savoir.
    6: Qui ne pense pas. La critique flaubertienne applique le mot moins au défaut d'intelligence qu'à l'assurance de celui qui répète les idées reçues et veut toujours conclure.
    7: Le nom de l'animal est devenu l'adjectif de la sottise, l'homme se définissant par la raison ; il ne qualifie pourtant qu'une défaillance proprement humaine.
  childExample: Que je suis bête, je cherche mes lunettes et je les ai sur le nez !
  example: Il n'est pas méchant, mais il est bête comme ses pieds.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 1, text: "Un animal, petit ou gros." }
    - { minLevel: 2, text: "Regrettable et facile à éviter." }
    - { minLevel: 2, register: familiar, text: "« Tout bête », très simple." }
  plainEtymology: Vient d'un mot latin qui veut dire « animal ».
  etymology: De l'ancien français beste, du latin bestia, « animal ».
  etymons: [{ dictId: latin, headword: bestia, meaning: animal }]
  synonyms: [sot, stupide, idiot]
  family: [bêtise, bêtement, embêter, bestiole]
- headword: bière
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🍺
  levels:
    1: Une boisson dorée qui mousse, avec de l'alcool, réservée aux adultes.
    2: Boisson alcoolisée faite avec de l'orge et du houblon.
    3: Boisson obtenue par fermentation de céréales germées et aromatisée au houblon.
    4: Boisson de malt amère et pétillante, associée à la convivialité populaire et aux pays du Nord.
    5: Boisson de grain fermenté et, par métonymie, le verre qu'on en sert. Le houblon la distingue de l'ancienne « cervoise », l'absence de distillation du whisky.
    6: Produit de la fermentation d'un moût de malt houblonné. La brasserie oppose la fermentation haute, plus chaude et plus fruitée, à la fermentation basse, celle des lagers.
    7: Le nom néerlandais de la boisson a supplanté « cervoise » à partir du XVe siècle, avec le brassage au houblon ; son homonyme funèbre désignait d'abord une civière.
  childExample: Mon oncle boit une bière blonde pleine de mousse.
  example: Les moines de cette abbaye brassent encore leur propre bière.
  otherSenses:
    - { minLevel: 4, text: "Cercueil." }
  plainEtymology: Vient du néerlandais, la langue des Pays-Bas.
  etymology: Du néerlandais bier. Le sens de « cercueil » vient d'un autre mot, francique, signifiant « civière ».
  synonyms: [cervoise]
- headword: billet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎫
  levels:
    1: Un petit papier qui permet de prendre le train ou d'entrer au spectacle.
    2: Papier ou code qui prouve que l'on a payé sa place.
    3: Titre, imprimé ou électronique, donnant droit à un transport ou à une entrée.
    4: Court document sans valeur propre, qui vaut par le droit qu'il confère à son porteur.
    5: Bref écrit attestant un droit ou portant un message. L'usage le préfère pour le train, l'avion et le théâtre, et garde « ticket » pour le métro et le bus.
    6: Écrit qui constate un droit. En droit commercial, le billet à ordre engage son souscripteur à payer une somme à une échéance et se transmet par endossement.
    7: Lointain diminutif de la bulle scellée, le mot a nommé tout écrit bref, galant ou financier ; la promesse de remboursement en métal est finalement devenue la monnaie elle-même.
  childExample: Dans le train, je montre mon billet au contrôleur.
  example: Elle a réservé un billet d'avion pour Montréal.
  otherSenses:
    - { minLevel: 1, text: "Rectangle de papier qui sert à payer." }
    - { minLevel: 3, text: "Courte lettre, ou petit article d'humeur." }
  plainEtymology: Vient d'un vieux mot qui désignait un petit papier officiel.
  etymology: De l'ancien français billette, altération de bullette, diminutif de bulle, « acte scellé », du latin bulla.
  etymons: [{ dictId: latin, headword: bulla, meaning: bulle }]
  synonyms: [ticket, place, entrée]
  family: [billetterie, bulletin]
- headword: bizarre
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'est pas comme d'habitude et qui étonne, comme un chien qui miaule.
    2: Qui surprend parce que ce n'est pas ordinaire.
    3: Qui s'écarte de l'ordre habituel et s'explique mal.
    4: Dont la singularité déconcerte, en éveillant l'amusement, la gêne ou le soupçon.
    5: Qui sort de l'usage sans raison apparente. Évoque le caprice et la disparate, là où « étrange » suggère le mystère et « insolite » la seule rareté.
    6: Qui déroge à la norme. En esthétique, défaut de goût pour les classiques, il devient chez Baudelaire la part d'individualité sans laquelle il n'y a pas de beau.
    7: L'italien disait ainsi l'homme emporté, l'espagnol l'homme brave ; croisé avec « bigarré », le mot a qualifié en français l'humeur fantasque, puis tout ce qui déroute.
  childExample: C'est bizarre, j'avais posé mon goûter ici et il n'y est plus.
  example: Le moteur fait un bruit bizarre que le garagiste ne s'explique pas.
  plainEtymology: Vient d'un mot italien qui voulait dire « coléreux », puis « extravagant ».
  etymology: De l'italien bizzarro, « coléreux », puis « extravagant », d'origine discutée.
  synonyms: [étrange, curieux, insolite]
  family: [bizarrement, bizarrerie, bizarroïde]
- headword: blague
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 1
  emoji: 😂
  levels:
    1: Une petite histoire qu'on raconte pour faire rire.
    2: Histoire inventée pour amuser ou pour attraper quelqu'un.
    3: Récit plaisant ou propos mensonger tenu par jeu.
    4: Propos qui ne demande pas à être pris au sérieux, et qui crée la connivence ou éprouve la crédulité.
    5: Histoire pour rire et, par extension, chose indigne d'être crue. Plus familière que la « plaisanterie », elle se répète de bouche en bouche, quand le « mot d'esprit » s'improvise.
    6: Court récit comique à chute. La linguistique de l'humour y repère deux interprétations incompatibles, la fin obligeant l'auditeur à basculer de la première à la seconde.
    7: Du sachet à tabac, qui paraît gonflé de vent, le mot est passé à la hâblerie au XIXe siècle, où il nomma tout un esprit de dérision parisien, puis à l'histoire drôle.
  childExample: Tom nous a raconté une blague de Toto.
  example: Personne n'a ri, car il avait oublié la chute de sa blague.
  otherSenses:
    - { minLevel: 1, text: "Tour que l'on joue à quelqu'un." }
    - { minLevel: 4, text: "Petit sac souple où l'on garde du tabac." }
  plainEtymology: Vient d'un mot néerlandais qui désignait un sac de peau.
  etymology: Du néerlandais balg, « enveloppe », d'où « sac à tabac », puis « vantardise, plaisanterie ».
  synonyms: [plaisanterie, farce, canular]
  family: [blaguer, blagueur]
- headword: blanc
  partOfSpeech: adjective
  minLevel: 1
  emoji: ⚪
  forms: [blanche]
  levels:
    1: De la couleur de la neige ou du lait.
    2: De la couleur la plus claire, à l'opposé du noir.
    3: Dont la surface renvoie presque toute la lumière, sans teinte dominante.
    4: De la teinte la plus lumineuse, associée en Occident à la pureté et à la paix, ailleurs parfois au deuil.
    5: De la couleur de la neige ; au figuré, privé de son contenu attendu, comme une nuit sans sommeil. Neutre, là où « blême » et « blafard » disent une pâleur déplaisante.
    6: Sans couleur dominante. En physique, qualifie la lumière qui mêle toutes les radiations visibles et, par analogie, un bruit dont la puissance se répartit également entre les fréquences.
    7: Cet adjectif germanique de l'éclat a remplacé deux termes latins, albus, le blanc mat, et candidus, le blanc brillant, qui survivent dans « aube » et « candide ».
  childExample: Mon lapin est blanc comme la neige.
  example: Les assiégés hissèrent un drapeau blanc en signe de reddition.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "La couleur de la neige ; la partie claire de l'œuf ou de l'œil." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Espace vide dans un texte, ou silence dans une conversation." }
    - { minLevel: 2, text: "Qui a la peau claire." }
    - { minLevel: 3, text: "Se dit d'un examen d'entraînement, d'un vote sans choix, d'une nuit sans sommeil." }
  plainEtymology: Vient d'un vieux mot germanique qui veut dire « brillant ».
  etymology: D'un adjectif germanique signifiant « clair, brillant », que continue l'allemand blank.
  synonyms: [immaculé, laiteux, neigeux]
  childSynonyms: [clair]
  family: [blancheur, blanchir, blanchâtre]
- headword: blesser
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤕
  levels:
    1: Faire mal à quelqu'un en lui faisant une coupure ou une bosse.
    2: Abîmer une partie du corps par un coup ou un choc.
    3: Causer une plaie, une fracture ou une contusion.
    4: Porter atteinte au corps de quelqu'un, volontairement ou non, en lui laissant une lésion.
    5: Léser le corps et, au figuré, la sensibilité. Atteint plus profondément que « vexer » ou « froisser », qui ne touchent que l'amour-propre.
    6: Causer une lésion corporelle. En droit pénal français, la gravité du fait dépend de l'intention et de la durée de l'incapacité totale de travail qui en résulte.
    7: Le verbe signifiait meurtrir, notamment des fruits, et s'apparente à « blet » ; il a pris la place de « navrer », qui disait la plaie ouverte et s'est replié sur le chagrin.
  childExample: Pose ce couteau, tu pourrais te blesser.
  example: Les éclats de verre auraient pu blesser grièvement un passant.
  otherSenses:
    - { minLevel: 2, text: "Faire de la peine par des paroles ou une attitude." }
  plainEtymology: Vient d'un vieux mot qui voulait dire « abîmer un fruit en le cognant ».
  etymology: De l'ancien français blecier, « meurtrir », d'origine francique.
  synonyms: [meurtrir, écorcher, estropier]
  childSynonyms: [faire mal]
  family: [blessure, blessé, blessant]
- headword: blessure
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🩹
  levels:
    1: L'endroit du corps où tu t'es coupé ou cogné, et qui fait mal.
    2: Dégât fait au corps par un coup, une chute ou une arme.
    3: Lésion du corps produite par une cause extérieure.
    4: Atteinte violente à l'intégrité du corps, qui demande du temps pour guérir et peut laisser une marque.
    5: Lésion physique et, au figuré, souffrance morale durable. Plus générale que la « plaie », qui suppose la peau ouverte, elle renvoie toujours à un coup reçu.
    6: Lésion d'origine traumatique. La médecine légale en examine la forme et les bords pour déterminer si l'agent était contondant, tranchant ou piquant, et si la victime vivait alors.
    7: De la simple meurtrissure, le mot s'est étendu à toute lésion ; la poésie amoureuse en a fixé l'emploi moral, selon un trajet que refera le grec « trauma ».
  childExample: L'infirmière nettoie ma blessure et met un pansement.
  example: Le joueur a déclaré forfait à cause d'une blessure au genou.
  otherSenses:
    - { minLevel: 3, text: "Souffrance morale causée par une offense ou un chagrin." }
  plainEtymology: Vient du verbe « blesser ».
  etymology: Dérivé de blesser, d'origine francique, avec le suffixe -ure.
  synonyms: [plaie, lésion, meurtrissure]
  childSynonyms: [plaie, bobo]
  family: [blesser, blessé, blessant]
- headword: bleu
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🔵
  forms: [bleue]
  levels:
    1: De la couleur du ciel quand il fait beau.
    2: De la couleur d'un ciel sans nuages, celle qui donne du vert mélangée au jaune.
    3: D'une couleur située entre le vert et le violet dans l'arc-en-ciel.
    4: De la couleur du ciel et de la mer, dite froide, qui évoque le calme et le lointain.
    5: De la couleur du ciel ; dit de la peau, livide de froid ou de peur. Terme de base, dont « azur » est l'équivalent poétique et héraldique.
    6: De la couleur des radiations voisines de 470 nanomètres. En optique, le ciel paraît tel parce que les molécules de l'air diffusent davantage les courtes longueurs d'onde.
    7: Faute d'un terme latin stable, le français a pris au germanique le nom de cette couleur, dont Michel Pastoureau a retracé la promotion, mariale puis royale, à partir du XIIe siècle.
  childExample: Il n'y a pas un nuage, le ciel est tout bleu.
  example: Le saphir le plus recherché est bleu comme une mer profonde.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Marque foncée sur la peau après un coup." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Fromage à moisissures internes." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Vêtement de travail en toile solide." }
    - { minLevel: 3, text: "Très peu cuit, en parlant d'une viande." }
  plainEtymology: Vient de la langue des Francs, où il désignait déjà cette couleur.
  etymology: D'un adjectif francique, apparenté à l'allemand blau.
  synonyms: [azur, azuré]
  family: [bleuet, bleuir, bleuté, bleuâtre]
- headword: bloquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Empêcher de bouger ou de passer, comme un arbre tombé sur la route.
    2: Arrêter complètement un mouvement ou fermer un passage.
    3: Immobiliser un objet ou un mécanisme ; obstruer une voie.
    4: Opposer un obstacle qui paralyse, sans détruire, aussi longtemps qu'il n'est pas levé.
    5: Immobiliser et, au figuré, empêcher d'évoluer des prix ou une négociation. Plus qu'« arrêter », le verbe suppose une poussée qui persiste contre l'obstacle.
    6: Empêcher un fonctionnement. En pharmacologie, un antagoniste bloque un récepteur en s'y fixant sans l'activer, ce qui prive d'effet le messager naturel.
    7: Le verbe réunit deux filiations, mettre en bloc et soumettre à un blocus ; l'idée militaire d'encerclement l'a emporté, s'étendant à la mécanique, aux comptes et à l'inhibition psychique.
  childExample: La neige risque de bloquer la route, et personne ne pourra passer.
  example: Les grévistes menacent de bloquer l'entrée du port avec leurs camions.
  otherSenses:
    - { minLevel: 3, text: "Interdire l'usage d'un compte, ou empêcher quelqu'un de vous contacter." }
    - { minLevel: 3, register: familiar, text: "Rester incapable de continuer devant une difficulté." }
  plainEtymology: Vient du mot « bloc ».
  etymology: Dérivé de bloc, du néerlandais blok, « tronc abattu », avec l'influence de blocus.
  synonyms: [coincer, immobiliser, barrer]
  family: [bloc, blocage, débloquer]
- headword: boire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🥤
  levels:
    1: Avaler de l'eau, du lait ou du jus quand tu as soif.
    2: Avaler un liquide.
    3: Absorber un liquide par la bouche.
    4: Avaler un liquide par besoin, par plaisir ou pour fêter quelque chose ; sans complément, le verbe sous-entend souvent l'alcool.
    5: Ingérer un liquide ; au figuré, recevoir avidement des paroles ou subir un affront. Ne dit que l'acte, quand « se désaltérer » en dit l'effet et « siroter » la lenteur.
    6: Ingérer de l'eau. En physiologie, ce comportement est déclenché par l'hypothalamus lorsque la concentration du plasma augmente ou que le volume sanguin diminue.
    7: Des deux verbes latins de la boisson, bibere a seul survécu par voie populaire ; la famille de potare n'est plus sensible que dans « potable », « potion » et « poison ».
  childExample: J'ai soif, je vais boire un verre d'eau.
  example: En période de canicule, il faut boire avant même d'avoir soif.
  otherSenses:
    - { minLevel: 3, text: "Consommer trop d'alcool." }
    - { minLevel: 3, text: "Absorber un liquide, en parlant de la terre ou du papier." }
  plainEtymology: Vient du latin « bibere », que l'on retrouve dans « biberon ».
  etymology: Du latin bibere, par l'ancien français boivre.
  etymons: [{ dictId: latin, headword: bibere, meaning: boire }]
  synonyms: [avaler, se désaltérer, s'abreuver]
  family: [boisson, buvable, buvette, buvard]
- headword: bois
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪵
  levels:
    1: La matière dure des arbres, avec laquelle on fait des planches et du feu.
    2: Matière qui forme le tronc et les branches des arbres.
    3: Substance dure et fibreuse des arbres, employée comme matériau ou comme combustible.
    4: Matériau tiré de l'arbre, réputé chaleureux et vivant parce qu'il continue à travailler une fois coupé.
    5: Matière de l'arbre ; au figuré, image de l'insensibilité ou de la raideur, comme dans « langue de bois ». Désignant un lieu, il est moins étendu que la « forêt ».
    6: Tissu de soutien et de conduction des arbres. En botanique, xylème secondaire, fait surtout de cellulose et de lignine, dont l'aubier conduit la sève brute autour du duramen.
    7: Le mot germanique désignait le bosquet ; passé du lieu à la matière, il a pris la place du latin lignum, qui subsiste dans les termes savants comme « ligneux ».
  childExample: Le bûcheron coupe du bois pour la cheminée.
  example: L'ébéniste a choisi un bois dur et finement veiné.
  otherSenses:
    - { minLevel: 1, text: "Petite forêt." }
    - { minLevel: 2, text: "Au pluriel, sortes de cornes ramifiées du cerf ou du renne." }
    - { minLevel: 3, text: "Au pluriel, famille d'instruments à vent, comme la flûte et la clarinette." }
  plainEtymology: Vient d'un vieux mot germanique qui veut dire « buisson ».
  etymology: D'un mot germanique signifiant « buisson, bosquet », apparenté à l'allemand Busch.
  family: [boisé, boiserie, déboiser, sous-bois]
- headword: boîte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📦
  levels:
    1: Un objet creux, avec un couvercle, où l'on range des choses.
    2: Récipient en carton, en bois ou en métal, que l'on peut fermer.
    3: Contenant rigide et transportable, généralement muni d'un couvercle.
    4: Récipient clos qui protège et dérobe à la vue ce qu'il renferme ; son contenu lui-même.
    5: Contenant rigide et, par analogie, tout espace fermé, du crâne au lieu de travail. Plus petite que la « caisse », plus ordinaire que le « coffret ».
    6: Enceinte fermée. En cybernétique, on appelle boîte noire un système étudié par ses seules entrées et sorties, sans hypothèse sur son mécanisme interne.
    7: Le grec nommait ainsi un coffret de buis ; la matière oubliée, il n'est resté que le contenant. Le même étymon a donné « pyxide » et, par l'italien, « boussole ».
  childExample: Je soulève le couvercle de la boîte de chocolats.
  example: Il dîna d'une boîte de sardines et d'un morceau de pain.
  otherSenses:
    - { minLevel: 1, text: "« Boîte aux lettres », endroit où l'on dépose ou reçoit le courrier." }
    - { minLevel: 3, register: familiar, text: "Entreprise, lieu de travail." }
    - { minLevel: 3, text: "Établissement où l'on danse la nuit." }
  plainEtymology: Vient d'un mot grec qui désignait un coffret en bois de buis.
  etymology: D'une forme populaire du latin pyxis, emprunté au grec πυξίς, « coffret de buis ».
  etymons: [{ dictId: latin, headword: pyxis, meaning: petite boîte }, { dictId: greek, headword: πυξίς, meaning: coffret de buis }]
  synonyms: [coffret, étui, caisse]
  family: [boîtier, emboîter, déboîter]
- headword: bombe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 💣
  levels:
    1: Une arme qui explose et détruit tout autour d'elle.
    2: Engin rempli d'explosif, fait pour détruire.
    3: Projectile ou engin chargé d'explosif et muni d'un dispositif de mise à feu.
    4: Arme explosive qui frappe sans distinction tout ce qui l'entoure ; employé seul, le mot peut désigner l'arme nucléaire.
    5: Engin explosif et, au figuré, nouvelle qui fait scandale. Elle est aujourd'hui larguée ou posée, tandis que l'« obus » est tiré et le « missile » autopropulsé.
    6: Projectile explosif. Par analogie, la volcanologie nomme ainsi un fragment de lave de plus de 64 millimètres, éjecté encore visqueux et modelé pendant son vol.
    7: Nommé d'après son grondement, le projectile fut d'abord un globe creux lancé au mortier ; cette rondeur disparue survit dans « bombé », dans le dessert glacé et la coiffure du cavalier.
  childExample: Dans le film, le héros coupe un fil pour empêcher la bombe d'exploser.
  example: Les démineurs ont désamorcé une bombe larguée en 1944.
  otherSenses:
    - { minLevel: 2, text: "Récipient sous pression qui pulvérise un produit." }
    - { minLevel: 2, text: "Casque des cavaliers." }
  plainEtymology: Vient d'un mot grec qui imite un bruit sourd.
  etymology: De l'italien bomba, qui remonte au latin bombus, du grec βόμβος, « bruit sourd ».
  etymons: [{ dictId: latin, headword: bombus, meaning: bruit sourd }, { dictId: greek, headword: βόμβος, meaning: bruit sourd }]
  synonyms: [explosif, engin explosif]
  family: [bombarder, bombardement, bombardier]
- headword: bon
  partOfSpeech: adjective
  minLevel: 1
  forms: [bonne]
  levels:
    1: Qui fait plaisir, comme un gâteau dont tu veux une deuxième part.
    2: Qui est agréable ou qui a les qualités que l'on attend.
    3: Qui donne satisfaction par sa qualité, son goût ou son efficacité.
    4: Qui répond à ce qu'on attend de sa nature ou de sa fonction, sans aller jusqu'à l'excellence.
    5: Qui a les qualités de son espèce ou, au moral, veut le bien d'autrui. Sa place décide du sens, un « bon roi » n'étant pas forcément un « roi bon ».
    6: Terme le plus général de l'approbation. En métaéthique, Moore le tient pour indéfinissable et nomme sophisme naturaliste sa réduction à une propriété comme le plaisir.
    7: L'adjectif de la valeur louait d'abord l'aptitude et la vaillance ; le christianisme y a accentué la charité, et l'ironie en a tiré la naïveté du « bonhomme ».
  childExample: Miam, ce gâteau est vraiment bon !
  example: Ce restaurant, autrefois médiocre, est devenu très bon.
  otherSenses:
    - { minLevel: 1, text: "Qui est gentil et généreux." }
    - { minLevel: 1, text: "Qui est juste, sans erreur." }
    - { minLevel: 1, text: "Qui réussit bien dans une activité." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Papier qui donne droit à un objet ou à une réduction." }
  plainEtymology: Vient du mot latin « bonus », qui avait le même sens.
  etymology: Du latin bonus, « bon, de qualité ».
  etymons: [{ dictId: latin, headword: bonus, meaning: bon }]
  synonyms: [agréable, satisfaisant, savoureux]
  family: [bonté, bonifier, bonbon, bonheur]
- headword: bonheur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 😊
  levels:
    1: Ce que tu ressens quand tout va bien et que tu es très heureux.
    2: État d'une personne pleinement heureuse.
    3: État durable de satisfaction complète.
    4: Sentiment de plénitude qui porte sur la vie entière, et que l'on reconnaît souvent après coup.
    5: Contentement stable et global ; par métonymie, ce qui le procure. Se distingue du « plaisir », partiel, et de la « joie », plus vive et plus brève.
    6: Satisfaction de l'existence prise comme un tout. Fin suprême dans les morales antiques, il n'est pour Kant qu'un idéal de l'imagination, trop indéterminé pour fonder le devoir.
    7: D'abord bon présage, donc chance, comme dans « par bonheur », le mot s'est intériorisé en état de l'âme ; les Lumières en ont fait un but terrestre et politique.
  childExample: Nous souhaitons beaucoup de bonheur aux mariés.
  example: Riche et malheureux, il savait que l'argent ne fait pas le bonheur.
  otherSenses:
    - { minLevel: 2, text: "Chance, événement favorable." }
  plainEtymology: Vient de « bon » et du vieux mot « heur », qui voulait dire « chance ».
  etymology: Composé de bon, du latin bonus, et de heur, « sort », issu du latin augurium, « présage ».
  etymons: [{ dictId: latin, headword: augurium, meaning: présage }, { dictId: latin, headword: bonus, meaning: bon }]
  synonyms: [félicité, joie, béatitude]
  childSynonyms: [joie]
  family: [heureux, malheur, porte-bonheur]
- headword: bonjour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👋
  levels:
    1: Le mot que tu dis quand tu rencontres quelqu'un dans la journée.
    2: Mot de politesse pour saluer, le matin ou l'après-midi.
    3: Formule de salutation adressée à une personne que l'on rencontre pendant le jour.
    4: Salut ordinaire par lequel on reconnaît la présence d'autrui, et dont l'oubli passe pour une offense.
    5: Salutation de rencontre, convenant à tous, quand « salut » est familier. Elle ouvre l'échange, que « bonne journée » referme ; au Québec, elle sert aussi à prendre congé.
    6: Formule rituelle d'ouverture. En analyse conversationnelle, premier membre d'une paire qui appelle sa réplique ; sa fonction est phatique, établir le contact plutôt qu'informer.
    7: Ancien souhait d'un jour favorable, que l'on « donnait » à quelqu'un, la formule s'est soudée et vidée en simple salut, si bien que « bonne journée » a repris le vœu.
  childExample: Le matin, je dis bonjour à la maîtresse.
  example: Il est entré et ressorti sans dire ni bonjour ni au revoir.
  plainEtymology: Vient des mots « bon » et « jour », pour souhaiter une bonne journée.
  etymology: Composé de bon, du latin bonus, et de jour, issu de diurnus, « de jour ».
  etymons: [{ dictId: latin, headword: bonus, meaning: bon }, { dictId: latin, headword: diurnus, meaning: de jour }]
  synonyms: [salut, salutation]
  family: [jour, bonsoir]
- headword: bord
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'endroit où une chose s'arrête, comme le tour d'une table ou d'une piscine.
    2: Partie qui forme le tour ou la limite d'une surface.
    3: Contour d'un objet ; bande de terrain qui longe une route ou une étendue d'eau.
    4: Limite extrême d'une surface, au-delà de laquelle commence le vide ou un autre milieu.
    5: Extrémité d'une surface ; au figuré, imminence des larmes ou de la ruine. Il suit le pourtour, tandis que le « bout » termine une longueur.
    6: Limite d'un domaine. En topologie, celui d'un disque est un cercle, la sphère n'en a pas, et le ruban de Möbius n'en possède qu'un seul.
    7: Le mot francique désignait le flanc du navire ; il a donné d'une part toute limite, de l'autre le navire entier, puis tout véhicule et même le parti où l'on s'embarque.
  childExample: Nous passons les vacances au bord de la mer.
  example: Il remplit son verre à ras bord.
  otherSenses:
    - { minLevel: 2, text: "« À bord », dans un bateau, un avion ou une voiture." }
    - { minLevel: 3, text: "« Au bord de », tout près d'un état, comme les larmes ou la faillite." }
    - { minLevel: 4, text: "Parti, tendance d'opinion." }
  plainEtymology: Vient d'un mot des Francs qui désignait le côté d'un bateau.
  etymology: D'un mot francique signifiant « côté d'un navire », apparenté à l'anglais board.
  synonyms: [bordure, côté, contour, lisière]
  family: [border, bordure, rebord, déborder]
- headword: bosser
  partOfSpeech: verb
  register: familiar
  minLevel: 2
  levels:
    1: Travailler, comme quand tu fais tes devoirs. Ce mot se dit entre copains.
    2: Travailler, dans le langage familier.
    3: Exercer un métier ou fournir un effort soutenu ; s'emploie familièrement.
    4: Travailler, souvent avec ardeur ; le mot, familier, fait valoir la peine que l'on se donne.
    5: Équivalent familier de « travailler », pour l'emploi comme pour l'étude. Il n'a pas l'amertume de « trimer » et déborde le cadre scolaire de « bûcher ».
    6: Variante familière de « travailler ». En sémantique lexicale, la synonymie reste partielle, car le verbe réclame un sujet qui fait effort et ne se dit ni du bois ni d'un souci.
    7: Ce mot populaire du travail viendrait de l'image du dos courbé en bosse sur l'ouvrage ; passé de l'argot à l'usage commun, il a donné un dérivé élogieux, « bosseur ».
  childExample: Mon grand frère dit qu'il doit bosser dur pour réussir son contrôle.
  example: J'en ai marre de bosser dix heures par jour pour un salaire pareil.
  otherSenses:
    - { minLevel: 3, text: "Étudier à fond une matière, préparer un examen." }
  plainEtymology: Vient sans doute de « bosse », parce qu'on courbe le dos en travaillant.
  etymology: Probablement dérivé de bosse, par un emploi régional signifiant « courber le dos ».
  synonyms: [travailler, trimer, bûcher]
  family: [bosseur, bosse]
- headword: bouche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👄
  levels:
    1: La partie de ton visage qui s'ouvre pour manger et pour parler.
    2: Ouverture du visage, bordée par les lèvres, où sont les dents et la langue.
    3: Cavité du bas du visage, qui sert à l'alimentation, à la respiration et à la parole.
    4: Organe du goût et de la parole, dont le dessin et les mouvements trahissent les émotions.
    5: Cavité où entre la nourriture ; par métonymie, personne à nourrir. Se dit de l'homme et du cheval, alors que les carnassiers ont une « gueule ».
    6: Premier segment du tube digestif. En phonétique, c'est le principal résonateur, dont la langue, les lèvres et la mâchoire modifient la forme pour différencier les voyelles.
    7: Le latin nommait ainsi la joue gonflée ; ce terme expressif a évincé le classique os pour l'ouverture du visage, lequel ne survit que dans des mots comme « oral ».
  childExample: Le dentiste me demande d'ouvrir grand la bouche.
  example: Le fumet du rôti lui mettait l'eau à la bouche.
  otherSenses:
    - { minLevel: 2, text: "Ouverture d'un conduit, d'un égout, ou entrée du métro." }
  plainEtymology: Vient d'un mot latin qui voulait d'abord dire « joue ».
  etymology: Du latin bucca, « joue », puis « bouche » dans la langue familière.
  etymons: [{ dictId: latin, headword: bucca, meaning: joue }]
  synonyms: [cavité buccale]
  family: [bouchée, embouchure, buccal]
- headword: bouger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire un mouvement, comme lever le bras ou tourner la tête.
    2: Ne pas rester immobile, changer de position ou de place.
    3: Faire un mouvement ; déplacer une partie du corps ou un objet.
    4: Sortir de l'immobilité, si peu que ce soit et sans direction précise.
    5: Faire un mouvement et, au figuré, évoluer ou se révolter. Plus courant que « se mouvoir », il n'implique pas le trajet que suppose « se déplacer ».
    6: Quitter l'immobilité. En photographie, si l'appareil bouge durant la pose, toute l'image est brouillée ; ce flou, dit de bougé, augmente avec la focale et le temps d'exposition.
    7: Du bouillonnement de l'eau, le verbe est passé à tout mouvement ; longtemps employé surtout avec la négation, il est devenu un mot d'éloge pour une ville ou une société vivante.
  childExample: Pour jouer à la statue, il ne faut plus bouger.
  example: Paralysé par la peur, il ne pouvait plus bouger d'un pouce.
  otherSenses:
    - { minLevel: 3, text: "Changer, évoluer, en parlant d'une situation ou d'un prix." }
    - { minLevel: 3, register: familiar, text: "« Se bouger », se décider à agir." }
  plainEtymology: Vient du mot latin qui veut dire « bouillir », car l'eau qui bout remue.
  etymology: D'un dérivé populaire du latin bullire, « bouillonner ».
  etymons: [{ dictId: latin, headword: bullire, meaning: bouillonner }]
  synonyms: [remuer, se déplacer, se mouvoir]
  family: [bougeotte, bougé]
- headword: boulot
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 2
  levels:
    1: Le travail, comme celui des parents. Ce mot se dit en famille ou entre copains.
    2: Travail ou métier, dans le langage familier.
    3: Nom familier de la tâche à accomplir, de l'emploi ou du lieu où on l'exerce.
    4: Travail vu comme une nécessité quotidienne, nommé familièrement et sans idée de vocation.
    5: Équivalent familier de « travail », pour la tâche comme pour le poste. Il n'a ni le prestige de « profession » ni forcément le caractère provisoire du « job ».
    6: Emploi, dans la langue ordinaire. La sociologie du travail reprend l'expression « petits boulots » pour les activités courtes et peu qualifiées qui n'ouvrent ni statut ni carrière.
    7: Sorti de l'argot vers 1900, ce nom du travail est devenu l'emblème de la routine salariée avec la formule « métro, boulot, dodo », tirée d'un vers de Pierre Béarn.
  childExample: Allez, au boulot, il faut ranger toute cette chambre !
  example: Après des mois de chômage, mon pote a enfin décroché un boulot.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Petit et rondelet." }
  plainEtymology: C'est un ancien mot d'argot, dont on ne connaît pas bien l'origine.
  etymology: Mot d'argot de la fin du XIXe siècle, d'origine discutée.
  synonyms: [travail, emploi, métier]
- headword: bout
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'endroit où une chose se termine, comme la pointe de ton nez.
    2: Partie qui termine un objet long, un chemin ou une durée.
    3: Extrémité d'un objet ou d'un espace ; terme d'une période.
    4: Point extrême d'une étendue, au-delà duquel il ne reste rien, d'où l'idée d'achèvement ou d'épuisement.
    5: Extrémité et, par métonymie, fragment détaché. Il n'est pas orienté, une corde en ayant deux, tandis que la « fin » s'oppose à un commencement.
    6: Extrémité d'une chose allongée. Dans la marine, où l'on prononce le t final, le mot désigne tout cordage, ainsi que l'avant du navire présenté au vent.
    7: Tiré de « bouter », le mot a signifié coup, puis la partie qui frappe, donc l'extrémité ; « debout » et « aboutir » sont construits sur cette dernière valeur.
  childExample: J'ai de la crème sur le bout du nez.
  example: Son nom m'échappe, je l'ai pourtant sur le bout de la langue.
  otherSenses:
    - { minLevel: 1, text: "Petit morceau de quelque chose." }
    - { minLevel: 2, text: "« Au bout de », après une certaine durée." }
    - { minLevel: 3, text: "« Être à bout », n'avoir plus de forces ou de patience." }
  plainEtymology: Vient du vieux verbe « bouter », qui voulait dire « pousser ».
  etymology: Tiré de bouter, « frapper, pousser », verbe d'origine francique.
  synonyms: [extrémité, fin, pointe]
  family: [aboutir, embout, debout]
- headword: bouteille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍾
  levels:
    1: Un objet en verre ou en plastique, avec un bouchon, pour garder une boisson.
    2: Récipient à goulot étroit qui contient un liquide.
    3: Récipient allongé, à col resserré, destiné à conserver et à verser des liquides ; son contenu.
    4: Récipient à goulot qui, nommé sans précision, évoque le vin et le goût qu'on a pour lui.
    5: Récipient bouché et, par métonymie, ce qu'on y boit ; en « prendre », c'est vieillir. Elle conserve, quand la « carafe » ne fait que servir, et dépasse le « flacon » en taille.
    6: Récipient de conservation. En œnologie, format de 75 centilitres, moitié du magnum, où le vin poursuit presque à l'abri de l'air l'évolution qui forme son bouquet.
    7: Diminutif d'un nom latin du tonneau ou de l'outre, le mot a désigné un récipient de cuir pour le voyage, avant que le verre épais n'en fasse un moyen de garde.
  childExample: Je dévisse le bouchon de ma bouteille d'eau.
  example: Le sommelier déboucha une bouteille de bordeaux.
  otherSenses:
    - { minLevel: 2, text: "Réservoir de métal contenant un gaz sous pression." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit tonneau ».
  etymology: Du latin tardif butticula, diminutif de buttis, « tonneau, outre ».
  etymons: [{ dictId: latin, headword: butticula, meaning: petit tonneau }]
  synonyms: [flacon, fiole]
  family: [embouteiller, embouteillage, ouvre-bouteille]
- headword: bras
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💪
  levels:
    1: La partie de ton corps qui va de l'épaule à la main.
    2: Chacun des deux membres attachés aux épaules.
    3: Membre supérieur de l'être humain, de l'épaule au poignet.
    4: Membre qui porte, frappe et étreint, symbole de la force et de la protection.
    5: Membre supérieur et, par métonymie, travailleur ou exécutant. Il figure la vigueur, tandis que la « main » figure l'habileté et la « tête » la direction.
    6: Partie du membre supérieur. En anatomie, seul le segment compris entre l'épaule et le coude, dont l'humérus forme le squelette, par opposition à l'avant-bras.
    7: Emprunté par le latin au grec, le nom du membre a pris dans la Bible le sens de puissance ; d'où le « bras séculier », qui exécutait les sentences de l'Église.
  childExample: Je me suis cassé le bras, juste au-dessus du coude.
  example: Il est resté les bras croisés pendant que nous déchargions le camion.
  otherSenses:
    - { minLevel: 2, text: "Partie allongée d'un fauteuil, d'une grue ou d'une machine." }
    - { minLevel: 3, text: "Division d'un fleuve, ou étroite étendue de mer entre deux terres." }
    - { minLevel: 3, text: "« Bras droit », principal adjoint." }
  plainEtymology: Vient d'un mot grec de même sens, passé par le latin.
  etymology: Du latin bracchium, emprunté au grec βραχίων.
  etymons: [{ dictId: latin, headword: bracchium, meaning: bras }, { dictId: greek, headword: βραχίων, meaning: bras }]
  synonyms: [membre supérieur]
  family: [bracelet, brassard, embrasser, brasse]
- headword: briser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Casser en plein de morceaux, comme un verre qui tombe.
    2: Mettre en morceaux d'un coup violent.
    3: Réduire en pièces par un choc ou une pression.
    4: Mettre en pièces avec une violence qui rend la réparation improbable.
    5: Mettre en éclats et, au figuré, anéantir une carrière, un cœur, une résistance. Plus soutenu que « casser », il évoque le choc, quand « rompre » évoque plutôt la tension.
    6: Détruire l'unité d'un tout. En physique, une symétrie est dite spontanément brisée quand l'état d'un système ne possède plus l'invariance des lois qui le gouvernent.
    7: Peut-être gaulois, le verbe a contribué à évincer l'héritier du latin frangere pour dire mettre en pièces ; concurrencé à son tour par « casser », il s'est déplacé vers le figuré.
  childExample: Le ballon a failli briser la vitre en mille morceaux.
  example: Il lança une plaisanterie pour briser la glace.
  otherSenses:
    - { minLevel: 3, text: "Détruire ou interrompre brutalement un espoir, une amitié, un silence." }
    - { minLevel: 3, text: "« Se briser », déferler, en parlant des vagues." }
  plainEtymology: Vient peut-être de la langue des Gaulois.
  etymology: De l'ancien français brisier, d'un verbe du latin populaire, probablement d'origine gauloise.
  synonyms: [casser, fracasser, rompre]
  family: [bris, débris, brisure, brise-glace]
- headword: bruit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔊
  levels:
    1: Ce que tu entends quand une porte claque ou qu'un camion passe.
    2: Son ou mélange de sons, souvent gênant.
    3: Ensemble de sons sans harmonie, produits par des vibrations irrégulières.
    4: Son confus ou importun, jugé tel autant par l'oreille qui le subit que par sa force.
    5: Son sans hauteur définie ; au figuré, nouvelle qui circule. Il peut être léger, à la différence du « vacarme », et passe plus vite que la « rumeur ».
    6: Perturbation sonore et, en théorie de l'information, tout signal aléatoire qui se superpose au message ; depuis Shannon, on sait qu'il borne la capacité d'un canal.
    7: Participe substantivé de « bruire », le mot a signifié renommée autant que son confus jusqu'à l'âge classique ; « faire grand bruit » et « ébruiter » gardent cette dimension sociale.
  childExample: Chut, ne fais pas de bruit, le bébé dort !
  example: Le double vitrage atténue le bruit de la circulation.
  otherSenses:
    - { minLevel: 3, text: "Nouvelle incertaine qui se répand." }
  plainEtymology: Vient du verbe « bruire », un cousin de « rugir ».
  etymology: Tiré de bruire, issu d'un croisement populaire du latin rugire, « rugir », avec l'ancêtre de braire.
  etymons: [{ dictId: latin, headword: rugire, meaning: rugir }]
  synonyms: [son, vacarme, tapage]
  family: [bruyant, bruitage, ébruiter, bruire]
- headword: brûler
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔥
  levels:
    1: Être en feu, comme une bûche dans la cheminée.
    2: Détruire par le feu, ou être détruit par lui.
    3: Consumer ou se consumer sous l'action du feu ; abîmer par une forte chaleur.
    4: Livrer aux flammes ou en être la proie, pour détruire, chauffer ou purifier.
    5: Consumer ou être en feu ; au figuré, désirer ardemment. Ne suppose pas de flamme, contrairement à « flamber », et se dit aussi du gel ou d'un acide.
    6: Subir une combustion, c'est-à-dire une oxydation qui dégage de la chaleur. Lavoisier a montré que le corps fixe alors de l'oxygène, au lieu de perdre du phlogistique.
    7: Le verbe a supplanté l'ancien « ardoir », dont reste « ardent », pour dire l'action du feu ; la tragédie classique en a fait un synonyme presque usé d'aimer.
  childExample: Je regarde les bûches brûler dans la cheminée.
  example: Il jeta les lettres au feu et les regarda brûler.
  otherSenses:
    - { minLevel: 1, text: "Faire très mal à la peau à cause de la chaleur." }
    - { minLevel: 3, text: "Passer sans s'arrêter à un feu rouge, à une étape." }
    - { minLevel: 4, text: "« Brûler de », avoir très envie de." }
  plainEtymology: Vient sans doute d'un mot latin qui veut dire « passer au feu ».
  etymology: De l'ancien français brusler, probablement altération du latin ustulare, « brûler » ; le détail est discuté.
  etymons: [{ dictId: latin, headword: ustulare, meaning: brûler }]
  synonyms: [flamber, consumer, incendier]
  family: [brûlure, brûlant, brûleur]
- headword: bureau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [bureaux]
  levels:
    1: La table où tu t'installes pour écrire et faire tes devoirs.
    2: Table de travail, souvent munie de tiroirs.
    3: Meuble sur lequel on écrit et où l'on range ses papiers.
    4: Table à écrire, devenue l'emblème du travail sédentaire et de l'autorité de celui qui siège derrière.
    5: Meuble à écrire et, par métonymie, pièce ou service où l'on travaille. Son plateau reste découvert, alors que le « secrétaire » se ferme par un abattant.
    6: Table de travail. En informatique, elle fournit la métaphore des interfaces graphiques, où l'écran figure un plan portant dossiers, documents et corbeille.
    7: Exemple classique de métonymies en chaîne, le mot a nommé une étoffe de bure, le tapis de la table de comptes, cette table, la pièce, puis ceux qui y travaillent.
  childExample: Je range mes crayons dans le tiroir de mon bureau.
  example: Les dossiers à signer s'empilent sur le bureau du directeur.
  otherSenses:
    - { minLevel: 1, text: "Pièce ou lieu où l'on travaille, assis à une table." }
    - { minLevel: 2, text: "Établissement ouvert au public, pour la poste ou le vote." }
    - { minLevel: 4, text: "Ensemble des membres élus qui dirigent une association ou une assemblée." }
  plainEtymology: Vient de « bure », un gros tissu qu'on posait sur les tables.
  etymology: De l'ancien français burel, « étoffe grossière », rattaché au latin tardif burra, « bourre, laine grossière ».
  etymons: [{ dictId: latin, headword: burra, meaning: laine grossière }]
  synonyms: [table, pupitre, secrétaire]
  family: [bureaucratie, bureautique, buraliste]
- headword: bus
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚌
  levels:
    1: Un grand véhicule qui transporte beaucoup de gens dans la ville.
    2: Grand véhicule qui suit toujours le même trajet et prend des passagers aux arrêts.
    3: Véhicule routier de transport en commun, desservant une ligne urbaine.
    4: Transport collectif du quotidien citadin, dont le nom abrégé a perdu tout caractère familier.
    5: Véhicule de ligne urbaine et, par métonymie, la ligne elle-même. On peut y voyager debout, contrairement au « car », qui relie les villes entre elles.
    6: Moyen de transport partagé. Par analogie, en architecture des ordinateurs, liaison commune sur laquelle plusieurs composants échangent données, adresses et signaux de commande.
    7: Le nom du véhicule collectif n'est que la désinence du latin omnibus, pour tous ; privée de radical, elle est devenue un mot, puis un suffixe dans « bibliobus ».
  childExample: J'attends le bus à l'arrêt pour aller à l'école.
  example: Le tramway étant en panne, un bus de remplacement dessert la ligne.
  otherSenses:
    - { minLevel: 5, text: "Liaison qui transporte les données entre les composants d'un ordinateur." }
  plainEtymology: C'est la fin du mot latin « omnibus », qui veut dire « pour tous ».
  etymology: Abréviation d'autobus, formé sur omnibus, « pour tous », datif pluriel du latin omnis.
  etymons: [{ dictId: latin, headword: omnis, meaning: tout }]
  synonyms: [autobus, car]
  family: [autobus, minibus, omnibus]
- headword: but
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu essaies de réussir, comme arriver le premier dans une course.
    2: Résultat que l'on cherche à obtenir.
    3: Fin que l'on se propose ; point que l'on veut atteindre.
    4: Terme visé consciemment, qui oriente l'action et commande le choix des moyens.
    5: Point que l'on vise et, au figuré, résultat poursuivi. Moins mesurable que l'« objectif », il est devant l'action, quand le « motif » est à sa source.
    6: Résultat visé par un agent. Les stoïciens le distinguent de la fin par l'image de l'archer, dont le but est la cible, mais la fin de bien viser.
    7: Terme de tir désignant la cible, le mot est passé à l'intention ; les puristes ont longtemps condamné « poursuivre un but » et « dans le but de » au nom de l'image première.
  childExample: Le but du jeu est de se débarrasser de toutes ses cartes.
  example: Elle préside une association à but non lucratif.
  otherSenses:
    - { minLevel: 1, text: "Cadre dans lequel il faut envoyer le ballon." }
    - { minLevel: 1, text: "Point marqué quand le ballon entre dans la cage." }
  plainEtymology: Vient peut-être d'un mot des Vikings qui désignait une bûche, sur laquelle on s'exerçait à tirer.
  etymology: Origine discutée, peut-être de l'ancien scandinave butr, « bûche », une pièce de bois ayant servi de cible.
  synonyms: [objectif, fin, intention]
  family: [buteur, buter, butoir]
- headword: cacher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🙈
  levels:
    1: Mettre une chose là où personne ne la verra.
    2: Placer dans un endroit secret pour qu'on ne trouve pas.
    3: Soustraire à la vue ou aux recherches.
    4: Dérober aux regards ce qu'on veut protéger ou ce dont on a honte.
    5: Ôter de la vue et, au figuré, tenir secret. Peut se faire sans intention, tandis que « dissimuler » suggère le calcul et que « taire » se borne au silence.
    6: Soustraire à la connaissance. En droit des contrats, cacher sciemment à l'autre partie une information déterminante constitue un dol, qui permet d'obtenir la nullité.
    7: De presser, tasser, le verbe est passé à soustraire aux yeux, évinçant l'ancien « esconser » ; le sens primitif demeure dans « cachet », l'empreinte obtenue par pression.
  childExample: Le pirate creuse un trou pour cacher son trésor.
  example: Fouillez la maison si vous voulez, je n'ai rien à cacher.
  otherSenses:
    - { minLevel: 1, text: "Empêcher de voir en étant devant." }
    - { minLevel: 2, text: "Ne pas dire une chose, ne pas montrer un sentiment." }
  plainEtymology: Vient d'un mot latin qui voulait dire « forcer, serrer ».
  etymology: D'un dérivé populaire, signifiant « comprimer », du latin coactare, « contraindre ».
  etymons: [{ dictId: latin, headword: coactare, meaning: contraindre }]
  synonyms: [dissimuler, masquer, camoufler]
  family: [cachette, cache-cache, cachot, cachotterie]
- headword: cadeau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎁
  forms: [cadeaux]
  levels:
    1: Ce qu'on t'offre pour te faire plaisir, souvent dans un joli papier.
    2: Objet que l'on donne à quelqu'un pour lui faire plaisir.
    3: Chose offerte sans contrepartie, souvent à l'occasion d'une fête.
    4: Ce qu'on offre en signe d'affection ou de gratitude, et qui vaut par l'intention plus que par le prix.
    5: Chose offerte et, au figuré, faveur ou indulgence. Plus courant que « présent », plus personnel que le « don », qui peut aller à des inconnus.
    6: Bien offert qui entretient un lien. L'anthropologie, depuis Mauss, y reconnaît sous l'apparente gratuité une triple obligation, donner, recevoir et rendre.
    7: Le mot a désigné une capitale ornée, puis une fioriture, puis la fête galante offerte à une dame, sens qu'il a chez Molière ; celui de présent en est issu.
  childExample: Je déballe mon cadeau d'anniversaire.
  example: C'est pour offrir, pourriez-vous me faire un paquet cadeau ?
  plainEtymology: Vient d'un vieux mot du Midi et désignait d'abord une grande lettre décorée.
  etymology: De l'ancien occitan capdel, « chef », d'où « lettre initiale », qui remonte au latin caput, « tête ».
  etymons: [{ dictId: latin, headword: caput, meaning: tête }]
  synonyms: [présent, don, offrande]
  childSynonyms: [surprise]
- headword: café
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☕
  levels:
    1: Une boisson chaude et noire que les adultes boivent souvent le matin.
    2: Boisson faite avec les graines grillées et moulues d'un arbuste des pays chauds.
    3: Graine du caféier ; boisson stimulante qu'on en tire après torréfaction.
    4: Boisson amère et excitante, qui rythme le réveil, la fin des repas et les pauses.
    5: Graine, boisson et, par métonymie, moment ou lieu où on la prend. L'établissement, plus propice à s'attarder que le « bar », ne sert pas nécessairement de repas comme la « brasserie ».
    6: Boisson tirée surtout de deux espèces, l'arabica et le robusta. Son effet d'éveil tient à la caféine, qui bloque dans le cerveau les récepteurs de l'adénosine.
    7: Venu de l'Empire ottoman au XVIIe siècle avec la boisson, le mot a vite nommé les maisons où on la servait, comme le Procope, foyers de l'opinion des Lumières.
  childExample: Le matin, maman boit une tasse de café noir.
  example: Il commanda un café serré pour rester éveillé.
  otherSenses:
    - { minLevel: 1, text: "Endroit où l'on s'assoit pour commander une boisson." }
  plainEtymology: Vient d'un mot arabe, arrivé chez nous en passant par le turc.
  etymology: Du turc kahve, lui-même de l'arabe qahwa, peut-être par l'italien caffè.
  synonyms: [expresso, moka]
  family: [cafetière, caféine, caféier, cafétéria]
- headword: calme
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 😌
  levels:
    1: Quand il n'y a pas de bruit et que personne ne s'agite.
    2: État d'un lieu ou d'un moment sans bruit ni agitation.
    3: Absence d'agitation, de trouble ou de bruit.
    4: Tranquillité ressentie par contraste avec un tumulte passé ou menaçant.
    5: Immobilité de l'air et de la mer ; au figuré, repos d'un lieu ou d'un esprit. Il peut n'être que de surface, quand la « sérénité » est profonde.
    6: Absence de mouvement. En météorologie marine, degré zéro de l'échelle de Beaufort, où le vent reste inférieur à un nœud et la mer lisse comme un miroir.
    7: Le grec disait la chaleur brûlante, heure où tout s'arrête ; les marins méditerranéens en firent l'absence de vent, redoutée, avant que le sens moral n'y voie une paix désirable.
  childExample: Après le bruit de la récréation, le calme revient dans la cour.
  example: Ce silence ne me dit rien qui vaille, c'est le calme avant la tempête.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est tranquille, qui ne s'agite pas." }
    - { minLevel: 2, text: "État d'une personne qui ne s'énerve pas." }
  plainEtymology: Vient d'un mot grec qui veut dire « grosse chaleur », quand plus rien ne bouge.
  etymology: Du grec καῦμα, « chaleur brûlante », par une langue romane du Sud où calma désignait l'absence de vent.
  etymons: [{ dictId: greek, headword: καῦμα, meaning: chaleur brûlante }]
  synonyms: [tranquillité, paix, quiétude]
  family: [calmer, calmement, accalmie, calmant]
- headword: calmer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aider quelqu'un à redevenir tranquille, comme un bébé qu'on berce.
    2: Rendre moins agité, moins énervé.
    3: Ramener à la tranquillité une personne ou une situation.
    4: Faire retomber une agitation ou une émotion, sans forcément en supprimer la cause.
    5: Rendre tranquille un être et, par extension, atténuer une douleur. Agit sur les manifestations du trouble, là où « apaiser » suggère une paix retrouvée en profondeur.
    6: Diminuer une excitation ou une souffrance. En thérapeutique, c'est l'objet du traitement symptomatique, antalgique ou sédatif, par opposition au traitement qui s'attaque à la cause.
    7: Dit d'abord des flots qui cessent de s'agiter, le verbe a suivi la métaphore classique des passions comme tempêtes ; les marins ont conservé la variante « calmir ».
  childExample: Papa chante une berceuse pour calmer le bébé qui hurle.
  example: Le maire est intervenu pour calmer les esprits échauffés.
  otherSenses:
    - { minLevel: 2, text: "Rendre moins forte une douleur, une faim, une toux." }
    - { minLevel: 2, text: "« Se calmer », perdre de sa force, en parlant du vent ou de l'orage." }
  plainEtymology: Vient du mot « calme ».
  etymology: Dérivé de calme, qui remonte au grec καῦμα, « chaleur brûlante ».
  etymons: [{ dictId: greek, headword: καῦμα, meaning: chaleur brûlante }]
  synonyms: [apaiser, tranquilliser, rassurer]
  family: [calme, calmant, accalmie]
- headword: caméra
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎥
  levels:
    1: Un appareil qui sert à filmer.
    2: Appareil qui enregistre des images en mouvement.
    3: Appareil de prise de vues pour le cinéma, la télévision ou la vidéo.
    4: Instrument qui filme, et dont la seule présence modifie la conduite de ceux qui se savent regardés.
    5: Appareil à filmer et, par métonymie, regard du cinéaste ou attention des médias. En France, le mot exclut l'appareil photographique, contrairement à son modèle anglais.
    6: Appareil de prise de vues. En analyse filmique, le terme désigne le point de vue construit par le plan, dit subjectif lorsqu'il coïncide avec celui d'un personnage.
    7: Doublet de « chambre », le nom de l'appareil à filmer abrège la camera obscura des opticiens, pièce noire percée d'un trou ; le cinéma américain l'a transmis au français.
  childExample: Mon oncle filme le spectacle avec sa caméra.
  example: Le voleur a été filmé par une caméra de surveillance.
  plainEtymology: Vient du mot latin qui a donné « chambre », car l'image se forme dans une petite chambre noire.
  etymology: De l'anglais camera, tiré du latin savant camera obscura, « chambre noire ».
  etymons: [{ dictId: latin, headword: camera, meaning: pièce voûtée }]
  synonyms: [caméscope]
  family: [caméraman, caméscope]
- headword: camion
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚚
  levels:
    1: Un gros véhicule qui transporte des choses lourdes sur la route.
    2: Gros véhicule à moteur fait pour transporter des marchandises.
    3: Véhicule automobile destiné au transport de lourdes charges.
    4: Véhicule de charge qui assure, de porte à porte, l'essentiel du transport terrestre des marchandises.
    5: Gros véhicule utilitaire et, par métonymie, son chargement. C'est le mot courant, « poids lourd » étant le terme administratif et « semi-remorque » celui d'un ensemble articulé.
    6: Véhicule routier de fret de plus de 3,5 tonnes. En logistique, le porteur, dont le châssis reçoit la charge, se distingue du tracteur attelé à une semi-remorque.
    7: Bien antérieur au moteur, le mot nommait un chariot bas, tiré à bras ou par des chevaux ; comme « voiture », il est passé au véhicule automobile de même fonction.
  childExample: Les déménageurs chargent nos meubles dans leur camion.
  example: Le routier gara son camion sur une aire d'autoroute.
  plainEtymology: Ce mot désignait autrefois une charrette ; on ne sait pas d'où il vient.
  etymology: Mot du moyen français désignant un petit chariot, d'origine inconnue.
  synonyms: [poids lourd, semi-remorque]
  family: [camionnette, camionneur, camionnage]
- headword: camp
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏕️
  levels:
    1: Un endroit où un groupe installe ses tentes pour dormir.
    2: Terrain où des soldats ou des voyageurs s'installent sous des tentes ou dans des baraques.
    3: Lieu aménagé pour le séjour provisoire d'une troupe ou d'un groupe.
    4: Installation collective, sommaire et en principe temporaire, où l'on séjourne de gré ou de force.
    5: Lieu où stationne une armée et, par métonymie, parti opposé à un autre. Plus organisé que le « campement », plus durable que le « bivouac » d'une nuit.
    6: Lieu de regroupement provisoire. L'histoire contemporaine distingue ceux d'internement, de concentration et d'extermination ; à la différence de la prison, on y est généralement enfermé sans jugement.
    7: Doublet de « champ », le mot s'est spécialisé dans le séjour des armées ; le XXe siècle l'a tiré vers deux pôles opposés, les loisirs de plein air et l'enfermement de masse.
  childExample: Le soir, les scouts chantent autour du feu de camp.
  example: Les alpinistes ont établi leur camp de base au pied du glacier.
  otherSenses:
    - { minLevel: 1, text: "Chacune des équipes ou chacun des groupes qui s'opposent." }
    - { minLevel: 3, text: "Lieu où sont regroupés des réfugiés, ou enfermés des prisonniers." }
  plainEtymology: Vient du mot latin qui veut dire « plaine », comme « champ ».
  etymology: Forme picarde ou provençale de champ, du latin campus, « plaine ».
  etymons: [{ dictId: latin, headword: campus, meaning: plaine }]
  synonyms: [campement, bivouac, cantonnement]
  family: [camper, campement, camping, décamper]
- headword: campagne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Loin de la ville, là où il y a des champs, des prés et des fermes.
    2: Région de champs, de bois et de villages, en dehors des villes.
    3: Ensemble des espaces ruraux, par opposition à la ville.
    4: Pays cultivé et peu bâti, que le citadin imagine tour à tour comme un refuge et comme un exil.
    5: Espace rural, opposé à la ville, à la mer et à la montagne. Façonnée par le travail humain, elle ne se confond pas avec la « nature ».
    6: Espace rural. En géographie agraire, le terme désigne strictement un paysage de champs ouverts, sans haies et à habitat groupé, par opposition au bocage.
    7: D'abord vaste plaine découverte, comme dans « rase campagne », le mot a nommé le pays rural et le terrain des armées, puis leur saison d'opérations, modèle des entreprises électorales et publicitaires.
  childExample: Mes grands-parents habitent une ferme à la campagne.
  example: Lassés de la ville, ils se sont installés en pleine campagne.
  otherSenses:
    - { minLevel: 3, text: "Ensemble d'actions menées pendant un temps pour convaincre ou informer le public." }
    - { minLevel: 3, text: "Expédition militaire." }
  plainEtymology: Vient du mot latin qui veut dire « plaine ».
  etymology: Forme normande et picarde de l'ancien français champagne, « plaine », qui remonte au latin campus.
  etymons: [{ dictId: latin, headword: campus, meaning: plaine }]
  synonyms: [champs, monde rural]
  family: [campagnard, campagnol, champ]
