- headword: festin
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🍗
  levels:
    1: Grand repas de fête, avec une table couverte de bons plats.
    2: Repas très copieux et délicieux, servi pour une grande occasion.
    3: Repas d'apparat, abondant et soigné.
    4: Repas somptueux qui évoque la profusion ; se dit plaisamment de tout repas dont on se régale.
    5: Repas remarquable par la richesse des mets, alors que le « banquet » se distingue par le nombre des convives et son caractère officiel.
    6: Repas fastueux où l'anthropologie voit une dépense de prestige, par laquelle l'hôte affirme son rang et fait de ses invités ses obligés.
    7: Repas solennel, lieu littéraire de l'hospitalité comme du châtiment, de la table de Balthazar à celle où Dom Juan convie la statue du Commandeur.
  childExample: Pour son mariage, le roi offre un festin de cent plats.
  example: Huîtres, chapon truffé et pièce montée, ce dîner fut un véritable festin.
  plainEtymology: Vient d'un mot italien qui veut dire « petite fête ».
  etymology: De l'italien festino, « petite fête », diminutif de festa, qui remonte au latin festus, « de fête ».
  etymons: [{ dictId: latin, headword: festus, meaning: de fête }]
  synonyms: [banquet, agapes]
  family: [fête, festoyer, festif]
- headword: feuillage
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌿
  levels:
    1: Toutes les feuilles d'un arbre, là où se cachent les oiseaux.
    2: Ensemble des feuilles d'un arbre ou d'une plante.
    3: Masse des feuilles que porte un végétal, considérée dans sa forme ou sa couleur.
    4: Parure de feuilles d'un arbre, qui évoque l'ombre et la fraîcheur ; aussi, rameaux coupés pour décorer.
    5: Les feuilles d'une plante prises collectivement ; « frondaison », plus littéraire, se réserve aux arbres, et « ramure » désigne les branches.
    6: Appareil foliaire d'un végétal, dit en botanique caduc, persistant, ou marcescent lorsque les feuilles mortes restent attachées durant l'hiver.
    7: Collectif désignant les feuilles d'une plante, et très tôt leur imitation peinte ou sculptée, de l'acanthe corinthienne aux vignes des chapiteaux gothiques.
  childExample: En automne, le feuillage de l'érable devient tout rouge.
  example: Le houx garde son feuillage vert et piquant tout l'hiver.
  plainEtymology: Vient du mot « feuille ».
  etymology: Dérivé de feuille, issu du latin folium, avec le suffixe collectif -age.
  etymons: [{ dictId: latin, headword: folium, meaning: feuille }]
  synonyms: [frondaison, feuillée]
  childSynonyms: [verdure]
  family: [feuille, feuillu, effeuiller]
- headword: fictif
  partOfSpeech: adjective
  minLevel: 4
  forms: [fictive]
  levels:
    1: Qui est inventé et n'existe pas pour de vrai, comme un héros de dessin animé.
    2: Qui a été imaginé et n'existe pas dans la réalité.
    3: Créé par l'imagination ou qui n'existe qu'en apparence.
    4: Sans existence réelle, qu'on l'ait inventé pour raconter, pour raisonner ou pour frauder.
    5: Forgé par l'esprit ou admis par convention. Diffère de « factice », qui qualifie un objet bien réel mais imité.
    6: Dépourvu de réalité ; en droit, se dit d'un acte simulé, d'une société de façade ou d'un emploi rémunéré sans travail effectif.
    7: Qualifie ce qui n'existe que par invention. La théorie littéraire l'applique aux êtres représentés et réserve « fictionnel » au discours qui les représente.
  childExample: Tintin est un personnage fictif, il n'a jamais existé.
  example: Inutile de chercher Yonville sur une carte, ce bourg est fictif.
  plainEtymology: Vient d'un mot latin qui veut dire « inventé ».
  etymology: Formé sur le latin fictus, participe de fingere, « façonner, inventer ».
  etymons: [{ dictId: latin, headword: fictus, meaning: inventé }, { dictId: latin, headword: fingere, meaning: façonner }]
  synonyms: [imaginaire, inventé, irréel]
  family: [fiction, fictivement, fictionnel]
