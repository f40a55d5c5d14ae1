- headword: pause
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⏸️
  levels:
    1: Petit moment où l'on arrête de travailler, comme à la récréation.
    2: Court arrêt au milieu d'une activité.
    3: Interruption momentanée d'un travail, d'un trajet ou d'un discours.
    4: Arrêt bref et généralement voulu, qui délasse et suppose que l'on va reprendre.
    5: Suspension passagère d'une activité ou, au figuré, d'une politique. On se l'accorde, alors que l'interruption est souvent subie et que le répit soulage d'une épreuve.
    6: En phonétique, interruption du flux de la parole, dite silencieuse ou remplie (« euh »), qui sert à respirer, à préparer l'énoncé ou à en marquer les frontières.
    7: Temps d'arrêt, d'après le latin pausa ; le mot a gardé l'idée de cessation que son parent « poser » a perdue en prenant les emplois de ponere.
  childExample: Après deux heures de route, nous faisons une pause pour nous dégourdir les jambes.
  example: La séance reprendra après une pause de dix minutes.
  otherSenses:
    - { minLevel: 3, text: "En musique, silence qui dure autant qu'une ronde." }
  plainEtymology: Vient d'un mot latin qui veut dire « arrêt ».
  etymology: Du latin pausa, « arrêt », rattaché au grec παῦσις, « cessation ».
  etymons: [{ dictId: latin, headword: pausa, meaning: arrêt }, { dictId: greek, headword: παῦσις, meaning: cessation }]
  synonyms: [arrêt, halte, interruption]
  family: [poser, repos]