- headword: fiction
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Histoire inventée, comme un conte avec des dragons.
    2: Récit dont les personnages et les événements sont imaginés.
    3: Création de l'imagination, notamment en littérature ou au cinéma.
    4: Invention d'un monde et d'une histoire auxquels le public accepte de croire tout en les sachant irréels.
    5: Représentation de faits imaginaires qui, à la différence du « mensonge », ne cherche pas à tromper ; péjorativement, construction sans rapport avec le réel.
    6: Récit inventé, que Jean-Marie Schaeffer analyse comme une feintise ludique partagée, où auteur et lecteur suspendent ensemble l'exigence de vérité.
    7: Issu du vocabulaire latin du modelage, le mot nomme l'invention d'êtres et de faits ; suspecte chez Platon, celle-ci devient chez Aristote un accès au général par le vraisemblable.
  childExample: Ce film n'est pas une histoire vraie, c'est une fiction.
  example: Après dix documentaires, la réalisatrice tourne sa première fiction.
  otherSenses:
    - { minLevel: 6, text: "En droit, procédé qui tient pour vrai un fait contraire à la réalité afin d'en tirer des effets juridiques." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de façonner ».
  etymology: Du latin fictio, « action de façonner, de feindre », de fingere, « modeler ».
  etymons: [{ dictId: latin, headword: fictio, meaning: action de façonner }, { dictId: latin, headword: fingere, meaning: modeler }]
  synonyms: [invention, fable]
  family: [fictif, fictionnel, science-fiction]
- headword: fidèle
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🐕
  levels:
    1: Qui n'abandonne jamais ceux qu'il aime, comme un chien qui attend son maître.
    2: Qui reste attaché à quelqu'un et tient ses promesses.
    3: Constant dans ses affections et respectueux de ses engagements.
    4: Dont l'attachement à une personne ou à une idée résiste au temps, à l'absence et aux tentations.
    5: Qui ne manque pas à la foi donnée. Insiste sur la durée du lien, tandis que « loyal » souligne la droiture des procédés.
    6: Qui garde sa foi à autrui ; dans la société féodale, se dit de l'homme tenu par serment de ne pas nuire à son seigneur et de l'assister.
    7: Constant dans la parole donnée. L'adjectif hérite des deux faces de la fides romaine, confiance accordée et crédit mérité, auxquelles le christianisme ajoute la croyance.
  childExample: Ce chien fidèle ne quitte jamais son maître.
  example: Quand tous trahissaient le roi, un seul chevalier lui resta fidèle.
  otherSenses:
    - { minLevel: 3, text: "Conforme à la vérité ou au modèle, en parlant d'un récit, d'une copie, d'une traduction." }
    - { partOfSpeech: noun, gender: both, minLevel: 3, text: "Personne qui pratique une religion." }
  plainEtymology: Vient d'un mot latin qui veut dire « digne de confiance ».
  etymology: Du latin fidelis, « sûr, loyal », de fides, « foi, confiance ».
  etymons: [{ dictId: latin, headword: fidelis, meaning: loyal }, { dictId: latin, headword: fides, meaning: foi }]
  synonyms: [loyal, dévoué, constant]
  family: [fidélité, fidèlement, infidèle, fidéliser]
- headword: fierté
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La joie que tu ressens quand tu réussis tout seul quelque chose de difficile.
    2: Sentiment d'être très content de soi ou de ses proches.
    3: Vive satisfaction tirée d'une réussite ou d'une appartenance.
    4: Conscience heureuse de sa valeur, jugée légitime tant qu'elle ne tourne pas au dédain.
    5: Satisfaction d'amour-propre et, par métonymie, ce qui la cause. Plus favorable qu'« orgueil », elle dépend moins du regard d'autrui que la « vanité ».
    6: En psychologie, émotion réflexive éprouvée quand on s'attribue un succès ; les mouvements minoritaires en font le retournement collectif d'une honte imposée.
    7: D'abord férocité, puis rigueur hautaine dans la langue classique, le mot s'est ennobli jusqu'à désigner le contentement légitime de ce qu'on est ou de ce qu'on a fait.
  childExample: La tête haute, Lina montre sa médaille avec fierté.
  example: Première diplômée de la famille, elle fait la fierté de ses parents.
  otherSenses:
    - { minLevel: 3, text: "Souci de sa dignité, qui fait refuser de s'abaisser." }
  plainEtymology: Vient de « fier », né d'un mot latin qui voulait dire « sauvage ».
  etymology: Dérivé de fier, issu du latin ferus, « sauvage ».
  etymons: [{ dictId: latin, headword: ferus, meaning: sauvage }]
  synonyms: [orgueil, satisfaction]
  family: [fier, fièrement]
- headword: finalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  emoji: 🎯
  levels:
    1: Ce à quoi une chose doit servir, comme un parapluie est fait pour protéger de la pluie.
    2: But pour lequel une chose est faite.
    3: But auquel tend une action ou une institution ; fait de tendre vers un but.
    4: Raison d'être d'une activité, qui lui donne son sens au-delà des résultats immédiats.
    5: Orientation vers une fin, puis cette fin elle-même, plus générale et plus lointaine que l'« objectif », qui se mesure et se date.
    6: But assigné à une opération ; en droit des données personnelles, il doit être déterminé, explicite et légitime, et borne l'usage des informations recueillies.
    7: Adaptation de moyens à une fin. Spinoza y voit une projection humaine sur la nature ; Kant en fait un principe du jugement réfléchissant et la dit « sans fin » dans le beau.
  childExample: La finalité de ce jeu est d'apprendre à compter en s'amusant.
  example: On débat des moyens de l'école sans jamais s'interroger sur sa finalité.
  plainEtymology: Vient de « final », de la famille du mot « fin », au sens de « but ».
  etymology: Dérivé de final, du latin finalis, de finis, « limite, but ».
  etymons: [{ dictId: latin, headword: finalis, meaning: final }, { dictId: latin, headword: finis, meaning: but }]
  synonyms: [but, fin, visée]
  family: [fin, final, finalisme]
- headword: finitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Le fait que la vie ne dure pas toujours, comme une bougie qui finit par s'éteindre.
    2: Fait d'avoir des limites et de ne pas vivre pour toujours.
    3: Caractère de ce qui est limité, en particulier de l'existence humaine.
    4: Condition de l'être humain, qui se sait mortel et borné dans son savoir comme dans son pouvoir.
    5: Caractère d'un être borné. Plus large que « mortalité », le mot englobe la naissance non choisie, l'ignorance et la dépendance.
    6: Dans les philosophies de l'existence, limitation constitutive de l'homme ; Heidegger la pense à partir de la temporalité et de l'être-pour-la-mort.
    7: Condition de l'être limité, conçue par les classiques comme un manque au regard de l'infini divin, puis, depuis Kant, comme le fondement positif du savoir, renversement qu'analyse Foucault.
  childExample: Personne ne vit pour toujours, c'est ce qu'on appelle notre finitude.
  example: La mort de son père lui fit prendre conscience de sa propre finitude.
  plainEtymology: Vient du mot « fini », qui veut dire « qui a une limite ».
  etymology: Dérivé savant de fini, du latin finitus, « limité ».
  etymons: [{ dictId: latin, headword: finitus, meaning: limité }]
  synonyms: [limitation]
  family: [fin, finir, infini]
- headword: firmament
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 3
  emoji: 🌌
  levels:
    1: Le grand ciel de la nuit, rempli d'étoiles.
    2: Nom poétique du ciel où brillent les étoiles.
    3: Voûte céleste sur laquelle apparaissent les astres.
    4: Ciel étoilé, contemplé dans son immensité et sa majesté.
    5: Voûte des astres, surtout nocturne, alors que l'« azur » est le ciel du jour ; au figuré, sommet de la gloire.
    6: Voûte du ciel, identifiée par l'astronomie médiévale à la huitième sphère, qui porte les étoiles fixes au-delà des sept planètes.
    7: Le ciel conçu comme une voûte solide. La Bible latine nomme ainsi la cloison qui, dans la Genèse, sépare les eaux d'en haut de celles d'en bas.
  childExample: Des milliers d'étoiles brillent au firmament.
  example: Couché dans le désert, il regardait les constellations tourner au firmament.
  plainEtymology: Vient d'un mot latin qui veut dire « soutien », car on croyait le ciel solide.
  etymology: Du latin firmamentum, « appui », puis « voûte céleste », qui remonte à firmus, « solide ».
  etymons: [{ dictId: latin, headword: firmamentum, meaning: appui }, { dictId: latin, headword: firmus, meaning: solide }]
  synonyms: [ciel, voûte céleste]
- headword: flagrant
  partOfSpeech: adjective
  minLevel: 5
  forms: [flagrante]
  levels:
    1: Qui se voit tout de suite, comme du chocolat sur la bouche d'un gourmand.
    2: Si visible que personne ne peut dire le contraire.
    3: Qui s'impose aux yeux de tous et ne peut être nié.
    4: D'une évidence qui choque ; se dit surtout d'une faute, d'une injustice ou d'une contradiction.
    5: Qui éclate aux yeux sans qu'il faille de preuve. Plus accusateur que « manifeste », il exprime moins de révolte que « criant ».
    6: Directement constatable ; en procédure pénale, qualifie le crime ou le délit qui se commet ou vient de se commettre, ce qui élargit les pouvoirs des enquêteurs.
    7: Proprement « brûlant », image par laquelle le latin juridique désignait le crime encore chaud ; sorti du prétoire, l'adjectif a échangé l'immédiateté contre l'évidence indéniable.
  childExample: Tu dis n'avoir rien mangé, la bouche pleine ? C'est un mensonge flagrant !
  example: Le hors-jeu était si flagrant que tout le stade l'avait vu.
  plainEtymology: Vient d'un mot latin qui veut dire « brûlant ».
  etymology: Du latin flagrans, « brûlant », participe de flagrare, « flamber ».
  etymons: [{ dictId: latin, headword: flagrans, meaning: brûlant }, { dictId: latin, headword: flagrare, meaning: flamber }]
  synonyms: [évident, manifeste, patent]
  family: [flagrance, déflagration, conflagration]
- headword: flatter
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Faire trop de compliments, comme le renard qui veut le fromage du corbeau.
    2: Faire des compliments exagérés à quelqu'un pour lui plaire.
    3: Louer quelqu'un avec excès ou sans sincérité.
    4: Caresser l'amour-propre d'une personne, le plus souvent pour en obtenir une faveur.
    5: Louer par calcul, avec moins de bassesse que « flagorner » ; par extension, encourager complaisamment un penchant ou un préjugé.
    6: Chercher à plaire au mépris du vrai ; c'est ce que Platon, dans le Gorgias, reproche à la rhétorique, comparée à la cuisine qui singe la médecine.
    7: Séduire par la louange. Rattaché au geste de la main plate qui caresse, le verbe signifiait aussi, chez les classiques, bercer d'un espoir trompeur.
  childExample: Le renard se met à flatter le corbeau en lui disant qu'il est très beau.
  example: Les courtisans rivalisaient de compliments pour flatter le souverain.
  otherSenses:
    - { minLevel: 3, text: "Faire plaisir à quelqu'un en le rendant fier." }
    - { minLevel: 4, text: "Faire paraître plus beau que dans la réalité." }
    - { minLevel: 4, text: "Caresser un animal avec la main." }
    - { minLevel: 5, text: "« Se flatter de », se vanter de, se croire capable de." }
  plainEtymology: Vient d'un mot des Francs qui veut dire « plat », comme la main qui caresse.
  etymology: De l'ancien français flater, généralement rattaché à un mot francique signifiant « plat ».
  synonyms: [encenser, flagorner, aduler]
  childSynonyms: [complimenter]
  family: [flatterie, flatteur]
- headword: fléau
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  forms: [fléaux]
  levels:
    1: Très grand malheur qui touche beaucoup de gens, comme une guerre.
    2: Catastrophe qui frappe toute une population.
    3: Calamité qui s'abat sur un peuple ou sur une région.
    4: Mal collectif, durable et dévastateur ; par exagération, personne ou chose très nuisible.
    5: Calamité publique qui sévit et se propage, alors que la « catastrophe » survient d'un coup ; le sens est une image tirée de l'outil à battre le grain.
    6: Mal qui ravage une population ; le discours hygiéniste appelait ainsi la tuberculose et l'alcoolisme, dits sociaux pour justifier l'intervention de l'État.
    7: Du fouet latin, les auteurs chrétiens ont fait l'instrument de la colère divine, d'où le surnom d'Attila ; laïcisé, le mot désigne le désastre collectif sans supposer de faute.
  childExample: Les criquets qui dévorent toutes les récoltes sont un fléau pour le pays.
  example: La peste fut le plus terrible fléau du Moyen Âge.
  otherSenses:
    - { minLevel: 4, text: "Outil fait de deux bâtons articulés, servant à battre les céréales." }
    - { minLevel: 4, text: "Barre horizontale qui porte les plateaux d'une balance." }
  plainEtymology: Vient d'un mot latin qui veut dire « fouet ».
  etymology: Du latin flagellum, « fouet », puis « instrument à battre le blé ».
  etymons: [{ dictId: latin, headword: flagellum, meaning: fouet }]
  synonyms: [calamité, plaie, désastre]
  family: [flageller, flagelle]
- headword: flegmatique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui reste très calme, même quand tout le monde court et crie autour de lui.
    2: Qui garde toujours son calme et ne s'énerve pas.
    3: D'un caractère posé, peu sujet aux émotions visibles.
    4: Qui accueille les événements avec un calme détaché, volontiers associé à l'humour britannique.
    5: Calme par tempérament, là où « impassible » peut ne décrire qu'un visage et où « stoïque » suppose un effort contre la douleur.
    6: D'humeur égale ; dans la caractérologie de Le Senne, désigne le type non émotif, actif et secondaire, homme d'habitudes et de principes.
    7: La médecine des humeurs qualifiait ainsi le tempérament où domine la pituite, froide et humide ; la lenteur qu'on lui prêtait s'est muée en sang-froid estimable.
  childExample: Toujours flegmatique, grand-père finit son thé pendant que tout le monde s'affole.
  example: Le majordome anglais, flegmatique, annonça d'une voix égale que le salon brûlait.
  plainEtymology: Vient du nom grec d'un liquide du corps qui, croyait-on, rendait calme.
  etymology: Du bas latin phlegmaticus, qui remonte au grec φλέγμα, « pituite », l'une des quatre humeurs.
  etymons: [{ dictId: latin, headword: phlegmaticus, meaning: pituiteux }, { dictId: greek, headword: φλέγμα, meaning: pituite }]
  synonyms: [imperturbable, placide, impassible]
  childSynonyms: [calme]
  family: [flegme, flegmatiquement, flemme]
- headword: flemme
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 3
  emoji: 🦥
  levels:
    1: L'envie de rester sur le canapé au lieu de ranger sa chambre.
    2: Grande envie de ne rien faire.
    3: Paresse, manque d'entrain devant un effort à fournir.
    4: Accès de paresse que l'on avoue sans honte, souvent en guise d'excuse.
    5: Répugnance passagère à l'effort. On l'a, comme on a faim, tandis que la « paresse » passe pour un trait de caractère.
    6: Absence d'envie d'agir ; le nom se construit avec le verbe support « avoir » et, à l'oral, s'emploie seul comme formule de refus.
    7: Nom familier de la paresse et doublet de « flegme » ; la même humeur froide des anciens médecins a donné, par l'italien, la mollesse, et par voie savante, le sang-froid.
  childExample: Je suis si bien au lit que j'ai la flemme de me lever.
  example: Ayant la flemme de cuisiner, ils ont commandé des pizzas.
  plainEtymology: Vient d'un mot italien qui veut dire « lenteur, calme ».
  etymology: De l'italien flemma, « lenteur », du latin phlegma, pris au grec φλέγμα, « pituite ».
  etymons: [{ dictId: latin, headword: phlegma, meaning: pituite }, { dictId: greek, headword: φλέγμα, meaning: pituite }]
  synonyms: [paresse, fainéantise]
  family: [flemmard, flemmarder, flegme]
- headword: fleurir
  partOfSpeech: verb
  minLevel: 2
  emoji: 🌸
  levels:
    1: Se couvrir de fleurs, comme un cerisier au printemps.
    2: Donner des fleurs, en parlant d'une plante.
    3: Produire des fleurs, entrer dans la période où elles s'ouvrent.
    4: Épanouir ses fleurs, image traditionnelle de la jeunesse et du renouveau.
    5: Se mettre en fleurs et, au figuré, se multiplier ou prospérer. Se dit de la plante entière, quand « éclore » se dit du bouton.
    6: En physiologie végétale, produire ses organes floraux, passage à l'état reproducteur que règlent notamment la durée du jour et l'exposition au froid.
    7: Porter des fleurs, puis prospérer ; le verbe a réparti ses deux radicaux entre ces sens, si bien qu'un verger « fleurissait » tandis que les arts « florissaient ».
  childExample: Le rosier est plein de boutons, il va bientôt fleurir.
  example: Premier à fleurir, l'amandier se couvre de pétales blancs dès février.
  otherSenses:
    - { minLevel: 2, text: "Décorer avec des fleurs." }
    - { minLevel: 4, text: "Se développer, prospérer ou apparaître en grand nombre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « être en fleur ».
  etymology: Du latin tardif florire, altération de florere, « être en fleur », de flos, « fleur ».
  etymons: [{ dictId: latin, headword: florere, meaning: être en fleur }, { dictId: latin, headword: flos, meaning: fleur }]
  synonyms: [éclore, épanouir]
  family: [fleur, fleuriste, floraison, refleurir]
- headword: fleuve
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏞️
  levels:
    1: Grande rivière qui coule jusqu'à la mer, comme la Seine.
    2: Cours d'eau qui se jette dans la mer.
    3: Cours d'eau, souvent long et grossi d'affluents, qui aboutit à une mer ou à un océan.
    4: Grand cours d'eau finissant à la mer, dont le nom évoque l'ampleur et la puissance continue.
    5: Cours d'eau à embouchure maritime, par opposition à la « rivière », qui est un affluent ; au figuré, flot abondant et ininterrompu.
    6: En hydrologie, collecteur principal d'un bassin versant ouvert sur la mer, caractérisé par son débit et son régime, et terminé par un estuaire ou un delta.
    7: Grand cours d'eau, divinisé par les Anciens et figure du devenir depuis Héraclite ; les géographes français le définissent par son débouché marin, l'usage par sa taille.
  childExample: La Loire est un long fleuve qui se jette dans l'océan.
  example: Grossi de ses affluents, le fleuve rejoint la mer par un vaste delta.
  otherSenses:
    - { minLevel: 4, text: "Après un nom, indique une longueur démesurée, comme dans « un discours-fleuve »." }
  plainEtymology: Vient d'un mot latin de la famille du verbe qui veut dire « couler ».
  etymology: Du latin fluvius, « cours d'eau », de fluere, « couler ».
  etymons: [{ dictId: latin, headword: fluvius, meaning: cours d'eau }, { dictId: latin, headword: fluere, meaning: couler }]
  family: [fluvial, affluent, confluent]
- headword: flore
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌺
  levels:
    1: Toutes les plantes d'un endroit, avec ses arbres, ses herbes et ses fleurs.
    2: Ensemble des plantes qui poussent dans une région.
    3: Ensemble des espèces végétales d'un milieu ou d'une époque.
    4: Les espèces végétales d'un territoire, vues avec la faune comme un patrimoine à connaître et à protéger.
    5: Inventaire des espèces de plantes d'un lieu, tandis que la « végétation » en décrit l'aspect et l'abondance ; par métonymie, livre servant à les identifier.
    6: En biogéographie, ensemble des taxons végétaux d'une aire, dont on mesure la richesse, la part d'endémiques et celle des espèces introduites.
    7: Nom de la déesse romaine des fleurs, pris pour titre par les catalogues botaniques, puis passé de l'ouvrage à l'ensemble des plantes qu'il recense.
  childExample: L'edelweiss et la gentiane font partie de la flore des Alpes.
  example: Le parc national protège la faune et la flore du massif.
  otherSenses:
    - { minLevel: 4, text: "Ensemble des micro-organismes vivant dans une partie du corps, comme l'intestin." }
  plainEtymology: Vient de Flora, la déesse des fleurs chez les Romains.
  etymology: Du latin Flora, nom de la déesse des fleurs, de flos, « fleur ».
  etymons: [{ dictId: latin, headword: Flora, meaning: déesse des fleurs }, { dictId: latin, headword: flos, meaning: fleur }]
  synonyms: [végétation]
  family: [floral, floraison, fleur]
- headword: fomenter
  partOfSpeech: verb
  register: formal
  minLevel: 5
  levels:
    1: Préparer un mauvais coup en cachette, comme des pirates qui veulent chasser leur capitaine.
    2: Préparer en secret une révolte ou des désordres.
    3: Susciter et entretenir une agitation ou un sentiment hostile.
    4: Faire naître des troubles en agissant dans l'ombre ; le mot est presque toujours une accusation.
    5: Préparer sourdement une sédition ou une discorde. On « attise » un conflit déjà allumé, alors que ce verbe en désigne la lente incubation.
    6: Provoquer des troubles en sous-main ; dans le discours politique, le verbe impute une révolte à des meneurs cachés et lui dénie ainsi toute spontanéité.
    7: Ancien terme de médecine, « appliquer un remède chaud » ; l'idée de chaleur entretenue survit au figuré, où l'on couve une sédition jusqu'à ce qu'elle éclate.
  childExample: Les pirates se cachent dans la cale pour fomenter une révolte.
  example: Le général fut accusé de fomenter des troubles depuis son exil.
  plainEtymology: Vient d'un mot latin qui veut dire « réchauffer ».
  etymology: Du bas latin fomentare, de fomentum, « cataplasme », dérivé de fovere, « réchauffer ».
  etymons: [{ dictId: latin, headword: fomentare, meaning: appliquer un cataplasme }, { dictId: latin, headword: fovere, meaning: réchauffer }]
  synonyms: [susciter, ourdir, tramer]
  childSynonyms: [manigancer, provoquer]
  family: [fomentation, fomentateur]
- headword: fondre
  partOfSpeech: verb
  minLevel: 2
  emoji: 🫠
  levels:
    1: Devenir liquide, comme un glaçon au soleil.
    2: Devenir liquide sous l'effet de la chaleur.
    3: Passer, ou faire passer, de l'état solide à l'état liquide.
    4: Perdre sa forme solide en se liquéfiant, d'où l'idée d'une disparition progressive ou d'un attendrissement.
    5: Se liquéfier à la chaleur. L'usage le dit aussi du sucre dans le café, là où le chimiste exige « se dissoudre ».
    6: En thermodynamique, passer à l'état liquide en absorbant une chaleur latente, à température constante pour un corps pur sous une pression donnée.
    7: Le latin disait « verser » ; le travail du métal coulé a imposé le sens de liquéfier, tandis que l'idée d'écoulement demeure dans « fondre en larmes ».
  childExample: Mange vite ta glace, elle va fondre au soleil.
  example: Le redoux a fait fondre toute la neige en deux jours.
  otherSenses:
    - { minLevel: 2, text: "Se dissoudre dans un liquide." }
    - { minLevel: 3, text: "Diminuer très vite." }
    - { minLevel: 3, text: "« Fondre sur », s'abattre brusquement sur une proie." }
    - { minLevel: 3, text: "« Se fondre dans », se mêler à un ensemble au point de ne plus s'en distinguer." }
  plainEtymology: Vient d'un mot latin qui veut dire « verser ».
  etymology: Du latin fundere, « verser, couler un métal ».
  etymons: [{ dictId: latin, headword: fundere, meaning: verser }]
  synonyms: [liquéfier]
  family: [fonte, fondue, fonderie, fondant]
- headword: forclore
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Enlever un droit à quelqu'un qui arrive trop tard, comme si on lui fermait la porte.
    2: Retirer un droit à une personne qui a laissé passer la date limite.
    3: Priver d'un droit qui n'a pas été exercé dans le délai fixé.
    4: Écarter définitivement un plaideur retardataire ; ne s'emploie guère qu'à l'infinitif et au participe passé.
    5: Fermer à quelqu'un une voie de droit par l'expiration d'un délai ; en littérature, rejeter au-dehors, plus irrévocablement qu'« exclure ».
    6: En procédure, priver de la faculté d'agir une fois le délai écoulé, la demande devenant irrecevable sans examen du fond.
    7: Proprement « enfermer dehors », le verbe, évincé par « exclure », a survécu au palais pour la perte d'un droit tardivement exercé ; Lacan l'applique au rejet d'un signifiant hors du symbolique.
  childExample: Si ce monsieur réclame après la date limite, le juge peut le forclore.
  example: Faute d'avoir déclaré sa créance dans les délais, il s'est laissé forclore.
  plainEtymology: Vient du vieux mot « fors », qui veut dire « dehors », et de « clore ».
  etymology: Composé de fors, du latin foris, « dehors », et de clore, du latin claudere, « fermer ».
  etymons: [{ dictId: latin, headword: claudere, meaning: fermer }, { dictId: latin, headword: foris, meaning: dehors }]
  synonyms: [exclure]
  family: [forclusion, forclos, clore]
- headword: forteresse
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏰
  levels:
    1: Grand château aux murs très épais, construit pour résister aux ennemis.
    2: Lieu protégé des attaques par des murailles et des tours.
    3: Place fortifiée destinée à défendre une ville ou une région.
    4: Ouvrage de défense massif, ayant souvent servi de prison, et symbole de ce qui résiste à tout.
    5: Place forte qui tient un territoire, alors que la « citadelle » commande une ville ; au figuré, milieu fermé aux influences extérieures.
    6: Ouvrage défensif permanent doté d'une garnison, dont l'artillerie fit abandonner les hautes murailles pour le tracé bastionné que perfectionna Vauban.
    7: Lieu fortifié qui protège autant qu'il enferme, comme la Bastille ; cette ambivalence nourrit ses emplois figurés, du Dieu refuge des Psaumes au repli d'un pays sur lui-même.
  childExample: Avec ses remparts et ses dix tours, cette forteresse est imprenable.
  example: La garnison de la forteresse se rendit après onze mois de siège.
  plainEtymology: Vient du mot « fort ».
  etymology: Du latin médiéval fortalicia, « ouvrage fortifié », dérivé de fortis, « fort ».
  etymons: [{ dictId: latin, headword: fortalicia, meaning: ouvrage fortifié }, { dictId: latin, headword: fortis, meaning: fort }]
  synonyms: [citadelle, place forte, fort]
  family: [fort, fortifier, fortification]
- headword: fortuit
  partOfSpeech: adjective
  minLevel: 5
  forms: [fortuite]
  levels:
    1: Qui arrive par hasard, comme croiser sa maîtresse à la plage.
    2: Qui se produit sans que personne l'ait prévu ni voulu.
    3: Qui est ou paraît être l'effet du hasard.
    4: Dû à un simple concours de circonstances, sans intention ni signification cachée.
    5: Produit par le hasard. Neutre, il n'a ni la couleur fâcheuse d'« accidentel » ni la nuance de surprise d'« inopiné ».
    6: Qui survient par hasard ; en droit civil, le cas ainsi qualifié, voisin de la force majeure, est un événement imprévisible qui libère le débiteur.
    7: Se dit de ce qui arrive sans dessein, mais non sans cause ; Cournot y reconnaît la rencontre de séries causales indépendantes, conciliant ainsi hasard et déterminisme.
  childExample: Nous avons mis le même pull sans le faire exprès, c'est tout à fait fortuit.
  example: Rien n'était prémédité, leur tête-à-tête dans le train fut purement fortuit.
  plainEtymology: Vient d'un mot latin qui veut dire « hasard ».
  etymology: Du latin fortuitus, « dû au hasard », de fors, « hasard ».
  etymons: [{ dictId: latin, headword: fortuitus, meaning: dû au hasard }, { dictId: latin, headword: fors, meaning: hasard }]
  synonyms: [accidentel, imprévu, inopiné]
  family: [fortuitement, fortune]
- headword: fossile
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦴
  levels:
    1: Trace d'un animal ou d'une plante d'il y a très longtemps, gardée dans la pierre.
    2: Reste ou empreinte d'un être vivant très ancien, conservé dans une roche.
    3: Débris ou trace d'un organisme du passé, préservé dans des dépôts sédimentaires.
    4: Vestige, souvent minéralisé, d'un être vivant ancien, qui témoigne de l'évolution des espèces.
    5: Reste d'organisme conservé par les couches géologiques, quand « vestige » vaut aussi pour les œuvres humaines ; au figuré, survivance d'un autre âge.
    6: Reste ou trace d'activité biologique enfoui dans un sédiment ; il est dit stratigraphique lorsque l'espèce, très répandue et de courte durée, permet de dater une couche.
    7: Le mot désigna d'abord tout corps tiré du sol, minéraux compris, avant de se restreindre aux restes d'êtres vivants, dont Cuvier tira la preuve des extinctions.
  childExample: En cassant une pierre, Noé a trouvé un fossile de coquillage.
  example: Le paléontologue dégage du calcaire un fossile d'ammonite.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Se dit d'un combustible formé dans le sous-sol à partir d'anciens êtres vivants, comme le pétrole." }
  plainEtymology: Vient d'un mot latin qui veut dire « tiré de la terre ».
  etymology: Du latin fossilis, « tiré de la terre », de fodere, « creuser ».
  etymons: [{ dictId: latin, headword: fossilis, meaning: tiré de la terre }, { dictId: latin, headword: fodere, meaning: creuser }]
  family: [fossiliser, fossilisation, fosse]
- headword: fougueux
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🐎
  forms: [fougueuse]
  levels:
    1: Plein d'énergie et difficile à retenir, comme un jeune cheval au galop.
    2: Qui se lance dans l'action avec beaucoup d'élan.
    3: Animé d'une ardeur vive et impétueuse.
    4: Emporté par un élan passionné, que l'on admire tout en le jugeant imprudent.
    5: Plein d'une ardeur qui se dépense en mouvement, sans l'intention de nuire que peut impliquer « violent » ; se dit d'un cheval, d'un orateur, d'un style.
    6: Ardent et emporté ; la critique d'art le dit d'une exécution rapide où le geste reste visible, comme la touche de Rubens ou de Delacroix.
    7: Qualifie l'ardeur mal contenue, attribut convenu de la jeunesse ; défaut à brider pour la morale classique, elle devient avec le romantisme un signe du génie.
  childExample: Ce jeune cheval fougueux se cabre et part au galop.
  example: Jeune et fougueux, le lieutenant chargea sans attendre les ordres.
  plainEtymology: Vient du mot « fougue », qui veut dire « grand élan ».
  etymology: Dérivé de fougue, probablement pris à l'italien foga, « impétuosité », du latin fuga, « fuite ».
  etymons: [{ dictId: latin, headword: fuga, meaning: fuite }]
  synonyms: [impétueux, ardent, bouillant]
  childSynonyms: [vif]
  family: [fougue, fougueusement]
- headword: fraction
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Nombre qui dit combien de parts on prend dans un gâteau coupé en parts égales.
    2: Nombre qui représente des parts égales d'un tout, comme un demi ou trois quarts.
    3: Quotient de deux entiers, écrit avec un numérateur et un dénominateur.
    4: Écriture exacte du rapport de deux entiers, dite irréductible quand on ne peut plus la simplifier.
    5: Notation d'un quotient d'entiers, à distinguer du nombre « rationnel » qu'elle représente ; couramment, portion détachée d'un ensemble.
    6: En algèbre, quotient formel de deux éléments d'un anneau intègre, le second non nul ; cette construction plonge l'anneau dans un corps, comme les entiers dans les rationnels.
    7: D'abord action de briser, sens que la liturgie garde pour le pain, le mot a désigné en arithmétique le « nombre rompu », formé de parties égales de l'unité.
  childExample: Trois quarts est une fraction qui s'écrit avec un 3 au-dessus d'un 4.
  example: Pour simplifier cette fraction, divisez le numérateur et le dénominateur par six.
  otherSenses:
    - { minLevel: 3, text: "Partie d'un ensemble, d'un groupe ou d'une durée." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de casser ».
  etymology: Du bas latin fractio, « action de briser », de frangere, « briser ».
  etymons: [{ dictId: latin, headword: fractio, meaning: action de briser }, { dictId: latin, headword: frangere, meaning: briser }]
  synonyms: [quotient, rapport]
  family: [fractionner, fractionnaire, fracture]
- headword: fragile
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🥚
  levels:
    1: Qui se casse facilement, comme un œuf ou un verre.
    2: Qui n'est pas solide et s'abîme vite.
    3: Qui se brise ou se détériore au moindre choc.
    4: Qui résiste mal aux atteintes et appelle des précautions, ce qui le rend souvent précieux.
    5: Facile à briser et, au figuré, à compromettre. Désigne un manque réel de résistance, quand « frêle » en décrit l'apparence.
    6: En mécanique des matériaux, qui rompt sans déformation plastique notable, par opposition à « ductile » ; un corps très dur, tel le verre, peut l'être.
    7: Doublet savant de « frêle », l'adjectif dit ce qui peut être brisé ; la langue chrétienne l'a étendu à l'homme sujet à faillir et aux biens périssables.
  childExample: Ne fais pas tomber ce vase, il est très fragile.
  example: Le cristal est si fragile qu'il faut emballer chaque verre séparément.
  otherSenses:
    - { minLevel: 2, text: "Qui tombe facilement malade ou se laisse vite bouleverser." }
    - { minLevel: 3, text: "Qui risque de ne pas durer, en parlant d'une paix ou d'un équilibre." }
  plainEtymology: Vient d'un mot latin qui veut dire « cassant ».
  etymology: Du latin fragilis, « cassant », de frangere, « briser ».
  etymons: [{ dictId: latin, headword: fragilis, meaning: cassant }, { dictId: latin, headword: frangere, meaning: briser }]
  synonyms: [cassant, délicat]
  family: [fragilité, fragiliser, frêle]
- headword: franc
  partOfSpeech: adjective
  minLevel: 3
  forms: [franche, franque]
  levels:
    1: Qui dit ce qu'il pense, comme un ami qui t'avoue ne pas aimer ton dessin.
    2: Qui dit la vérité sans rien cacher.
    3: Qui exprime sa pensée ouvertement, sans dissimulation.
    4: Qui parle sans détour, au risque de déplaire ou de paraître brutal.
    5: Qui dit tout net ce qu'il pense. L'homme « sincère » ne ment pas ; celui-ci va plus loin et refuse de taire ou d'adoucir.
    6: Qui parle ouvertement ; en pragmatique, se déclarer tel sert souvent à annoncer un propos désagréable et à excuser l'entorse à la politesse.
    7: Du nom d'un peuple conquérant, l'adjectif a signifié « libre », puis « noble », avant que la liberté de condition ne devienne celle d'une parole sans déguisement.
  childExample: Sois franc et dis-moi la vérité, as-tu cassé ce bol ?
  example: Trop franc pour flatter, il dit à l'auteur que sa pièce était ratée.
  otherSenses:
    - { minLevel: 3, text: "Net, sans mélange ni hésitation, en parlant d'une couleur ou d'un geste." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Monnaie de la France avant l'euro ; monnaie de la Suisse et de plusieurs pays d'Afrique." }
    - { minLevel: 3, text: "Qui appartient au peuple germanique dont Clovis fut le roi." }
    - { minLevel: 5, text: "Exempt de taxes, en parlant d'un port ou d'une zone." }
  plainEtymology: Vient du nom des Francs, qui a pris le sens de « libre ».
  etymology: Du bas latin Francus, nom d'origine germanique du peuple des Francs, passé au sens d'« homme libre ».
  etymons: [{ dictId: latin, headword: Francus, meaning: Franc }]
  synonyms: [sincère, direct]
  family: [franchise, franchement, affranchir]
- headword: franchir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Passer de l'autre côté, comme un cheval qui saute une barrière.
    2: Passer par-dessus un obstacle ou au-delà d'une limite.
    3: Aller au-delà d'un obstacle ou d'une limite en sautant, en gravissant ou en traversant.
    4: Dépasser ce qui arrêtait la marche, avec une idée d'effort ou de décision.
    5: Passer une limite, matérielle ou morale. Met l'accent sur l'obstacle vaincu, là où « traverser » considère l'espace parcouru.
    6: Passer au-delà d'une limite ; accompli sur un seuil, ce geste fournit à Van Gennep le modèle des rites qui font changer de statut.
    7: Le verbe signifiait « rendre libre », valeur cédée à « affranchir » ; de l'idée de se dégager d'une entrave est né le sens de passer un obstacle.
  childExample: Le cheval prend son élan pour franchir la haie.
  example: Elle fut la première à franchir la ligne d'arrivée.
  plainEtymology: Vient de « franc », qui voulait dire « libre ».
  etymology: Dérivé de franc, au sens ancien de « libre » ; il a d'abord signifié « libérer ».
  synonyms: [passer, traverser, dépasser]
  family: [franchissement, infranchissable, affranchir]
- headword: franchise
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La qualité d'un enfant qui dit la vérité, même après une bêtise.
    2: Qualité d'une personne qui dit ce qu'elle pense.
    3: Disposition à parler ouvertement, sans mensonge ni détour.
    4: Sincérité directe, estimée comme une vertu mais parfois ressentie comme un manque de tact.
    5: Liberté de parole de qui ne déguise rien ; délibérée, elle se distingue de la « candeur », qui dit tout par innocence.
    6: Fait de dire ouvertement le vrai ; le mot traduit la parrêsia grecque, où Foucault étudie le courage de parler à ses risques.
    7: D'abord condition libre, privilège d'une ville et noblesse de cœur, le terme s'est fixé sur la parole sans feinte, dont Alceste éprouve le coût social dans Le Misanthrope.
  childExample: Tu m'as dit la vérité tout de suite, merci de ta franchise.
  example: Avec une franchise brutale, elle lui dit tout ce qu'elle pensait de son roman.
  otherSenses:
    - { minLevel: 4, text: "Part d'un dommage qui reste à la charge de l'assuré." }
    - { minLevel: 4, text: "Contrat permettant à un commerçant d'exploiter une marque contre une redevance." }
    - { minLevel: 5, text: "Exemption d'une taxe ou d'un droit." }
  plainEtymology: Vient de « franc », qui voulait dire « libre ».
  etymology: Dérivé de franc, « libre », puis « sincère » ; le sens commercial est repris de l'anglais.
  synonyms: [sincérité, franc-parler]
  family: [franc, franchement, franchisé]
- headword: fraternité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🤝
  levels:
    1: Le fait de s'aimer et de s'aider comme si nous étions tous frères et sœurs.
    2: Lien d'amitié et d'entraide entre des personnes qui se sentent de la même famille.
    3: Lien qui unit les êtres humains se considérant comme des frères.
    4: Sentiment d'appartenir à une même famille humaine, érigé en idéal par la devise républicaine.
    5: Parenté entre frères et, par extension, union morale entre les hommes ; plus affective que la « solidarité », qui repose sur l'interdépendance.
    6: Devoir d'entraide entre semblables, reconnu en 2018 comme principe constitutionnel, d'où découle la liberté d'aider autrui dans un but humanitaire.
    7: Lien entre ceux qui se tiennent pour frères, fondé par le christianisme sur un Père commun, sécularisé par la Révolution et entré en 1848 dans la devise officielle.
  childExample: Sur la mairie, on lit les mots liberté, égalité, fraternité.
  example: Dans les tranchées naquit entre ces hommes une fraternité d'armes indéfectible.
  plainEtymology: Vient du mot latin qui veut dire « frère ».
  etymology: Du latin fraternitas, « parenté entre frères », qui remonte à frater, « frère ».
  etymons: [{ dictId: latin, headword: fraternitas, meaning: parenté entre frères }, { dictId: latin, headword: frater, meaning: frère }]
  synonyms: [solidarité, concorde]
  childSynonyms: [entraide]
  family: [frère, fraternel, fraterniser]
- headword: frayeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 😱
  levels:
    1: Grosse peur qui arrive d'un coup, quand une porte claque dans le noir.
    2: Peur très forte et soudaine.
    3: Peur vive et passagère, causée par un danger réel ou supposé.
    4: Saisissement de peur, souvent raconté après coup, une fois la menace dissipée.
    5: Accès de peur bref et intense, moins profond que l'« effroi » et, contrairement à l'« angoisse », lié à une cause précise.
    6: Peur subite ; l'anthropologie médicale étudie les maux qu'on lui attribue, tel le susto latino-américain, où le choc passe pour détacher l'âme du corps.
    7: Le mot signifiait « vacarme » ; attiré par « effrayer », qui ne lui est pas apparenté, il est passé du bruit à la peur soudaine que celui-ci provoque.
  childExample: Zoé pousse un cri de frayeur en voyant l'araignée.
  example: Tu nous as fait une belle frayeur en glissant au bord de la falaise.
  plainEtymology: Vient d'un mot latin qui veut dire « grand bruit ».
  etymology: Du latin fragor, « fracas » ; le sens a changé sous l'influence d'effrayer.
  etymons: [{ dictId: latin, headword: fragor, meaning: fracas }]
  synonyms: [peur, effroi, épouvante]
- headword: frêle
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Tout mince et pas très solide, comme la tige d'un coquelicot.
    2: Qui est si mince qu'il semble manquer de force.
    3: Dont l'aspect menu donne une impression de faiblesse.
    4: D'une minceur délicate, qui inspire la tendresse ou l'envie de protéger.
    5: D'apparence peu résistante, sans l'idée de mauvaise santé propre à « chétif » ; se dit aussi d'une voix ténue ou d'un mince espoir.
    6: Menu et vulnérable ; épithète traditionnelle, en poésie, de l'esquif ou du roseau, qui figurent l'homme exposé à des forces démesurées.
    7: Issu par voie populaire du mot latin qui a aussi donné « fragile », il a laissé à son doublet la propriété physique pour ne garder que l'apparence de faiblesse.
  childExample: Le faon qui vient de naître paraît tout frêle sur ses pattes fines.
  example: Un frêle esquif affrontait seul les vagues énormes.
  plainEtymology: Vient du même mot latin que « fragile ».
  etymology: Du latin fragilis, « cassant », par l'ancien français fraile.
  etymons: [{ dictId: latin, headword: fragilis, meaning: cassant }]
  synonyms: [fluet, fragile, gracile]
  family: [fragile, fragilité]
- headword: frémir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Trembler un peu, comme quand on écoute une histoire qui fait peur.
    2: Trembler légèrement à cause d'une émotion.
    3: Être parcouru d'un tremblement sous l'effet de la peur, de la colère ou de la joie.
    4: Vibrer d'une émotion intense et contenue, que le corps laisse à peine paraître.
    5: Être agité d'une fine vibration, en parlant d'un être ému ou d'un feuillage ; « frissonner » évoque plutôt le froid, « tressaillir » une secousse unique.
    6: Trembler d'émotion ; dans la poétique de la tragédie, c'est l'effet physique de la terreur, qu'Aristote veut voir naître du seul récit des faits.
    7: Le latin désignait un grondement sourd, de foule ou de fauve ; le français a glissé du bruit à la vibration, puis au tremblement que cause la passion.
  childExample: Cette histoire de fantômes nous fait frémir de peur.
  example: Le récit du naufrage fit frémir d'horreur toute l'assemblée.
  otherSenses:
    - { minLevel: 3, text: "S'agiter doucement avec un léger bruit, comme les feuilles au vent ou l'eau près de bouillir." }
  plainEtymology: Vient d'un mot latin qui veut dire « gronder ».
  etymology: Du latin fremere, « gronder, bruire », avec changement de conjugaison.
  etymons: [{ dictId: latin, headword: fremere, meaning: gronder }]
  synonyms: [trembler, frissonner, vibrer]
  family: [frémissement, frémissant]
- headword: fresque
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Très grande peinture faite directement sur un mur.
    2: Grande peinture qui couvre un mur ou un plafond.
    3: Peinture murale exécutée sur un enduit frais avec des couleurs délayées à l'eau.
    4: Peinture sur enduit humide, qui exige une main rapide et sûre ; couramment, tout vaste décor mural.
    5: Procédé de peinture murale où le pigment se fixe sans colle, à la différence de la « détrempe » ; au figuré, ample tableau d'une époque.
    6: Peinture sur mortier de chaux frais, dont la carbonatation emprisonne les pigments ; les raccords d'enduit permettent à l'historien de l'art de compter les journées de travail.
    7: Peinture murale « sur le frais », pratiquée dès l'Antiquité mais nommée d'après les ateliers italiens ; Vasari la place au-dessus des autres techniques parce qu'elle interdit le repentir.
  childExample: Notre classe a peint une grande fresque sur le mur du préau.
  example: Michel-Ange a couvert d'une immense fresque la voûte de la chapelle Sixtine.
  otherSenses:
    - { minLevel: 4, text: "Vaste roman ou film qui dépeint toute une époque." }
  plainEtymology: Vient du mot italien qui veut dire « frais », car on peignait sur un enduit encore humide.
  etymology: De l'italien fresco, « frais », dans l'expression dipingere a fresco, « peindre sur l'enduit frais ».
  synonyms: [peinture murale]
  family: [fresquiste, frais]
- headword: frimousse
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 2
  emoji: 😊
  levels:
    1: Le petit visage tout mignon d'un enfant.
    2: Mot affectueux pour parler du visage d'un enfant.
    3: Visage agréable d'un enfant ou d'une personne jeune.
    4: Jeune visage vif et attendrissant, qui plaît par son expression plus que par sa régularité.
    5: Visage enfantin et éveillé ; plus tendre que « bouille », qui fait sourire, et moins galant que « minois ».
    6: Désignation hypocoristique du visage, que les terminologues, au Québec comme en France, ont reprise pour remplacer l'anglais « smiley ».
    7: Sans doute parent de « frime », au vieux sens de mine, ce nom populaire du visage, d'abord moqueur, s'est adouci en se réservant à l'enfance.
  childExample: Viens laver ta frimousse, tu as du chocolat sur le nez et les joues.
  example: Une frimousse couverte de taches de rousseur apparut sous le bonnet.
  plainEtymology: Vient sans doute du vieux mot « frime », qui voulait dire « mine, visage ».
  etymology: Probablement dérivé de frime, de l'ancien français frume, « mine ».
  synonyms: [minois, bouille, visage]
- headword: fringale
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 3
  levels:
    1: Grosse faim qui arrive d'un coup, comme en sortant de la piscine.
    2: Envie de manger forte et soudaine.
    3: Faim subite et pressante.
    4: Brusque accès de faim, qui réclame d'être satisfait sur-le-champ.
    5: Faim impérieuse survenant par crise, à la différence de l'« appétit », disposition régulière ; au figuré, désir avide de lectures ou de voyages.
    6: Faim brutale ; dans les sports d'endurance, notamment le cyclisme, défaillance due à l'épuisement des réserves de glycogène.
    7: Ce nom de la faim soudaine continue probablement « faim-valle », terme de maréchalerie pour un mal qui arrêtait net le cheval jusqu'à ce qu'il eût mangé.
  childExample: Après la piscine, j'ai une telle fringale que je dévore trois tartines.
  example: Pris d'une fringale nocturne, il vida la moitié du réfrigérateur.
  otherSenses:
    - { minLevel: 4, text: "Désir intense et irrésistible de quelque chose." }
  plainEtymology: Vient peut-être de « faim-valle », ancien nom d'une très grande faim des chevaux.
  etymology: Probablement une altération de faim-valle, « boulimie des chevaux ».
  synonyms: [faim, creux]
- headword: frissonner
  partOfSpeech: verb
  minLevel: 2
  emoji: 🥶
  levels:
    1: Trembler un peu, comme quand on sort du bain et qu'on a froid.
    2: Avoir de petits tremblements à cause du froid, de la fièvre ou de la peur.
    3: Être parcouru d'un tremblement léger, bref et involontaire.
    4: Sentir courir sur sa peau une onde de froid ou d'émotion, pénible ou délicieuse.
    5: Trembler à fleur de peau, moins fort et moins longtemps que « grelotter » ; se dit poétiquement de l'eau ou des feuilles sous le vent.
    6: En physiologie, produire de la chaleur par de rapides contractions musculaires involontaires, que l'hypothalamus déclenche au froid ou quand la fièvre monte.
    7: Trembler de fièvre ou de froid, puis d'émotion ; le verbe remonte à un terme médical latin que l'on rattachait à frigere, « avoir froid ».
  childExample: Le vent froid me fait frissonner et me donne la chair de poule.
  example: La fièvre montait et il commençait à frissonner sous ses couvertures.
  plainEtymology: Vient du mot « frisson ».
  etymology: Dérivé de frisson, du latin frictio, « frottement », pris tardivement au sens de « tremblement » par rapprochement avec frigere, « avoir froid ».
  etymons: [{ dictId: latin, headword: frictio, meaning: frottement }]
  synonyms: [trembler, frémir, grelotter]
  family: [frisson, frissonnement, frissonnant]
- headword: frivole
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui pense seulement à s'amuser, comme la cigale qui chante tout l'été.
    2: Qui ne s'intéresse qu'à des choses peu sérieuses.
    3: Qui manque de sérieux et s'attache à des choses sans importance.
    4: D'une légèreté tournée vers les plaisirs et les apparences, blâmée ou jugée charmante.
    5: Léger dans ses goûts ou ses attachements. Garde une idée d'agrément qui manque à « futile », lequel ne dit que le vide.
    6: Dénué de gravité ; dans la procédure québécoise, qualifie une demande sans fondement sérieux, que le tribunal peut déclarer abusive.
    7: Dit d'abord des choses et des arguments sans valeur, puis des esprits légers, l'adjectif sert aux Lumières à débattre du luxe, de la mode et du caractère français.
  childExample: Ce prince frivole ne pense qu'aux bals et aux beaux habits.
  example: On le croyait frivole parce qu'il ne parlait que de fêtes et de cravates.
  plainEtymology: Vient d'un mot latin qui veut dire « de peu de valeur ».
  etymology: Du latin frivolus, « de peu de prix, léger ».
  etymons: [{ dictId: latin, headword: frivolus, meaning: de peu de prix }]
  synonyms: [léger, futile, superficiel]
  family: [frivolité, frivolement]
- headword: frontière
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🛂
  levels:
    1: La ligne où un pays s'arrête et où un autre commence.
    2: Limite qui sépare deux pays.
    3: Ligne qui délimite le territoire d'un État.
    4: Limite politique héritée de l'histoire, à la fois barrière et lieu d'échanges.
    5: Ligne convenue entre deux États, quand les « confins » sont une zone indécise ; au figuré, séparation entre deux domaines.
    6: En droit international, ligne où cesse la souveraineté territoriale, fixée par délimitation dans un traité puis reportée sur le terrain par démarcation.
    7: D'abord front d'une armée, puis place faisant face à l'ennemi, le mot n'a désigné la limite linéaire d'un pays qu'avec l'État moderne et sa cartographie.
  childExample: Nous passons la frontière entre la France et l'Espagne.
  example: Les douaniers contrôlent les camions à la frontière suisse.
  otherSenses:
    - { minLevel: 4, text: "Limite entre deux notions ou deux domaines." }
  plainEtymology: Vient de « front », car c'était l'endroit où l'on faisait face à l'ennemi.
  etymology: Dérivé de front, au sens militaire, du latin frons, « front ».
  etymons: [{ dictId: latin, headword: frons, meaning: front }]
  synonyms: [limite, démarcation]
  family: [front, frontalier, transfrontalier]
- headword: frousse
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 2
  emoji: 😨
  levels:
    1: La peur qu'on a quand il faut descendre seul dans une cave toute noire.
    2: Grande peur qui donne envie de se sauver.
    3: Peur vive, qui ôte tout courage.
    4: Peur dont on parle sur un ton léger ou moqueur, sans rien de tragique.
    5: Peur peu glorieuse ; le mot est plus enfantin que « trouille » et plus général que « trac », réservé à l'épreuve du public.
    6: Nom expressif de la peur, qui prend l'article défini après « avoir » ou « flanquer », selon un patron commun à plusieurs noms familiers d'affects.
    7: Apparu dans la langue populaire du XIXe siècle, ce nom de la peur reste sans étymon sûr ; on y a entendu le bruit d'une fuite ou d'un envol.
  childExample: J'ai la frousse quand le gros chien du voisin aboie.
  example: Ce craquement dans le grenier m'a flanqué une frousse bleue.
  plainEtymology: On ne sait pas bien d'où vient ce mot ; il imite peut-être un bruit.
  etymology: Origine discutée, peut-être une onomatopée.
  synonyms: [peur, trouille, frayeur]
  family: [froussard]
- headword: frugal
  partOfSpeech: adjective
  minLevel: 4
  forms: [frugale, frugaux]
  levels:
    1: Se dit d'un petit repas tout simple, comme du pain et une pomme.
    2: Fait d'aliments simples, en petite quantité.
    3: Qui consiste en une nourriture simple et peu abondante, ou qui s'en contente.
    4: Simple et mesuré dans la nourriture ou le train de vie, avec une nuance d'éloge.
    5: Qui se borne au nécessaire, surtout à table. Suggère une simplicité suffisante, alors que « maigre » dénonce un manque.
    6: Qui se contente de peu ; en gestion et en ingénierie, qualifie une innovation répondant à un besoin avec un minimum de ressources.
    7: Lié en latin aux produits de la terre, l'adjectif dit la sobriété du paysan économe, vertu romaine dont Montesquieu fait un ressort de la démocratie.
  childExample: Le berger prend un repas frugal, juste du pain et du fromage.
  example: Les moines se contentaient d'un dîner frugal, fait d'une soupe et de quelques noix.
  plainEtymology: Vient d'un mot latin qui désigne les récoltes.
  etymology: Du latin frugalis, « sobre », qui se rattache à frux, « produit de la terre ».
  etymons: [{ dictId: latin, headword: frugalis, meaning: sobre }, { dictId: latin, headword: frux, meaning: produit de la terre }]
  synonyms: [sobre, simple, léger]
  family: [frugalité, frugalement]
- headword: fugacité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 5
  emoji: 🌠
  levels:
    1: Le fait de disparaître très vite, comme une étoile filante.
    2: Caractère de ce qui passe très vite.
    3: Caractère de ce qui disparaît presque aussitôt apparu.
    4: Brièveté d'une impression ou d'un moment que l'on voudrait en vain retenir.
    5: Caractère de ce qui se dérobe sitôt perçu ; « brièveté » mesure seulement une durée, sans cette idée de fuite.
    6: Tendance à s'échapper ; en thermodynamique, grandeur introduite par Lewis, qui remplace la pression dans le potentiel chimique d'un gaz réel.
    7: Propriété de ce qui fuit sans se laisser saisir ; appliquée aux années par Horace, l'image nourrit les vanités baroques, puis la quête impressionniste de l'instant.
  childExample: À cause de sa fugacité, un éclair est difficile à photographier.
  example: Les cerisiers, défleuris en une semaine, rappellent la fugacité de la beauté.
  plainEtymology: Vient d'un verbe latin qui veut dire « fuir ».
  etymology: Du bas latin fugacitas, de fugax, « fuyant », dérivé de fugere, « fuir ».
  etymons: [{ dictId: latin, headword: fugax, meaning: fuyant }, { dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [brièveté, évanescence]
  family: [fugace, fugitif, fuir]
- headword: funeste
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui apporte un grand malheur, comme la pomme empoisonnée de Blanche-Neige.
    2: Qui cause le malheur ou la mort.
    3: Qui entraîne ou annonce la mort, la ruine, de graves dommages.
    4: Porteur d'un malheur irréparable, avec une couleur de fatalité.
    5: Qui provoque la mort ou le désastre ; à ne pas confondre avec « funèbre », qui concerne les funérailles ou en évoque la tristesse.
    6: Qui porte la mort ; épithète majeure de la tragédie racinienne, où, jointe à un amour ou à un dessein, elle annonce le dénouement.
    7: En latin, « souillé par un deuil » autant que « meurtrier » ; encore lié à la mort chez les classiques, l'adjectif s'est étendu à toute conséquence désastreuse.
  childExample: Blanche-Neige croque la pomme, sans savoir que ce cadeau lui sera funeste.
  example: Les Troyens prirent la funeste décision qui allait causer leur perte.
  plainEtymology: Vient d'un mot latin qui veut dire « enterrement ».
  etymology: Du latin funestus, « mortel, sinistre », de funus, « funérailles ».
  etymons: [{ dictId: latin, headword: funestus, meaning: mortel }, { dictId: latin, headword: funus, meaning: funérailles }]
  synonyms: [fatal, néfaste, désastreux]
  childSynonyms: [catastrophique]
  family: [funestement, funèbre, funérailles]
- headword: fureur
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 😡
  levels:
    1: Colère énorme, qui fait hurler et taper du poing.
    2: Colère si violente qu'on ne se contrôle plus.
    3: Colère démesurée, qui se manifeste avec violence.
    4: Déchaînement de colère proche de la folie, que l'on prête aussi aux éléments.
    5: Colère extrême qui éclate au-dehors, alors que la « rage » peut rester impuissante et muette ; par extension, passion sans frein.
    6: Emportement qui abolit la raison ; dans la tragédie, de Sénèque à Racine, état du héros jeté hors de lui-même, tel Oreste à la fin d'Andromaque.
    7: Avant de se réduire à la colère violente, le mot nommait la démence et le délire inspiré, que la Pléiade, lectrice de Platon, plaçait à la source de la poésie.
  childExample: L'ogre entre dans une fureur terrible en voyant qu'on a volé ses bottes.
  example: Cette trahison mit le roi en fureur, au point qu'il brisa son sceptre.
  otherSenses:
    - { minLevel: 4, text: "Passion démesurée pour quelque chose." }
    - { minLevel: 3, text: "« Faire fureur », avoir un très grand succès." }
  plainEtymology: Vient d'un mot latin qui veut dire « folie ».
  etymology: Du latin furor, « délire », de furere, « être hors de soi ».
  etymons: [{ dictId: latin, headword: furor, meaning: délire }, { dictId: latin, headword: furere, meaning: être hors de soi }]
  synonyms: [rage, furie, colère]
  family: [furieux, furie, furibond]
- headword: furieux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 😠
  forms: [furieuse]
  levels:
    1: Très en colère, au point de devenir tout rouge et de claquer la porte.
    2: Qui est dans une très grande colère.
    3: En proie à une colère violente, ou qui l'exprime.
    4: Mis hors de soi par la colère ; dans la conversation, souvent simplement très contrarié.
    5: Emporté par la colère et, au figuré, déchaîné. N'a pas la nuance un peu comique de « furibond », qui peint la mimique.
    6: Hors de soi de colère ; l'ancien droit, à la suite des Romains, nommait ainsi le dément dangereux, placé sous curatelle.
    7: L'adjectif signifiait « fou », comme dans le titre français du Roland de l'Arioste ; il s'est restreint à la grande colère, que les Anciens tenaient pour une courte folie.
  childExample: Le voisin est furieux, notre ballon a cassé sa vitre.
  example: Un client furieux hurlait au guichet en exigeant d'être remboursé.
  otherSenses:
    - { minLevel: 3, text: "D'une violence ou d'une intensité extrême, en parlant d'un vent, d'un combat, d'une envie." }
  plainEtymology: Vient d'un mot latin qui veut dire « fou ».
  etymology: Du latin furiosus, « en délire », de furia, « accès de folie ».
  etymons: [{ dictId: latin, headword: furiosus, meaning: en délire }]
  synonyms: [furibond, enragé, courroucé]
  childSynonyms: [fâché]
  family: [fureur, furie, furieusement]
- headword: furtif
  partOfSpeech: adjective
  minLevel: 4
  forms: [furtive]
  levels:
    1: Fait vite et en cachette, comme un coup d'œil sur le cahier du voisin.
    2: Que l'on fait rapidement pour ne pas être remarqué.
    3: Qui se fait à la dérobée, de manière à échapper à l'attention.
    4: Rapide et discret, par timidité, par pudeur ou par mauvaise conscience.
    5: Accompli à la dérobée ; suppose une volonté de se cacher, absente de « fugitif », qui ne dit que la brièveté.
    6: Qui échappe à l'observation ; en technique militaire, se dit d'un avion ou d'un navire dont les formes et les matériaux réduisent la signature radar.
    7: Proprement « de voleur », l'adjectif a perdu l'idée de larcin pour ne retenir que le secret et la rapidité du geste, comme la locution « à la dérobée ».
  childExample: Tom jette un regard furtif sur le cahier de sa voisine.
  example: D'un geste furtif, il glissa le billet dans sa manche sans être vu.
  plainEtymology: Vient du mot latin qui veut dire « voleur ».
  etymology: Du latin furtivus, « dérobé, secret », qui remonte à fur, « voleur ».
  etymons: [{ dictId: latin, headword: furtivus, meaning: dérobé }, { dictId: latin, headword: fur, meaning: voleur }]
  synonyms: [subreptice, discret, dérobé]
  family: [furtivement, furtivité, furet]
- headword: fusion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui se passe quand un glaçon se réchauffe et devient de l'eau.
    2: Transformation d'un solide en liquide par la chaleur.
    3: Passage d'un corps de l'état solide à l'état liquide.
    4: Changement d'état d'un solide qui fond, à une température caractéristique pour chaque corps pur.
    5: Passage du solide au liquide par chauffage, distinct de la « dissolution », qui exige un solvant ; au figuré, union où les éléments cessent d'être distincts.
    6: Transition de phase du premier ordre par laquelle un cristal devient liquide, perdant son ordre à longue distance avec un saut d'entropie.
    7: Terme des arts du feu pour la matière qui fond ; le creuset où les métaux s'allient a fourni l'image de l'union des cœurs, des entreprises, puis des noyaux atomiques.
  childExample: Le volcan crache de la roche en fusion.
  example: Le point de fusion de la glace est de zéro degré Celsius.
  otherSenses:
    - { minLevel: 3, text: "Réunion de plusieurs éléments, groupes ou entreprises en un seul." }
    - { minLevel: 4, text: "Union de noyaux atomiques légers, qui libère l'énergie des étoiles." }
  plainEtymology: Vient du verbe latin qui a aussi donné « fondre ».
  etymology: Du latin fusio, « action de répandre », de fundere, « verser, fondre ».
  etymons: [{ dictId: latin, headword: fusio, meaning: action de répandre }, { dictId: latin, headword: fundere, meaning: verser }]
  synonyms: [fonte]
  family: [fusionner, fusionnel, fusible, fondre]
- headword: fustiger
  partOfSpeech: verb
  register: formal
  minLevel: 5
  levels:
    1: Dire très fort qu'une chose est mal, comme un maire fâché contre ceux qui salissent la rue.
    2: Critiquer très durement quelqu'un ou sa conduite.
    3: Blâmer avec vigueur, le plus souvent en public.
    4: Condamner en termes cinglants, du haut d'une autorité morale.
    5: Autrefois battre, aujourd'hui blâmer violemment ; l'attaque est ouverte et se veut juste, à l'inverse de « dénigrer ».
    6: Châtier par la parole, fonction que la satire s'attribue depuis Juvénal en frappant les vices au nom de l'indignation.
    7: Du supplice du bâton, le verbe est passé à la réprobation véhémente, selon la pente qui a aussi rendu verbales les peines de « flétrir » et de « stigmatiser ».
  childExample: Très en colère, le maire va fustiger ceux qui polluent la rivière.
  example: Le pamphlétaire ne cessait de fustiger la corruption des puissants.
  plainEtymology: Vient d'un mot latin qui veut dire « frapper avec un bâton ».
  etymology: Du bas latin fustigare, « bâtonner », de fustis, « bâton ».
  etymons: [{ dictId: latin, headword: fustigare, meaning: bâtonner }, { dictId: latin, headword: fustis, meaning: bâton }]
  synonyms: [blâmer, vilipender, stigmatiser]
  childSynonyms: [critiquer]
  family: [fustigation, fût]
- headword: futile
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Pas important du tout, comme une dispute pour la couleur d'un gobelet.
    2: Qui n'a pas d'importance et ne mérite pas qu'on s'en occupe.
    3: Dépourvu de sérieux, de valeur ou d'intérêt.
    4: Si creux qu'on perd son temps à s'y arrêter ; se dit aussi d'une personne occupée de riens.
    5: Sans consistance ni portée. Juge la valeur d'un motif ou d'un propos, alors qu'« inutile » et « vain » constatent l'absence de résultat.
    6: Insignifiant ; en éthique médicale, sous l'influence de l'anglais, se dit d'un traitement dont le malade ne peut plus tirer de bénéfice.
    7: Le latin le disait du vase qui laisse fuir son contenu, puis du bavard ; le français n'a conservé que le vide des choses et des esprits sans importance.
  childExample: Se fâcher pour une gomme, c'est un motif bien futile !
  example: Face à un tel drame, tout souci d'élégance paraissait futile.
  plainEtymology: Vient d'un mot latin qui se disait d'un vase qui fuit.
  etymology: Du latin futilis, « qui fuit », d'où « vain, sans valeur ».
  etymons: [{ dictId: latin, headword: futilis, meaning: vain }]
  synonyms: [insignifiant, frivole, dérisoire]
  family: [futilité, futilement]
- headword: futilité
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Le fait de n'avoir aucune importance, comme savoir qui appuiera sur le bouton de l'ascenseur.
    2: Caractère de ce qui n'est ni sérieux ni important.
    3: Manque de valeur ou d'intérêt d'une chose, d'un propos, d'une occupation.
    4: Insignifiance de ce qui occupe l'esprit sans le mériter, souvent révélée par un événement grave.
    5: Défaut de portée et de sérieux, moins radical que l'« inanité », qui est un néant de sens ; au pluriel, bagatelles.
    6: Insignifiance d'un objet ou d'un propos ; la sociologie de la conversation lui reconnaît une fonction, parler de riens entretenant le lien sans l'exposer au conflit.
    7: Inconsistance des occupations humaines, thème de moraliste ; Pascal montre qu'une balle à pousser suffit à divertir l'homme de la pensée de sa condition.
  childExample: Ils rient de la futilité de leur dispute, tout ça pour un bouchon !
  example: La maladie lui fit mesurer la futilité de ses soucis mondains.
  otherSenses:
    - { minLevel: 4, text: "Chose ou parole sans importance." }
  plainEtymology: Vient d'un mot latin de la famille de « futile », qui se disait d'un vase qui fuit.
  etymology: Du latin futilitas, « vanité », de futilis, « qui fuit, vain ».
  etymons: [{ dictId: latin, headword: futilitas, meaning: vanité }, { dictId: latin, headword: futilis, meaning: vain }]
  synonyms: [insignifiance, frivolité, légèreté]
  family: [futile, futilement]