- headword: pauvre
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'a pas assez d'argent pour bien manger, s'habiller ou se loger.
    2: Qui manque d'argent pour vivre correctement.
    3: Dont les ressources ne suffisent pas à couvrir les besoins essentiels.
    4: Qui manque du nécessaire ; placé avant le nom, l'adjectif exprime plutôt la compassion ou le dédain.
    5: Dépourvu de biens et, au figuré, de fécondité ou de variété. Dit moins que « misérable », qui évoque la détresse, et plus que « modeste ».
    6: Pour la statistique européenne, se dit d'une personne dont le niveau de vie n'atteint pas 60 % de la médiane nationale, seuil relatif qui mesure aussi l'inégalité.
    7: Qualifie celui qui a peu ; au haut Moyen Âge, pauper s'opposait d'abord à potens, le puissant, et disait le défaut de protection plus que le manque d'argent.
  childExample: Le bûcheron était si pauvre qu'il ne pouvait plus acheter de pain.
  example: Trop pauvre pour payer un loyer, il dormait dans sa voiture.
  otherSenses:
    - { minLevel: 1, text: "Qui est malheureux et que l'on a envie de consoler." }
    - { minLevel: 2, text: "Qui produit peu ou contient peu de quelque chose." }
    - { partOfSpeech: noun, gender: both, minLevel: 1, text: "Personne qui n'a pas assez d'argent pour vivre." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui possède peu ».
  etymology: Du latin pauper, « qui possède peu », par l'ancien français povre.
  etymons: [{ dictId: latin, headword: pauper, meaning: qui possède peu }]
  synonyms: [démuni, indigent, nécessiteux]
  childSynonyms: [misérable]
  family: [pauvreté, pauvrement, appauvrir]

- headword: payer
  partOfSpeech: verb
  minLevel: 1
  emoji: 💳
  levels:
    1: Donner des pièces ou des billets au marchand pour ce qu'on achète.
    2: Donner de l'argent en échange d'un objet ou d'un travail.
    3: Verser la somme due pour un achat, un service ou une dette.
    4: S'acquitter de ce que l'on doit, de manière à ne plus rien avoir à rendre.
    5: Verser un dû et, au figuré, subir les suites d'un acte. Admet pour objet la chose, la somme ou le bénéficiaire, tandis que « rémunérer » vise un travail ou son auteur.
    6: En droit civil, exécuter volontairement la prestation due, même sans argent ; livrer la chose promise libère le débiteur et éteint l'obligation.
    7: Acquitter une dette, c'est étymologiquement apaiser le créancier ; le verbe a glissé de la réconciliation au règlement, et l'anglais l'a emprunté sous la forme pay.
  childExample: Maman sort son porte-monnaie pour payer le boulanger.
  example: Vous avez trente jours pour payer cette facture par chèque ou par virement.
  otherSenses:
    - { minLevel: 2, text: "Subir les conséquences d'une faute ou d'une erreur." }
    - { minLevel: 3, text: "Donner de bons résultats, en parlant d'un effort." }
  plainEtymology: Vient d'un mot latin qui veut dire « ramener la paix ».
  etymology: Du latin pacare, « pacifier », dérivé de pax, « paix ».
  etymons: [{ dictId: latin, headword: pacare, meaning: pacifier }, { dictId: latin, headword: pax, meaning: paix }]
  synonyms: [régler, acquitter, rémunérer]
  family: [paiement, paie, payant, impayé]

- headword: pays
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🗺️
  levels:
    1: Partie du monde qui a son drapeau et sa capitale, comme la France ou le Maroc.
    2: Territoire limité par des frontières et dirigé par un gouvernement.
    3: Territoire d'une nation, considéré avec ses habitants et ses institutions.
    4: Territoire national, souvent évoqué avec attachement comme le lieu d'où l'on vient.
    5: Territoire d'un peuple et, par métonymie, sa population. Plus géographique qu'« État », qui désigne l'institution, le mot est moins affectif que « patrie ».
    6: Territoire national ou, dans la géographie de Vidal de La Blache, petite unité définie par un paysage et un genre de vie, comme la Beauce ou le Caux.
    7: Nom de l'habitant, puis du territoire d'un pagus gallo-romain, le mot s'est élargi à l'espace de la nation sans perdre son échelle locale, sensible dans « paysan ».
  childExample: L'Italie est un pays qui a la forme d'une botte.
  example: Un visa est exigé pour franchir la frontière de ce pays.
  otherSenses:
    - { minLevel: 2, text: "Région ou village, en particulier celui où l'on est né." }
  plainEtymology: Vient d'un mot latin qui désignait un coin de campagne.
  etymology: Du bas latin pagensis, « habitant d'un canton », dérivé de pagus, « canton rural ».
  etymons: [{ dictId: latin, headword: pagensis, meaning: habitant d'un canton }, { dictId: latin, headword: pagus, meaning: canton }]
  synonyms: [nation, État, contrée]
  family: [paysan, paysage, dépayser]

- headword: peau
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qui recouvre tout ton corps et te fait sentir les caresses.
    2: Enveloppe souple du corps des humains et des animaux.
    3: Organe qui revêt le corps, le protège et perçoit le contact, la chaleur et la douleur.
    4: Enveloppe vivante du corps, à la fois protection et surface où se lisent l'âge et les émotions.
    5: Revêtement du corps, qui figure la vie que l'on sauve ou l'identité dont on change. « Épiderme » n'en désigne proprement que la couche superficielle.
    6: En histologie, organe de revêtement formé d'un épiderme kératinisé et d'un derme conjonctif reposant sur l'hypoderme ; il sert de barrière et participe à la thermorégulation.
    7: Le nom de l'enveloppe du corps continue pellis, la dépouille de l'animal, qui a évincé cutis pour l'homme ; ce dernier reparaît dans le savant « cutané ».
  childExample: Je mets de la crème pour que le soleil ne brûle pas ma peau.
  example: Le dermatologue soigne les maladies de la peau.
  otherSenses:
    - { minLevel: 1, text: "Ce qui recouvre un fruit et que l'on épluche." }
    - { minLevel: 2, text: "Cuir ou fourrure d'un animal." }
  plainEtymology: Vient d'un mot latin qui désignait la fourrure ou le cuir des bêtes.
  etymology: Du latin pellis, « peau d'animal », par l'ancien français pel.
  etymons: [{ dictId: latin, headword: pellis, meaning: peau d'animal }]
  synonyms: [épiderme, tégument]
  family: [pelisse, pellicule, peaufiner]
  forms: [peaux]

- headword: peine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😢
  levels:
    1: Ce que tu sens quand tu as le cœur gros et envie de pleurer.
    2: Tristesse causée par un événement ou par une personne.
    3: Souffrance morale due à une perte, à une déception ou à une parole blessante.
    4: Douleur intime, souvent retenue, que l'on éprouve pour soi ou par sympathie pour autrui.
    5: Souffrance de l'âme rapportée à une cause précise, à la différence de la mélancolie ; moins vive que la douleur, elle se montre moins que le chagrin.
    6: Dans la morale utilitariste de Bentham, tout état de souffrance, compté négativement face au plaisir et évalué notamment selon son intensité et sa durée.
    7: Du prix payé pour un meurtre, sens du grec ποινή, le mot est passé au châtiment, puis au tourment, d'où se sont détachés l'effort et le chagrin.
  childExample: Léa pleure, car le départ de son amie lui fait de la peine.
  example: C'est avec une immense peine que nous avons appris son décès.
  otherSenses:
    - { minLevel: 2, text: "Effort que demande une chose difficile." }
    - { minLevel: 2, text: "Punition décidée par un tribunal." }
    - { minLevel: 2, text: "« À peine » veut dire presque pas, ou depuis très peu de temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « punition ».
  etymology: Du latin poena, « châtiment », emprunté au grec ποινή, « prix du sang ».
  etymons: [{ dictId: latin, headword: poena, meaning: châtiment }, { dictId: greek, headword: ποινή, meaning: prix du sang }]
  synonyms: [chagrin, tristesse, affliction]
  family: [peiner, pénible, pénal]

- headword: pensée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 💭
  levels:
    1: Ce que tu te dis dans ta tête, sans parler.
    2: Idée ou image qui vient à l'esprit.
    3: Activité de l'esprit qui forme et relie des idées ; résultat de cette activité.
    4: Ce que l'esprit conçoit intérieurement et que les mots peuvent traduire, dépasser ou dissimuler.
    5: Faculté de concevoir et, par métonymie, son produit, jusqu'à la doctrine d'un auteur. Elle peut être spontanée, alors que la réflexion suppose un retour attentif.
    6: En psychologie cognitive, traitement de représentations mentales par lequel un sujet catégorise, raisonne et décide ; Piaget en a décrit la construction par stades chez l'enfant.
    7: Activité de l'esprit, que Descartes étend à tout ce dont nous avons conscience, vouloir et sentir compris ; Frege réserve le terme au contenu objectif susceptible de vérité.
  childExample: Dans une bande dessinée, la bulle en forme de nuage montre la pensée du personnage.
  example: Pardonnez-moi, mes mots ont dépassé ma pensée.
  otherSenses:
    - { minLevel: 1, text: "Petite fleur des jardins aux pétales veloutés, souvent violets ou jaunes." }
    - { minLevel: 4, text: "Ensemble des idées d'un auteur, d'une école ou d'une époque." }
  plainEtymology: Vient du verbe « penser », né d'un mot latin qui veut dire « peser ».
  etymology: Participe passé substantivé de penser, du latin pensare, « peser, apprécier ».
  etymons: [{ dictId: latin, headword: pensare, meaning: peser }]
  synonyms: [idée, réflexion]
  family: [penser, penseur, pensif, arrière-pensée]

- headword: penser
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤔
  levels:
    1: Avoir des idées ou des images dans sa tête.
    2: Se servir de son esprit pour former des idées.
    3: Former et combiner des idées, exercer son jugement.
    4: Exercer son esprit, avec, en emploi absolu, l'idée d'un jugement personnel et indépendant.
    5: Concevoir par l'esprit et, par affaiblissement, avoir un avis. Suppose moins d'application que « réfléchir » et moins d'abandon que « songer ».
    6: En philosophie kantienne, unir des représentations au moyen de concepts, ce qui ne suffit pas à connaître, car la connaissance exige aussi une intuition de l'objet.
    7: Doublet savant de « peser », le verbe figure l'activité de l'esprit comme une pesée ; il a supplanté l'ancien cuidier, issu de cogitare, dont reste « outrecuidance ».
  childExample: Je n'arrête pas de penser à mon anniversaire, je n'ai que ça en tête.
  example: La philosophie apprend à penser par soi-même.
  otherSenses:
    - { minLevel: 1, text: "Croire quelque chose, avoir un avis." }
    - { minLevel: 1, text: "Ne pas oublier de faire quelque chose." }
    - { minLevel: 2, text: "Avoir l'intention de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « peser », comme on pèse le pour et le contre.
  etymology: Du latin pensare, « peser, apprécier », fréquentatif de pendere, « peser ».
  etymons: [{ dictId: latin, headword: pensare, meaning: peser }]
  synonyms: [réfléchir, songer, raisonner]
  family: [pensée, penseur, pensif, impensable]

- headword: perdre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus retrouver une chose, comme un gant tombé dans la rue.
    2: Ne plus avoir ce que l'on avait.
    3: Être privé, pour un temps ou pour toujours, d'un bien, d'une qualité ou d'un avantage.
    4: Cesser d'avoir quelque chose, le plus souvent malgré soi, par négligence ou par malchance.
    5: Être dépossédé d'un objet ou, au figuré, d'une faculté, d'un espoir. La privation peut être définitive, alors qu'« égarer » laisse attendre qu'on retrouvera la chose.
    6: En économie comportementale, voir son avoir tomber sous un point de référence ; selon Kahneman et Tversky, cela affecte davantage qu'un gain de même montant.
    7: Le sens subi, cesser d'avoir, domine aujourd'hui le sens actif du latin, causer la ruine, encore courant dans la tragédie classique où l'on jure de perdre un rival.
  childExample: Ta poche est trouée, tu vas perdre tes billes !
  example: Si l'usine ferme, trois cents salariés vont perdre leur emploi.
  otherSenses:
    - { minLevel: 1, text: "Être battu dans un jeu, un match ou un combat." }
    - { minLevel: 1, text: "« Se perdre », c'est ne plus trouver son chemin." }
    - { minLevel: 2, text: "Être séparé d'un proche par la mort." }
    - { minLevel: 2, text: "Mal employer son temps, le gaspiller." }
  plainEtymology: Vient d'un mot latin qui voulait aussi dire « détruire ».
  etymology: Du latin perdere, « ruiner », puis « faire une perte ».
  etymons: [{ dictId: latin, headword: perdere, meaning: ruiner }]
  synonyms: [égarer]
  family: [perte, perdant, perdition, éperdu]

- headword: père
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👨‍👧
  levels:
    1: Le papa d'un enfant.
    2: Homme qui a un ou plusieurs enfants.
    3: Homme qui a engendré ou adopté un enfant.
    4: Parent masculin, figure à laquelle la tradition associe la protection, l'autorité et la transmission du nom.
    5: Ascendant masculin au premier degré et, au figuré, fondateur. Le mot implique un rôle social et affectif dont « géniteur » fait abstraction.
    6: En droit de la famille, homme envers qui la filiation est établie, par présomption s'il est le mari de la mère, par reconnaissance, possession d'état ou jugement.
    7: Nom indo-européen du parent masculin, d'abord social et religieux plus que biologique ; le pater familias romain est un chef de maison, même sans enfant.
  childExample: Mon oncle est le frère de mon père, pas celui de ma mère.
  example: Devenu père de jumeaux, il a pris un congé de paternité.
  otherSenses:
    - { minLevel: 3, text: "Créateur ou fondateur d'une œuvre, d'une science, d'une institution." }
    - { minLevel: 3, text: "Titre donné à un prêtre ou à certains religieux." }
  plainEtymology: Vient du mot latin « pater », que l'on retrouve dans « paternel ».
  etymology: Du latin pater, « père, chef de famille ».
  etymons: [{ dictId: latin, headword: pater, meaning: père }]
  synonyms: [papa, géniteur]
  family: [paternel, paternité, grand-père, compère]

- headword: permettre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire oui à quelqu'un qui demande s'il peut faire quelque chose.
    2: Donner le droit de faire quelque chose.
    3: Laisser à quelqu'un la liberté d'agir, ne pas s'y opposer.
    4: Consentir à un acte que l'on aurait l'autorité d'interdire.
    5: Laisser faire et, avec un sujet inanimé, rendre possible. Moins officiel qu'« autoriser », le verbe exprime un accord que « tolérer » ne donne pas.
    6: En logique déontique, déclarer une action licite, soit au sens faible, par absence d'interdiction, soit au sens fort, par une norme expresse.
    7: Le latin permittere, laisser aller jusqu'au bout, disait déjà l'autorisation ; le français l'étend aux circonstances favorables et en tire, au pronominal, une formule de politesse.
  childExample: Papa veut bien me permettre de veiller tard samedi.
  example: Le médecin refuse de lui permettre de quitter l'hôpital.
  otherSenses:
    - { minLevel: 2, text: "Rendre une chose possible, en donner le moyen." }
    - { minLevel: 3, text: "« Se permettre », c'est prendre la liberté ou avoir les moyens de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « laisser aller ».
  etymology: Du latin permittere, « laisser aller, autoriser », composé de mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: permittere, meaning: laisser aller }, { dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [autoriser, accepter, tolérer]
  family: [permis, permission, permissif]

- headword: personne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧑
  levels:
    1: Un homme, une femme ou un enfant.
    2: Être humain, quel que soit son âge ou son sexe.
    3: Être humain considéré en particulier, avec son identité propre.
    4: Être humain envisagé comme un sujet conscient, unique et digne de respect.
    5: Être humain pris dans son unité physique et morale. Le mot lui reconnaît une dignité, là où « individu » ne compte qu'un élément d'un ensemble.
    6: En droit, tout sujet titulaire de droits et d'obligations, dit physique s'il est un être humain, moral s'il s'agit d'un groupement comme une société.
    7: Du masque de théâtre latin au rôle, puis au sujet raisonnable, la notion s'est forgée dans le droit romain et la théologie trinitaire ; Kant en fait une fin en soi.
  childExample: Ce lit étroit est fait pour une seule personne.
  example: Le menu coûte trente euros par personne.
  otherSenses:
    - { partOfSpeech: pronoun, minLevel: 1, text: "Aucun être humain, pas un seul." }
    - { minLevel: 2, text: "En grammaire, forme qui indique qui parle, à qui l'on parle ou de qui l'on parle." }
  plainEtymology: Vient d'un mot latin qui désignait le masque des acteurs.
  etymology: Du latin persona, « masque de théâtre », puis « rôle » et « individu ».
  etymons: [{ dictId: latin, headword: persona, meaning: masque de théâtre }]
  synonyms: [individu, être, humain]
  family: [personnage, personnel, personnalité, personnifier]

- headword: personnel
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui est à toi et rien qu'à toi, comme ta brosse à dents.
    2: Qui appartient à quelqu'un en particulier.
    3: Qui est propre à un individu ou ne concerne que lui.
    4: Propre à quelqu'un, avec une nuance d'intimité pour une affaire, d'originalité pour un style.
    5: Attaché à un être singulier, dont il porte la marque. « Individuel » s'oppose seulement à « collectif », sans impliquer ce lien avec l'identité.
    6: En droit des données, qualifie le caractère de toute information se rapportant à un individu identifié ou identifiable, fût-ce indirectement par un numéro.
    7: Relatif à la personne ; d'abord technique chez les juristes et les grammairiens latins, l'adjectif a aussi signifié « égoïste », valeur que conserve la langue du sport.
  childExample: Ne lis pas mon journal intime, c'est personnel !
  example: Je parle ici à titre personnel, et non au nom de l'association.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ensemble des gens qui travaillent dans une entreprise ou un service." }
    - { minLevel: 2, text: "En grammaire, se dit des pronoms comme « je », « tu » ou « elle »." }
  plainEtymology: Vient d'un mot latin de la famille de « personne ».
  etymology: Du latin personalis, « relatif à la personne », dérivé de persona.
  etymons: [{ dictId: latin, headword: personalis, meaning: relatif à la personne }]
  synonyms: [individuel, privé, propre]
  family: [personne, personnellement, personnaliser, impersonnel]
  forms: [personnelle]

- headword: perte
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui arrive quand ton doudou disparaît et que tu ne l'as plus.
    2: Fait de ne plus avoir une chose que l'on avait.
    3: Privation d'un bien, d'une faculté ou d'un être cher.
    4: Disparition de ce à quoi l'on tenait, ressentie comme un dommage ou un vide.
    5: Fait d'être dépossédé et, par métonymie, ce qui a disparu. Suppose une possession antérieure, que « manque » n'implique pas.
    6: Privation de ce qu'on possédait ; en comptabilité, excédent des charges d'un exercice sur ses produits, qui vient diminuer les capitaux propres.
    7: Ancien participe de perdere, le nom dit la privation subie, mais garde dans « courir à sa perte » l'idée de ruine, que « perdition » a portée sur le plan religieux.
  childExample: Tom a cherché partout, il ne se console pas de la perte de son doudou.
  example: En cas de perte ou de vol de votre carte, prévenez la banque.
  otherSenses:
    - { minLevel: 2, text: "Gaspillage de temps, d'énergie ou de matière." }
    - { minLevel: 3, text: "Somme d'argent qu'une affaire coûte au lieu de la rapporter." }
    - { minLevel: 3, text: "Au pluriel, soldats tués, blessés ou disparus au combat." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose perdue ».
  etymology: D'un participe passé féminin, pris comme nom, du latin perdere, « perdre ».
  etymons: [{ dictId: latin, headword: perdere, meaning: perdre }]
  synonyms: [disparition, privation]
  family: [perdre, perdant, déperdition]

- headword: petit
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤏
  levels:
    1: Qui prend peu de place, comme une souris à côté d'un éléphant.
    2: Qui n'est pas grand, dont la taille est faible.
    3: Dont les dimensions sont inférieures à la moyenne.
    4: De taille réduite, avec selon le ton une nuance de tendresse, de modestie ou de mépris.
    5: Faible en dimensions et, au figuré, en rang ou en valeur. Constate un écart à la norme, quand « exigu » dénonce une insuffisance.
    6: En sémantique, adjectif gradable situant un objet sous la taille normale de sa classe de comparaison ; un petit éléphant reste ainsi un gros animal.
    7: Ce mot expressif a remplacé en Gaule le latin parvus pour dire la faible taille, tandis que l'ancien comparatif minor survivait dans « moindre ».
  childExample: J'ai grandi, mon pantalon est devenu trop petit.
  example: Le Vatican est le plus petit État du monde.
  otherSenses:
    - { minLevel: 1, text: "Qui est encore très jeune." }
    - { minLevel: 2, text: "Qui a peu d'importance ou peu de force." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Jeune enfant, ou bébé d'un animal." }
  plainEtymology: Vient d'un très vieux mot, sans doute né du langage des enfants.
  etymology: Formation gallo-romane sur un radical expressif évoquant la petitesse, présent dans le bas latin pitinnus.
  synonyms: [menu, minuscule, réduit]
  family: [petitesse, petitement, rapetisser]
  forms: [petite]

- headword: peuple
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Tous les gens d'un même pays, comme les Français ou les Japonais.
    2: Ensemble de personnes qui partagent un pays, une histoire ou des coutumes.
    3: Communauté humaine unie par un territoire, une culture ou des institutions.
    4: Collectivité consciente d'un destin commun, que le discours politique invoque comme source de légitimité.
    5: Communauté entière ou, par restriction, sa partie modeste face aux élites. Suppose une unité que « population », terme de dénombrement, ignore.
    6: En droit constitutionnel, ensemble des citoyens, titulaire de la souveraineté, qu'il exerce en France par ses représentants et par le référendum.
    7: Le mot réunit trois collectivités que les Anciens pouvaient distinguer, le corps civique (populus), les humbles (plebs) et la communauté d'origine (ἔθνος), d'où sa constante ambiguïté politique.
  childExample: Du haut de son balcon, le roi parle à son peuple.
  example: En démocratie, la souveraineté appartient au peuple.
  otherSenses:
    - { minLevel: 3, text: "Partie la plus nombreuse et la moins favorisée d'une société." }
  plainEtymology: Vient d'un mot latin qui désignait l'ensemble des citoyens.
  etymology: Du latin populus, « ensemble des citoyens » ; on lit poblo en 842 dans les Serments de Strasbourg.
  etymons: [{ dictId: latin, headword: populus, meaning: peuple }]
  synonyms: [nation, population]
  family: [peupler, peuplade, populaire, dépeupler]

- headword: peur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😨
  levels:
    1: Ce qui te fait trembler quand tu te crois en danger.
    2: Émotion désagréable que l'on ressent devant un danger.
    3: Émotion provoquée par une menace réelle ou imaginée.
    4: Trouble qui saisit devant une menace et pousse à fuir ou paralyse, souvent en dépit de la raison.
    5: Émotion face au danger, affaiblie en simple regret dans la politesse. Plus physique que la crainte, elle a un objet déterminé, contrairement à l'angoisse.
    6: En neurosciences, réponse défensive à une menace, impliquant l'amygdale et le système sympathique, qui prépare l'organisme à la fuite, au combat ou à l'immobilité.
    7: Le latin pavor disait l'épouvante ; devenu le nom ordinaire de l'émotion du danger, son héritier a laissé les degrés extrêmes à « effroi » et à « terreur ».
  childExample: Mon frère dort avec une veilleuse parce qu'il a peur du noir.
  example: L'accident a fait plus de peur que de mal.
  plainEtymology: Vient d'un mot latin qui veut dire « grande frayeur ».
  etymology: Du latin pavor, « effroi », par son accusatif pavorem.
  etymons: [{ dictId: latin, headword: pavor, meaning: effroi }]
  synonyms: [crainte, frayeur, effroi]
  family: [peureux, apeuré, peureusement]

- headword: photo
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📷
  levels:
    1: Image que l'on prend avec un appareil ou un téléphone.
    2: Image d'une personne ou d'une chose réelle, enregistrée par un appareil.
    3: Image fixe obtenue par l'action de la lumière sur une pellicule ou un capteur.
    4: Image qui fige un instant et à laquelle on prête une valeur de souvenir ou de preuve.
    5: Image issue d'une prise de vue. La forme abrégée appartient à l'usage quotidien, « photographie » convenant mieux à l'art et « cliché » au métier.
    6: En sémiotique, image produite par une empreinte lumineuse, qui relève de l'indice selon Peirce, puisqu'elle est physiquement causée par ce qu'elle montre.
    7: L'abréviation, répandue avec la pratique amateur, ne garde de l'« écriture par la lumière » que la lumière ; Barthes voit dans cette image l'attestation d'un « ça-a-été ».
  childExample: Souriez et ne bougez plus, je prends une photo !
  example: Le passeport exige une photo d'identité récente sur fond clair.
  otherSenses:
    - { minLevel: 2, text: "Art ou loisir qui consiste à prendre des images avec un appareil." }
  plainEtymology: C'est le début de « photographie », qui veut dire « écriture par la lumière ».
  etymology: Abréviation de photographie, formé sur le grec φῶς, « lumière », et γράφω, « écrire ».
  etymons: [{ dictId: greek, headword: φῶς, meaning: lumière }, { dictId: greek, headword: γράφω, meaning: écrire }]
  synonyms: [photographie, cliché]
  family: [photographe, photographier, photogénique]

- headword: pièce
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧩
  levels:
    1: Un des morceaux qui vont ensemble, comme dans un puzzle.
    2: Chacun des éléments qui forment un jeu, une machine ou une collection.
    3: Élément distinct d'un ensemble, que l'on peut compter, assembler ou remplacer.
    4: Partie d'un tout qui possède sa forme et sa fonction, et vaut parfois pour elle-même.
    5: Élément d'un ensemble, puis objet complet pris comme unité. Elle a des contours voulus, alors que le morceau et le fragment résultent d'une rupture.
    6: En construction mécanique, solide élémentaire d'un assemblage, défini par un matériau, des cotes et des tolérances qui le rendent interchangeable.
    7: Du sens gaulois de morceau, conservé dans « mettre en pièces », le mot est passé à celui d'unité, d'où la monnaie, la chambre, le document et l'œuvre dramatique.
  childExample: Il manque une pièce pour finir mon puzzle.
  example: Le garagiste attend une pièce de rechange pour réparer le moteur.
  otherSenses:
    - { minLevel: 1, text: "Partie d'une maison entourée de murs, comme la chambre ou le salon." }
    - { minLevel: 1, text: "Petit rond de métal qui sert à payer." }
    - { minLevel: 2, text: "Histoire écrite pour être jouée au théâtre." }
    - { minLevel: 3, text: "Document qui sert à prouver quelque chose." }
  plainEtymology: Vient d'un mot gaulois qui veut dire « morceau ».
  etymology: D'un mot gaulois signifiant « morceau », passé dans le latin médiéval sous la forme petia.
  synonyms: [élément, morceau, partie]
  family: [piécette, rapiécer, dépecer]

- headword: pied
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦶
  levels:
    1: Partie du corps, au bout de la jambe, que tu mets dans ta chaussure.
    2: Partie du corps qui touche le sol et sert à marcher.
    3: Extrémité du membre inférieur, articulée à la jambe par la cheville.
    4: Extrémité sur laquelle le corps prend appui, associée dans bien des locutions à l'équilibre ou à l'humilité.
    5: Extrémité de la jambe et, par catachrèse, support d'un meuble ou base d'un relief. Se dit aussi des bêtes à sabots, les autres ayant des pattes.
    6: En anatomie, segment distal du membre inférieur, dont les vingt-six os, répartis entre tarse, métatarse et phalanges, forment une voûte adaptée à la bipédie.
    7: Nom indo-européen de l'organe de la marche, qui mesurait dès l'Antiquité le terrain et le vers ; son d muet a été ajouté à l'ancien pié d'après le latin.
  childExample: Cendrillon glisse son pied dans la pantoufle.
  example: Faute de bus, elle a parcouru les cinq kilomètres à pied.
  otherSenses:
    - { minLevel: 1, text: "Partie sur laquelle tient un meuble ou un objet." }
    - { minLevel: 2, text: "Bas d'une montagne, d'un mur ou d'un arbre." }
    - { minLevel: 3, text: "Mesure de longueur d'environ trente centimètres." }
    - { minLevel: 4, text: "Groupe de syllabes formant l'unité rythmique d'un vers grec ou latin." }
  plainEtymology: Vient d'un mot latin que l'on retrouve dans « pédale ».
  etymology: Du latin pes, « pied », par son accusatif pedem.
  etymons: [{ dictId: latin, headword: pes, meaning: pied }]
  family: [piéton, piétiner, trépied, pédale]

- headword: piège
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪤
  levels:
    1: Objet ou trou caché qui sert à attraper un animal.
    2: Appareil que l'on dissimule pour capturer un animal par surprise.
    3: Dispositif destiné à prendre un animal, souvent à l'aide d'un appât.
    4: Engin de capture dont l'efficacité tient à son apparence inoffensive.
    5: Dispositif de capture et, au figuré, ruse ou difficulté cachée. À la différence du guet-apens, il n'exige pas la présence de celui qui le tend.
    6: En écologie de terrain, dispositif qui capture ou enregistre la faune en l'absence de l'observateur, pour inventorier les espèces ou estimer leurs effectifs.
    7: D'abord lien qui retient le pied, selon le latin pedica, le mot s'est étendu à tout moyen de prendre par ruse ; la même entrave se cache dans « empêcher ».
  childExample: Attirée par le fromage, la souris s'est prise au piège.
  example: Le braconnier avait tendu un piège à l'entrée du terrier.
  otherSenses:
    - { minLevel: 2, text: "Ruse préparée pour tromper ou surprendre quelqu'un." }
    - { minLevel: 2, text: "Difficulté cachée dans un exercice ou une question." }
  plainEtymology: Vient d'un mot latin qui désignait un lien pour attraper les pieds.
  etymology: Du latin pedica, « entrave, lacet », dérivé de pes, « pied ».
  etymons: [{ dictId: latin, headword: pedica, meaning: entrave }, { dictId: latin, headword: pes, meaning: pied }]
  synonyms: [traquenard, chausse-trape]
  family: [piéger, piégeur, piégeage]

- headword: piéger
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Attraper un animal avec une cage ou un filet bien caché.
    2: Attraper un animal ou tromper une personne grâce à une ruse.
    3: Capturer au moyen d'un dispositif dissimulé ; mettre par ruse dans une situation sans issue.
    4: Amener une proie ou un adversaire à se prendre lui-même, en exploitant sa confiance.
    5: Prendre une bête par un engin et, au figuré, acculer quelqu'un par surprise. Ajoute à « tromper » l'impossibilité de se dégager.
    6: Prendre et retenir captif ; en physique, confiner des particules dans une région réduite, par exemple des ions par des champs électriques ou des atomes froids par des lasers.
    7: Terme de chasse signifiant prendre par un engin caché, le verbe a gagné la guerre, où son objet devient la chose minée, puis les sciences, où toute ruse disparaît.
  childExample: Le fermier cache une cage près du poulailler pour piéger le renard.
  example: L'inspecteur cherche à piéger le suspect par une question d'apparence anodine.
  otherSenses:
    - { minLevel: 3, text: "Munir un objet ou un lieu d'un explosif dissimulé." }
  plainEtymology: Vient du mot « piège », un cousin du mot « pied ».
  etymology: Dérivé de piège, du latin pedica, « entrave ».
  etymons: [{ dictId: latin, headword: pedica, meaning: entrave }]
  synonyms: [attraper, capturer, coincer]
  family: [piège, piégeur, piégeage]

- headword: pierre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪨
  levels:
    1: Morceau de rocher, dur et lourd, que l'on trouve par terre.
    2: Matière dure tirée du sol, qui sert à construire ; morceau de cette matière.
    3: Matière minérale solide, en masse ou en fragments, employée notamment pour bâtir et sculpter.
    4: Matière minérale dure, qui évoque la durée, mais aussi la froideur et l'insensibilité.
    5: Minéral considéré comme bloc ou matériau et, par métonymie, l'immobilier. La roche est la masse naturelle, le caillou un simple fragment.
    6: En architecture, roche extraite pour bâtir, dite de taille quand ses faces sont dressées pour l'appareil ; elle résiste bien à la compression, mal à la traction.
    7: Emprunté au grec, petra, le rocher, a évincé lapis comme nom courant de la matière minérale ; l'Évangile en tire le jeu de mots sur le nom du premier apôtre.
  childExample: Je cherche une pierre bien plate pour faire des ricochets.
  example: La façade de l'immeuble est en pierre de taille.
  otherSenses:
    - { minLevel: 2, text: "Minéral rare et brillant dont on fait des bijoux." }
  plainEtymology: Vient d'un mot grec, passé par le latin, qui veut dire « rocher ».
  etymology: Du latin petra, « roche », emprunté au grec πέτρα.
  etymons: [{ dictId: latin, headword: petra, meaning: roche }, { dictId: greek, headword: πέτρα, meaning: rocher }]
  synonyms: [caillou, roche, roc]
  family: [pierreux, pierreries, empierrer, pétrifier]

- headword: pire
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Encore plus mauvais, comme une grosse grippe à côté d'un petit rhume.
    2: Plus mauvais ou plus grave qu'autre chose.
    3: Plus mauvais, plus pénible ou plus nuisible ; avec l'article, le plus mauvais de tous.
    4: Qui l'emporte dans le mal, en laissant entendre que l'autre terme n'est déjà pas bon.
    5: Comparatif de « mauvais », préféré pour les maux et les situations, « plus mauvais » l'étant pour une qualité défectueuse. L'adverbe correspondant est « pis ».
    6: En morphologie, comparatif synthétique et supplétif signifiant « plus mauvais » ; comme « meilleur », il contient déjà le degré, d'où la condamnation de « plus pire ».
    7: Héritier de peior, « plus mauvais », c'est l'un des rares cas sujets de l'ancien français à avoir survécu ; le cas régime pieur a disparu à la fin du Moyen Âge.
  childExample: Hier il pleuvait, mais aujourd'hui c'est encore pire, il grêle !
  example: Le remède s'est révélé pire que le mal.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce qui peut arriver de plus grave." }
  plainEtymology: Vient d'un mot latin qui veut dire « plus mauvais ».
  etymology: Du latin peior, qui sert de comparatif à malus, « mauvais ».
  etymons: [{ dictId: latin, headword: peior, meaning: plus mauvais }]
  family: [empirer, pis, péjoratif]

- headword: piste
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Chemin préparé pour skier, courir, faire du vélo ou faire décoller les avions.
    2: Terrain ou chemin aménagé pour un sport ou pour certains véhicules.
    3: Voie ou surface réservée à une activité, comme la course, la danse ou l'atterrissage.
    4: Tracé délimité où l'on évolue, et dont on ne sort pas sans risque.
    5: Voie marquée par le passage ou aménagée pour un usage ; au figuré, direction de recherche. Contrairement à la route, elle ne relie pas forcément deux lieux.
    6: Terrain aménagé pour un type de déplacement ; en aéronautique, aire rectangulaire de décollage et d'atterrissage, numérotée d'après son orientation magnétique exprimée en dizaines de degrés.
    7: Terme de manège pris à l'italien, le mot nomme d'abord la ligne que foulent les chevaux ; de là viennent à la fois la trace suivie et le parcours aménagé.
  childExample: L'avion roule sur la piste avant de décoller.
  example: Seuls les skieurs confirmés se risquent sur cette piste noire.
  otherSenses:
    - { minLevel: 1, text: "Suite de traces laissées par un animal ou une personne." }
    - { minLevel: 2, text: "Ensemble d'indices qui guident une recherche." }
    - { minLevel: 3, text: "Chacune des parties d'un enregistrement sonore." }
  plainEtymology: Vient d'un mot italien qui désignait la trace des pas des chevaux.
  etymology: De l'italien pista, « trace », qui remonte au bas latin pistare, « piler ».
  etymons: [{ dictId: latin, headword: pistare, meaning: piler }]
  synonyms: [voie, circuit, parcours]
  family: [pister, pisteur, dépister]

- headword: pitié
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu ressens devant un animal blessé que tu voudrais aider.
    2: Tristesse que l'on éprouve devant le malheur des autres.
    3: Sentiment qui rend sensible à la souffrance d'autrui et porte à la soulager.
    4: Émotion devant la détresse d'un autre, parfois teintée d'une condescendance qui blesse.
    5: Sensibilité au malheur d'autrui, pouvant tourner au mépris. Elle maintient une distance avec celui qui souffre, que la compassion prétend abolir.
    6: Dans la Poétique d'Aristote, émotion suscitée par un malheur immérité ; avec la crainte, elle est le ressort de la tragédie et de la catharsis.
    7: Doublet populaire de « piété », le mot doit au latin chrétien son sens de compassion ; Rousseau en fait une répugnance naturelle à voir souffrir, antérieure à la réflexion.
  childExample: Le chasseur eut pitié de Blanche-Neige et la laissa partir.
  example: Les vainqueurs se montrèrent sans pitié envers les prisonniers.
  plainEtymology: Vient du même mot latin que « piété », qui a pris le sens de « bonté ».
  etymology: Du latin pietas, « sens du devoir envers les dieux et les parents », puis « bonté, compassion ».
  etymons: [{ dictId: latin, headword: pietas, meaning: piété }]
  synonyms: [compassion, commisération, miséricorde]
  family: [pitoyable, impitoyable, apitoyer, piteux]

- headword: place
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Endroit où tu t'assois en classe, ou endroit où tu ranges un objet.
    2: Endroit occupé par quelqu'un ou par quelque chose.
    3: Portion d'espace qu'une personne ou une chose occupe ou peut occuper.
    4: Endroit qui revient à quelqu'un ou à quelque chose dans un ordre établi.
    5: Espace assigné et, au figuré, rang ou emploi. À la différence du lieu, elle se définit par son occupant et peut se prendre, se céder ou rester vacante.
    6: Endroit ou rang que l'on occupe ; dans l'analyse des interactions, position haute ou basse d'un locuteur face à l'autre, que chaque prise de parole confirme ou renégocie.
    7: Partie de la large rue grecque, puis de l'espace public découvert, la notion s'est généralisée à tout espace occupé, au point de concurrencer « lieu » dans « à la place de ».
  childExample: Remets ce livre à sa place, sur l'étagère.
  example: Dans le bus, il a cédé sa place à une dame âgée.
  otherSenses:
    - { minLevel: 1, text: "Grand espace entouré de maisons, où arrivent plusieurs rues." }
    - { minLevel: 1, text: "Espace libre où l'on peut mettre quelque chose." }
    - { minLevel: 2, text: "Rang obtenu dans un classement." }
    - { minLevel: 3, text: "Emploi occupé par un salarié." }
  plainEtymology: Vient d'un mot latin qui veut dire « rue large ».
  etymology: Du latin platea, « rue large », emprunté au féminin du grec πλατύς, « large ».
  etymons: [{ dictId: latin, headword: platea, meaning: rue large }, { dictId: greek, headword: πλατύς, meaning: large }]
  synonyms: [emplacement, endroit, position]
  family: [placer, déplacer, remplacer, emplacement]

- headword: placer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre une chose au bon endroit, comme un pion sur sa case.
    2: Mettre quelqu'un ou quelque chose à un endroit choisi.
    3: Installer en un lieu, à un rang ou dans une situation déterminés.
    4: Mettre à un endroit précis, avec une intention d'ordre ou d'efficacité.
    5: Assigner un emplacement et, au figuré, un emploi ou un objet à sa confiance. Suppose un choix que « mettre » et « poser » n'expriment pas.
    6: En géométrie repérée, marquer un point à l'endroit que fixent ses coordonnées, opération inverse de leur lecture sur le graphique.
    7: Dérivé tardif de « place », le verbe dit l'attribution d'un lieu ; il a suivi le nom vers le rang et l'emploi, avant de s'appliquer aux capitaux.
  childExample: Pour commencer la partie, il faut placer son pion sur la case départ.
  example: La maîtresse de maison ne sait comment placer ses invités autour de la table.
  otherSenses:
    - { minLevel: 3, text: "Confier ou investir de l'argent pour qu'il rapporte." }
    - { minLevel: 3, text: "Réussir à glisser un mot dans une conversation." }
  plainEtymology: Vient du mot « place ».
  etymology: Dérivé de place, du latin platea, « rue large ».
  etymons: [{ dictId: latin, headword: platea, meaning: rue large }]
  synonyms: [mettre, installer, disposer]
  family: [place, placement, déplacer, replacer]

- headword: plage
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏖️
  levels:
    1: Endroit couvert de sable, au bord de la mer, où l'on fait des châteaux.
    2: Étendue de sable ou de galets au bord de l'eau.
    3: Rivage en pente douce, formé de sable ou de galets.
    4: Rivage bas et découvert, associé aux vacances, à la baignade et à l'oisiveté.
    5: Bord de mer plat et, par analogie, étendue comprise entre deux limites. Évoque les loisirs, quand « grève » suggère un rivage nu et solitaire.
    6: En géomorphologie, accumulation littorale de sédiments meubles, sans cesse remaniée par la houle, qui s'engraisse par beau temps et s'amaigrit lors des tempêtes.
    7: Longtemps terme de marins pour un rivage bas et sans abri, le mot a changé de valeur avec la vogue des bains de mer, jusqu'à entrer dans le nom des stations.
  childExample: Nous construisons un château de sable sur la plage.
  example: En août, la plage disparaît sous les serviettes et les parasols.
  otherSenses:
    - { minLevel: 3, text: "Durée réservée dans un emploi du temps." }
    - { minLevel: 4, text: "Ensemble des valeurs comprises entre deux limites." }
  plainEtymology: Vient d'un mot italien qui veut dire « pente douce ».
  etymology: Généralement rattaché à l'italien piaggia, « pente, rivage », et au grec πλάγιος, « oblique » ; le latin plaga, « étendue », a pu s'y mêler.
  etymons: [{ dictId: greek, headword: πλάγιος, meaning: oblique }]
  synonyms: [grève, rivage]
  family: [plagiste]

- headword: plaindre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être triste pour quelqu'un qui a mal et lui dire « mon pauvre ! ».
    2: Avoir de la peine pour une personne malheureuse.
    3: Éprouver ou témoigner de la compassion pour quelqu'un.
    4: Juger quelqu'un malheureux et s'en émouvoir, sans nécessairement lui venir en aide.
    5: Considérer avec pitié, parfois par ironie. On peut le faire de loin et à l'insu de l'intéressé, tandis que « consoler » suppose d'agir sur sa peine.
    6: En philosophie morale, reconnaître le malheur d'autrui en s'y sachant exposé ; pour le Rousseau de l'Émile, on ne plaint que les maux dont on ne se croit pas exempt.
    7: Du geste de deuil latin, se frapper la poitrine, le verbe est passé à la lamentation, puis à la compassion ; le pronominal a pris la voie du grief et de la justice.
  childExample: Tu as eu trois desserts, je ne vais pas te plaindre !
  example: Ce malheureux est plus à plaindre qu'à blâmer.
  otherSenses:
    - { minLevel: 1, text: "« Se plaindre », c'est dire qu'on a mal ou qu'on n'est pas content." }
  plainEtymology: Vient d'un mot latin qui veut dire « se frapper la poitrine de chagrin ».
  etymology: Du latin plangere, « frapper », d'où « se frapper la poitrine, se lamenter ».
  etymons: [{ dictId: latin, headword: plangere, meaning: se frapper la poitrine }]
  synonyms: [compatir, s'apitoyer]
  family: [plainte, plaintif, plaignant, complainte]

- headword: plaire
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Rendre quelqu'un content, comme un cadeau qu'il aime tout de suite.
    2: Être agréable à quelqu'un, être à son goût.
    3: Procurer de la satisfaction ou exercer un attrait sur quelqu'un.
    4: Éveiller la sympathie ou l'attirance, naturellement ou en s'y appliquant.
    5: Être source d'agrément, qu'il s'agisse d'une chose ou d'une personne. Dit plus que « convenir », sans l'emprise que suppose « séduire ».
    6: Dans la doctrine classique, procurer de l'agrément au public, fin associée à celle d'instruire ; la préface de Bérénice en fait, avec toucher, la principale règle.
    7: Le verbe de l'agrément a remplacé l'ancien infinitif plaisir ; « s'il vous plaît » garde trace du latin placet, qui exprimait aussi la décision d'une autorité.
  childExample: Ce livre va te plaire, toi qui adores les dragons.
  example: À vouloir plaire à tout le monde, on ne contente personne.
  otherSenses:
    - { minLevel: 2, text: "« Se plaire » quelque part, c'est s'y trouver bien." }
  plainEtymology: Vient d'un mot latin qui veut dire « être agréable ».
  etymology: Réfection de l'ancien infinitif plaisir, du latin placere, « être agréable ».
  etymons: [{ dictId: latin, headword: placere, meaning: être agréable }]
  synonyms: [charmer, séduire, convenir]
  family: [plaisir, plaisant, déplaire, complaire]

- headword: plaisanter
  partOfSpeech: verb
  minLevel: 1
  emoji: 😜
  levels:
    1: Dire des choses drôles pour faire rire ses amis.
    2: Parler pour s'amuser, sans être sérieux.
    3: Tenir des propos destinés à amuser et à ne pas être pris au sérieux.
    4: Parler par jeu, en comptant sur la complicité de celui qui écoute.
    5: Parler pour rire ; à la forme négative, se montrer intraitable. Plus neutre que « blaguer », il n'a ni la grâce de « badiner » ni le mordant de « railler ».
    6: En pragmatique, produire un énoncé dans un cadre ludique qui suspend l'engagement du locuteur et lui permet de désavouer ce qu'il a pourtant dit.
    7: Dire des choses pour rire, c'est faire le plaisant ; le verbe a fixé le glissement de cet adjectif, passé de l'agréable à l'amusant, et s'est ainsi détaché de « plaire ».
  childExample: Ne te fâche pas, j'ai dit ça pour plaisanter !
  example: On ne doit pas plaisanter avec la sécurité des passagers.
  otherSenses:
    - { minLevel: 4, text: "Taquiner quelqu'un, se moquer gentiment de lui." }
  plainEtymology: Vient de « plaisant », qui veut dire « agréable, amusant ».
  etymology: Dérivé de plaisant, participe de plaire, du latin placere.
  etymons: [{ dictId: latin, headword: placere, meaning: être agréable }]
  synonyms: [blaguer, badiner, rire]
  family: [plaisanterie, plaisantin, plaisant]

- headword: plaisir
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 😊
  levels:
    1: Ce que tu sens quand tu fais une chose que tu aimes, comme manger une glace.
    2: Sensation agréable que donne ce que l'on aime.
    3: État agréable né de la satisfaction d'un besoin, d'un désir ou d'un goût.
    4: Contentement des sens ou de l'esprit, vif mais généralement passager.
    5: Sensation agréable et, surtout au pluriel, ce qui la procure. Lié à un objet et à un moment, il se distingue du bonheur, état durable et global.
    6: Dans l'éthique d'Épicure, état agréable tenu pour le souverain bien, qui culmine dans l'absence de douleur du corps et de trouble de l'âme.
    7: Ancien infinitif de « plaire » devenu le nom de l'agrément, il a aussi désigné la volonté, sens de la formule royale « car tel est notre plaisir ».
  childExample: Ton dessin a fait très plaisir à mamie.
  example: C'est avec grand plaisir que j'accepte votre invitation.
  plainEtymology: C'est un ancien verbe qui voulait dire « plaire ».
  etymology: Emploi comme nom de l'ancien verbe plaisir, du latin placere, « être agréable ».
  etymons: [{ dictId: latin, headword: placere, meaning: être agréable }]
  synonyms: [joie, satisfaction, agrément]
  family: [plaire, plaisant, déplaisir]

- headword: plan
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🗺️
  levels:
    1: Dessin d'une ville ou d'une maison vue d'en haut, qui aide à se repérer.
    2: Dessin qui montre, vu de dessus, comment un lieu est organisé.
    3: Représentation à l'échelle d'un bâtiment, d'une ville ou d'une machine.
    4: Tracé schématique qui décrit un lieu existant ou guide une construction à venir.
    5: Dessin d'une disposition et, au figuré, ordre prévu d'un texte ou d'une action. Il couvre un espace plus restreint que la carte, avec plus de détails.
    6: En architecture, section horizontale d'un édifice projetée à l'échelle, qui en montre la distribution et se complète par la coupe et l'élévation.
    7: D'abord écrit plant, le dessin de l'implantation d'un bâtiment s'est confondu avec son homonyme issu de planus, la surface plate, et a fourni le sens de projet ordonné.
  childExample: Pour trouver la rue de l'école, regardons le plan du quartier.
  example: L'architecte a tracé le plan du rez-de-chaussée au centième.
  otherSenses:
    - { minLevel: 1, text: "Suite d'actions que l'on prévoit pour réussir quelque chose." }
    - { minLevel: 3, text: "Ordre des parties d'un texte ou d'un exposé." }
    - { minLevel: 3, text: "Niveau de profondeur d'une image ; au cinéma, suite d'images filmées sans interruption." }
    - { minLevel: 3, text: "En géométrie, surface plate et illimitée." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Plat et uni, sans relief ni courbure." }
  plainEtymology: Vient de « planter », car ce dessin montrait où planter un bâtiment.
  etymology: De plant, tiré de planter (latin plantare), confondu avec plan, « surface plate », du latin planus.
  etymons: [{ dictId: latin, headword: plantare, meaning: planter }, { dictId: latin, headword: planus, meaning: plat }]
  synonyms: [carte, schéma, tracé]
  family: [planifier, planification, arrière-plan]

- headword: planète
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪐
  levels:
    1: Énorme boule qui tourne autour du Soleil, comme la Terre ou Mars.
    2: Astre qui tourne autour d'une étoile et ne produit pas de lumière.
    3: Corps céleste rocheux ou gazeux, en orbite autour d'une étoile dont il réfléchit la lumière.
    4: Astre gravitant autour d'une étoile ; sans précision, la Terre vue comme un bien commun et fragile.
    5: Corps en orbite autour d'une étoile et, par métonymie, l'humanité entière. Se distingue de l'étoile, qui brille par elle-même, et du satellite, qui l'escorte.
    6: Selon l'Union astronomique internationale, corps orbitant autour du Soleil, arrondi par sa gravité et ayant dégagé le voisinage de son orbite, critère qui exclut Pluton depuis 2006.
    7: Astre errant parmi les étoiles fixes pour les Grecs, qui comptaient comme tels le Soleil et la Lune ; l'héliocentrisme a redéfini la catégorie en y faisant entrer la Terre.
  childExample: Saturne est une planète entourée d'anneaux.
  example: Jupiter est la plus grosse planète du Système solaire.
  plainEtymology: Vient d'un mot grec qui veut dire « vagabond », car ces astres se déplacent parmi les étoiles.
  etymology: Du bas latin planeta, emprunté au grec πλανήτης, « errant ».
  etymons: [{ dictId: latin, headword: planeta, meaning: astre errant }, { dictId: greek, headword: πλανήτης, meaning: errant }]
  family: [planétaire, planétarium, exoplanète]

- headword: plein
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Rempli jusqu'en haut, comme un verre qui va déborder.
    2: Qui contient tout ce qu'il peut contenir.
    3: Dont toute la capacité est occupée, où il ne reste aucun vide.
    4: Entièrement rempli, avec une idée d'abondance ou d'accomplissement.
    5: Rempli et, au figuré, entier ou porté à son maximum. Reste neutre, là où « bondé » et « comble » font sentir l'entassement.
    6: En construction, qualifie un élément sans cavité ni ouverture, brique, mur ou porte, dont la matière occupe tout le volume, par opposition à creux ou à ajouré.
    7: Dit depuis le latin ce qui ne laisse aucun vide, tel le monde de Descartes ; devenu invariable, il s'est grammaticalisé en préposition et en quantifieur, dans « plein de ».
  childExample: Arrête de verser, mon verre est plein !
  example: Le théâtre était plein à craquer le soir de la première.
  otherSenses:
    - { minLevel: 1, text: "Qui a beaucoup de quelque chose, comme un pull couvert de taches." }
    - { minLevel: 2, text: "Complet, entier, à son maximum." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Remplissage complet du réservoir d'un véhicule." }
  plainEtymology: Vient d'un mot latin qui veut dire « rempli ».
  etymology: Du latin plenus, « rempli, complet ».
  etymons: [{ dictId: latin, headword: plenus, meaning: rempli }]
  synonyms: [rempli, complet, comble]
  family: [pleinement, plénitude, trop-plein]
  forms: [pleine]

- headword: pleurer
  partOfSpeech: verb
  minLevel: 1
  emoji: 😭
  levels:
    1: Avoir des larmes qui coulent sur les joues.
    2: Verser des larmes parce qu'on est triste, ému ou qu'on a mal.
    3: Répandre des larmes sous l'effet d'une émotion, d'une douleur ou d'une irritation.
    4: Laisser paraître par des larmes une émotion que l'on ne contient plus, chagrin ou joie.
    5: Verser des larmes et, transitivement, déplorer une perte. Peut se faire en silence, contrairement à « sangloter », et n'a pas la valeur méprisante de « pleurnicher ».
    6: En physiologie, sécréter plus de larmes que les voies lacrymales n'en drainent, sous commande parasympathique, par réflexe de protection ou par émotion.
    7: Le latin plorare disait la lamentation bruyante ; en supplantant flere et lacrimare, le verbe s'est déplacé de la voix vers les yeux et ne suppose plus que les larmes.
  childExample: Éplucher des oignons fait pleurer papa.
  example: Les yeux humides, elle se retenait de pleurer sur le quai.
  otherSenses:
    - { minLevel: 3, text: "Regretter avec douleur une personne ou une chose disparue." }
  plainEtymology: Vient d'un mot latin qui veut dire « crier de douleur ».
  etymology: Du latin plorare, « se lamenter à grands cris ».
  etymons: [{ dictId: latin, headword: plorare, meaning: se lamenter }]
  synonyms: [sangloter, larmoyer]
  family: [pleur, pleurnicher, pleureur, éploré]

- headword: poche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Petit sac cousu dans un habit, où tu mets ton mouchoir.
    2: Partie d'un vêtement ou d'un sac où l'on range de petits objets.
    3: Compartiment de tissu ménagé dans un vêtement pour y porter des objets.
    4: Repli d'un vêtement où l'on garde ce qu'on veut avoir sur soi, notamment son argent.
    5: Compartiment d'un habit, d'où par métonymie les finances de chacun et par analogie toute cavité. Solidaire du vêtement, elle diffère en cela de la bourse.
    6: En couture, contenant intégré au vêtement, dit plaqué lorsqu'il est cousu sur l'endroit, passepoilé lorsque son fond s'ouvre par une fente bordée.
    7: Le mot désignait un sac indépendant avant de nommer celui que l'on coud à l'habit ; le Sud-Ouest conserve le premier sens, et l'anglais pocket vient de son diminutif.
  childExample: J'ai glissé trois billes dans la poche de mon pantalon.
  example: Ses parents lui donnent vingt euros d'argent de poche par mois.
  otherSenses:
    - { minLevel: 1, text: "Repli du ventre où la maman kangourou porte son petit." }
    - { minLevel: 3, text: "Cavité ou enveloppe remplie d'un liquide ou d'un gaz." }
  plainEtymology: Vient d'un mot de la langue des Francs qui veut dire « sac ».
  etymology: D'un mot francique signifiant « bourse, sac ».
  family: [pochette, empocher, vide-poche]

- headword: point
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Tout petit rond que l'on met sur le i ou à la fin d'une phrase.
    2: Petite marque ronde, en particulier celle qui termine une phrase.
    3: Marque ronde de très petite taille, servant notamment de signe de ponctuation.
    4: La plus petite marque visible, qui évoque la précision ou l'arrêt définitif.
    5: Marque minuscule et, par extension, endroit, moment ou degré exactement déterminé. Contrairement à la tache, il vaut par sa position et non par son étendue.
    6: En géométrie, élément de l'espace dépourvu de dimension ; Euclide le définit comme ce qui n'a pas de partie, Hilbert en fait une notion primitive.
    7: De la piqûre latine, le mot a tiré la marque infime, puis la quantité minimale qui renforce la négation dans « ne… point », comme « pas », « mie » et « goutte ».
  childExample: Une phrase commence par une majuscule et finit par un point.
  example: Le romancier vient de mettre le point final à son manuscrit.
  otherSenses:
    - { minLevel: 1, text: "Ce que l'on compte dans un jeu pour savoir qui gagne." }
    - { minLevel: 2, text: "Endroit précis." }
    - { minLevel: 2, text: "Longueur de fil entre deux piqûres d'aiguille." }
    - { minLevel: 3, text: "Question particulière dans un exposé ou une discussion." }
    - { partOfSpeech: adverb, register: formal, minLevel: 3, text: "Avec « ne », pas du tout." }
  plainEtymology: Vient d'un mot latin qui veut dire « piqûre ».
  etymology: Du latin punctum, « piqûre », de pungere, « piquer ».
  etymons: [{ dictId: latin, headword: punctum, meaning: piqûre }, { dictId: latin, headword: pungere, meaning: piquer }]
  family: [pointer, pointillé, pointe, ponctuation]

- headword: poisson
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐟
  levels:
    1: Animal qui vit dans l'eau et qui a des nageoires et des écailles.
    2: Animal à nageoires qui respire sous l'eau grâce à des branchies.
    3: Vertébré aquatique muni de branchies et de nageoires, généralement couvert d'écailles.
    4: Vertébré aquatique dont la langue fait une image de l'aisance, lorsqu'il est dans son élément.
    5: Animal aquatique à branchies et, comme nom massif, sa chair. Dans l'usage culinaire et religieux, il s'oppose à la viande comme le maigre au gras.
    6: En systématique, vertébré non tétrapode ; le groupe est paraphylétique, car le cœlacanthe est plus proche parent de l'homme que de la truite.
    7: Longtemps nom de presque tout animal aquatique, baleine comprise, avant que la zoologie ne le restreigne ; son nom grec, ἰχθύς, servit d'acrostiche aux premiers chrétiens.
  childExample: Mon poisson rouge tourne dans son aquarium.
  example: La sole est un poisson plat dont les arêtes se retirent aisément.
  plainEtymology: Vient d'un mot latin que l'on retrouve dans « piscine ».
  etymology: Dérivé de l'ancien français peis, du latin piscis, « poisson ».
  etymons: [{ dictId: latin, headword: piscis, meaning: poisson }]
  family: [poissonnier, poissonnerie, poissonneux]

- headword: police
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚓
  levels:
    1: Les hommes et les femmes qui protègent les gens et arrêtent les voleurs.
    2: Service chargé de faire respecter la loi et de protéger les habitants.
    3: Administration qui maintient l'ordre public et recherche les auteurs d'infractions.
    4: Force publique chargée de l'ordre, perçue selon les circonstances comme protectrice ou répressive.
    5: Maintien de l'ordre et, par métonymie, le corps qui l'assure. En France, elle est civile, alors que la gendarmerie a un statut militaire.
    6: En droit public, activité dite administrative lorsqu'elle prévient les troubles à l'ordre public, judiciaire lorsqu'elle constate les infractions et en recherche les auteurs.
    7: Sous l'Ancien Régime, le mot couvrait toute l'administration de la cité, des grains à la voirie, avant de se restreindre à la sûreté ; « policé » rappelle cette ampleur.
  childExample: La voisine a vu un voleur et a appelé la police.
  example: Le suspect a été conduit au commissariat de police.
  otherSenses:
    - { minLevel: 3, text: "Ensemble de caractères d'écriture d'un même dessin." }
    - { minLevel: 4, text: "Document qui fixe les conditions d'un contrat d'assurance." }
  plainEtymology: Vient d'un mot grec qui veut dire « gouvernement de la ville ».
  etymology: Du latin politia, emprunté au grec πολιτεία, « organisation de la cité », de πόλις, « cité ».
  etymons: [{ dictId: latin, headword: politia, meaning: organisation politique }, { dictId: greek, headword: πολιτεία, meaning: organisation de la cité }, { dictId: greek, headword: πόλις, meaning: cité }]
  synonyms: [forces de l'ordre, force publique]
  family: [policier, policé, politique]

- headword: policier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👮
  levels:
    1: Personne, souvent en uniforme, dont le métier est d'arrêter les voleurs.
    2: Personne qui fait respecter la loi et mène des enquêtes.
    3: Membre de la police, chargé de la sécurité publique ou des enquêtes.
    4: Agent de la force publique ; le terme est neutre et vaut pour tous les grades.
    5: Fonctionnaire civil chargé de l'ordre, du gardien de la paix au commissaire. Il se distingue du gendarme, militaire, et du détective, qui agit à titre privé.
    6: En sociologie, agent habilité à employer la force dans l'ordre intérieur, et doté sur le terrain d'un large pouvoir d'appréciation malgré la hiérarchie.
    7: Le nom de l'agent de l'ordre s'est imposé avec la police moderne, après les sergents, archers et exempts ; l'adjectif a baptisé un genre romanesque, le futur « polar ».
  childExample: Le policier passe les menottes au voleur et l'emmène au commissariat.
  example: Un policier en civil du commissariat voisin surveillait l'immeuble.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui concerne la police." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Se dit d'un roman ou d'un film qui raconte une enquête." }
  plainEtymology: Vient du mot « police ».
  etymology: Dérivé de police, qui remonte au grec πολιτεία, « organisation de la cité ».
  etymons: [{ dictId: greek, headword: πολιτεία, meaning: organisation de la cité }]
  synonyms: [agent, gardien de la paix]
  family: [police, policé]
  forms: [policière]

- headword: pont
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌉
  levels:
    1: Construction qui permet de passer au-dessus d'une rivière.
    2: Construction qui fait passer un chemin par-dessus un cours d'eau ou une route.
    3: Ouvrage par lequel une voie franchit un obstacle en reliant ses deux bords.
    4: Ouvrage jeté entre deux rives, symbole de ce qui rapproche des mondes séparés.
    5: Ouvrage de franchissement et, au figuré, lien que l'on jette ou que l'on coupe. La passerelle est plus légère, le viaduc plus long ou plus haut.
    6: En génie civil, ouvrage d'art dont le tablier franchit une brèche et reporte ses charges sur des appuis par des poutres, des arcs ou des câbles.
    7: Le nom latin de l'ouvrage qui enjambe l'eau remonte à une racine indo-européenne du passage, qui a donné en sanskrit le chemin et en grec la mer, πόντος.
  childExample: Pour traverser la rivière, nous passons sur un pont de pierre.
  example: La péniche glisse sous la troisième arche du pont.
  otherSenses:
    - { minLevel: 2, text: "Plancher qui recouvre la coque d'un bateau." }
    - { minLevel: 2, text: "Jour de congé pris entre un jour férié et un week-end." }
  plainEtymology: Vient du mot latin « pons », qui avait le même sens.
  etymology: Du latin pons, « pont », par son accusatif pontem.
  etymons: [{ dictId: latin, headword: pons, meaning: pont }]
  synonyms: [passerelle, viaduc]
  family: [ponton, pont-levis, entrepont, pontage]

- headword: portable
  partOfSpeech: adjective
  minLevel: 1
  emoji: 💻
  levels:
    1: Assez petit et léger pour être emporté partout, comme un téléphone.
    2: Que l'on peut facilement emporter avec soi.
    3: Se dit d'un appareil conçu pour être transporté et utilisé en tout lieu.
    4: Aisé à transporter, avec l'idée d'une autonomie qui libère d'un poste fixe.
    5: Proprement, qui peut être porté ; couramment, conçu pour l'être. Dans ce second sens, il concurrence « portatif », surtout pour les appareils électroniques.
    6: En informatique, qualifie un matériel autonome et transportable, ou un logiciel que l'on fait passer d'une plateforme à une autre presque sans modification.
    7: Cet adjectif ancien, « qu'on peut porter », a été relancé par l'anglais des techniques ; substantivé, il désigne d'abord le téléphone en France, l'ordinateur au Québec.
  childExample: Maman glisse son ordinateur portable dans son sac.
  example: Elle a résilié sa ligne fixe et n'utilise plus que son téléphone portable.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Téléphone ou ordinateur que l'on emporte avec soi." }
    - { minLevel: 3, text: "Se dit d'un vêtement que l'on peut encore mettre." }
  plainEtymology: Vient du verbe « porter ».
  etymology: Dérivé de porter, du latin portare ; le sens technique doit beaucoup à l'anglais portable.
  etymons: [{ dictId: latin, headword: portare, meaning: transporter }]
  synonyms: [portatif, mobile, transportable]
  family: [porter, portabilité, portatif]

- headword: porte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚪
  levels:
    1: Ce que tu ouvres pour entrer dans une maison ou dans une chambre.
    2: Ouverture qui permet d'entrer et de sortir ; panneau qui la ferme.
    3: Ouverture pratiquée dans un mur pour le passage, munie d'un battant mobile.
    4: Passage entre le dedans et le dehors, qui signifie l'accueil ou l'exclusion selon qu'on l'ouvre ou le ferme.
    5: Baie de passage, son vantail et, au figuré, tout moyen d'accès. Le portail est monumental ou extérieur, la portière appartient à un véhicule.
    6: En architecture, baie descendant jusqu'au sol, délimitée par un seuil, deux piédroits et un linteau ou un arc, et fermée par des vantaux.
    7: Le latin porta désignait l'entrée d'une ville ; étendu à celle de la maison, son héritier a évincé « huis », qui subsiste dans « huis clos » et « huissier ».
  childExample: Toc, toc ! Quelqu'un frappe à la porte.
  example: Furieux, il est sorti du bureau en claquant la porte.
  otherSenses:
    - { minLevel: 3, text: "Entrée d'une ville, autrefois ouverte dans ses remparts." }
  plainEtymology: Vient d'un mot latin qui désignait l'entrée d'une ville.
  etymology: Du latin porta, « porte de ville, passage ».
  etymons: [{ dictId: latin, headword: porta, meaning: porte de ville }]
  synonyms: [entrée, issue]
  family: [portail, portière, portier, portillon]

- headword: porter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Tenir quelque chose dans ses bras ou sur son dos, comme un cartable.
    2: Soulever une chose et en soutenir le poids.
    3: Soutenir une charge, sur place ou en se déplaçant.
    4: Être chargé d'un poids, avec l'idée d'un effort qui dure.
    5: Soutenir un fardeau et, au figuré, une responsabilité ou un projet. N'implique pas le déplacement, à la différence de « transporter ».
    6: En construction, recevoir une charge et la transmettre aux fondations, en parlant d'un mur ou d'une poutre ; intransitivement, reposer sur un appui.
    7: Le latin portare, transporter, verbe concret et régulier, a supplanté ferre et gerere ; il en a recueilli les emplois, de la charge soutenue au vêtement et à la gestation.
  childExample: Je suis fatigué, peux-tu me porter sur tes épaules ?
  example: Son mal de dos lui interdit de porter des charges lourdes.
  otherSenses:
    - { minLevel: 1, text: "Avoir sur soi un vêtement, un bijou ou des lunettes." }
    - { minLevel: 1, text: "Aller donner ou déposer quelque chose quelque part." }
    - { minLevel: 2, text: "« Se porter » bien ou mal, c'est être en bonne ou en mauvaise santé." }
    - { minLevel: 3, text: "« Porter sur », c'est avoir pour sujet." }
  plainEtymology: Vient d'un mot latin qui veut dire « transporter ».
  etymology: Du latin portare, « faire passer, transporter ».
  etymons: [{ dictId: latin, headword: portare, meaning: transporter }]
  synonyms: [soutenir, transporter, supporter]
  family: [porteur, portable, apporter, emporter]

- headword: poser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre sur la table ou par terre une chose que l'on tenait.
    2: Mettre un objet quelque part et le lâcher.
    3: Cesser de tenir une chose en la mettant sur un support.
    4: Mettre sur un appui, d'un geste mesuré et souvent pour peu de temps.
    5: Mettre sur un support et, au figuré, établir un principe. Implique un contact en douceur, au contraire de « jeter », sans le souci d'ordre de « ranger ».
    6: Dans le bâtiment, mettre en place un élément fini ; en mathématiques, par image, établir une notation ou une hypothèse sur laquelle s'appuiera la démonstration.
    7: Issu de pausare, s'arrêter, le verbe a pris le sens de mettre en place à ponere, dont l'héritier « pondre » s'est confiné à la basse-cour.
  childExample: Ce sac est lourd, tu peux le poser par terre.
  example: L'épreuve est terminée, veuillez poser vos stylos.
  otherSenses:
    - { minLevel: 1, text: "« Poser une question », c'est demander quelque chose." }
    - { minLevel: 1, text: "« Se poser », c'est arrêter de voler et toucher le sol ou une branche." }
    - { minLevel: 2, text: "Installer quelque chose, comme des rideaux ou du carrelage." }
    - { minLevel: 2, text: "Rester immobile devant un peintre ou un photographe." }
  plainEtymology: Vient d'un mot latin qui veut dire « s'arrêter », comme dans « pause ».
  etymology: Du latin pausare, « cesser, se reposer », qui a pris les emplois de ponere, « placer ».
  etymons: [{ dictId: latin, headword: pausare, meaning: cesser }]
  synonyms: [déposer, mettre, placer]
  family: [pose, déposer, reposer, poseur]

- headword: position
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Façon de tenir son corps, par exemple debout, assis ou couché.
    2: Manière dont une personne ou une chose est placée.
    3: Manière d'être placé, ou endroit occupé par rapport à des repères.
    4: Situation d'un corps dans l'espace, jugée plus ou moins stable, commode ou avantageuse.
    5: Façon d'être placé et, au figuré, rang social ou opinion défendue. Se dit aussi des choses, alors que « posture » concerne le corps.
    6: En mécanique, lieu d'un point à un instant donné, décrit par un vecteur dans un référentiel ; sa dérivée par rapport au temps est la vitesse.
    7: Comme le grec θέσις, le latin positio désigne à la fois la situation d'une chose et l'acte d'affirmer, dualité que le français conserve entre l'emplacement et la thèse.
  childExample: J'ai des fourmis dans les jambes, je dois changer de position.
  example: Le secouriste a mis le blessé en position latérale de sécurité.
  otherSenses:
    - { minLevel: 2, text: "Rang occupé dans une course ou un classement." }
    - { minLevel: 3, text: "Opinion que l'on adopte et que l'on défend." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de placer ».
  etymology: Du latin positio, « action de placer, situation », de ponere, « placer ».
  etymons: [{ dictId: latin, headword: positio, meaning: situation }, { dictId: latin, headword: ponere, meaning: placer }]
  synonyms: [posture, attitude, emplacement]
  family: [positionner, disposition, opposition]
