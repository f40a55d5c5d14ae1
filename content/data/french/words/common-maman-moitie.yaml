- headword: maman
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👩‍👧
  levels:
    1: Le nom tout doux qu'un enfant donne à sa mère.
    2: Mot affectueux pour appeler sa mère ou parler d'elle.
    3: Mère, dans le langage des enfants et dans l'intimité de la famille.
    4: Appellation tendre de la mère, que l'on conserve le plus souvent à l'âge adulte.
    5: Nom affectif de la mère, étendu à toute femme qui a un enfant. Il dit l'attachement, là où « mère » énonce la filiation.
    6: Terme enfantin pour la mère ; Jakobson explique ses équivalents dans des langues sans parenté par le murmure nasal du nourrisson qui tète.
    7: Mot du babil promu nom de la mère, il garde en littérature sa charge d'intimité ; Camus le place dans la première phrase de L'Étranger, dont il trouble la sécheresse.
  childExample: Mon papa et ma maman viennent me chercher à l'école.
  example: La jeune maman quittera la maternité demain.
  plainEtymology: Vient des premiers sons que font les bébés, « ma-ma ».
  etymology: Formation enfantine par redoublement, comparable au latin mamma, « sein, maman ».
  etymons: [{ dictId: latin, headword: mamma, meaning: sein }]
  synonyms: [mère]
  family: [grand-maman, belle-maman]
- headword: manger
  partOfSpeech: verb
  minLevel: 1
  emoji: 🍽️
  levels:
    1: Mettre de la nourriture dans sa bouche, la mâcher et l'avaler.
    2: Avaler des aliments pour se nourrir.
    3: Absorber un aliment solide ou épais ; prendre un repas.
    4: Prendre de la nourriture, par besoin ou par plaisir ; c'est le terme le plus neutre pour cet acte.
    5: Ingérer des aliments ; au figuré, ronger ou dépenser. « Dévorer » y ajoute l'avidité, « déguster » l'attention aux saveurs.
    6: Se nourrir ; pour l'anthropologie de l'alimentation, c'est aussi incorporer les qualités prêtées à l'aliment et marquer son appartenance à un groupe.
    7: Le verbe ordinaire de l'alimentation descend d'un mot expressif, « jouer des mâchoires », qui a évincé le classique edere ; l'espagnol a préféré le composé comedere.
  childExample: J'ai faim, je vais manger une pomme.
  example: Le couvert est mis dans la salle à manger.
  otherSenses:
    - { minLevel: 3, text: "Ronger, abîmer ou faire disparaître peu à peu." }
  plainEtymology: Vient d'un mot latin qui veut dire « mâcher ».
  etymology: Du latin manducare, « mâcher », puis « manger » dans la langue populaire.
  etymons: [{ dictId: latin, headword: manducare, meaning: mâcher }]
  synonyms: [consommer, avaler, dévorer]
  family: [mangeoire, mangeur, immangeable]
- headword: manière
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: La façon dont tu fais quelque chose, par exemple vite ou doucement.
    2: Façon d'agir ou de se comporter.
    3: Forme particulière que prend une action ou une conduite.
    4: Tour personnel donné à ce que l'on fait, qui peut compter autant que le résultat.
    5: Façon d'être ou d'agir et, au pluriel, comportement en société. Plus spontanée que la « méthode », qui suit des règles explicites.
    6: En histoire de l'art, façon de faire propre à un artiste ou à l'une de ses périodes ; l'italien maniera est à l'origine du terme « maniérisme ».
    7: Issu d'un adjectif signifiant « habile de la main », le nom a glissé du tour de main à toute modalité de l'action, puis à l'affectation que blâme « maniéré ».
  childExample: Chacun a sa manière de faire ses lacets.
  example: D'une manière ou d'une autre, il faudra payer.
  otherSenses:
    - { minLevel: 2, text: "Au pluriel, façon de se tenir avec les autres, polie ou non." }
  plainEtymology: Vient d'un vieux mot de la famille de « main », qui voulait dire « adroit ».
  etymology: De l'ancien adjectif manier, « habile », du latin manuarius, « de la main ».
  etymons: [{ dictId: latin, headword: manuarius, meaning: de la main }]
  synonyms: [façon, mode, méthode]
  family: [maniéré, maniérisme]
- headword: manquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas être là quand il le faudrait, comme la dernière pièce d'un puzzle.
    2: Être absent ou en trop petite quantité.
    3: Faire défaut ; avec « de », ne pas avoir assez de quelque chose.
    4: Faire sentir son absence, en laissant un besoin insatisfait ou un regret.
    5: Faire défaut, au sens matériel ou affectif. Construit avec un objet direct, il signifie ne pas atteindre et appartient à un usage plus soigné que « rater ».
    6: Faire défaut. La linguistique contrastive relève que, dans « tu me manques », l'absent est sujet, alors que l'anglais en fait le complément du verbe to miss.
    7: Emprunté à l'italien, ce verbe de l'absence remonte à un adjectif latin signifiant « estropié », que prolonge « manchot » ; il a pris les emplois du vieux « faillir ».
  childExample: Il ne pleut plus, les plantes vont manquer d'eau.
  example: Après trois mois de siège, les vivres vinrent à manquer.
  otherSenses:
    - { minLevel: 1, text: "Rater un but, un train, un rendez-vous." }
    - { minLevel: 1, text: "Rendre quelqu'un triste parce qu'on n'est pas là." }
    - { minLevel: 3, text: "Être tout près de faire quelque chose ; faillir." }
  plainEtymology: Vient d'un mot italien qui veut dire « ne pas suffire ».
  etymology: De l'italien mancare, « faire défaut », rattaché au latin mancus, « manchot, défectueux ».
  etymons: [{ dictId: latin, headword: mancus, meaning: manchot }]
  synonyms: [faire défaut]
  family: [manque, manquant, manquement, immanquable]
- headword: marché
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'endroit, souvent dehors, où des marchands installent leurs fruits et leurs légumes.
    2: Lieu où des commerçants se réunissent certains jours pour vendre leurs produits.
    3: Rassemblement public et périodique de vendeurs et d'acheteurs.
    4: Lieu d'échange à jour fixe, qui sert aussi de rendez-vous à tout un quartier ou à toute une campagne.
    5: Réunion de marchands et, par abstraction, ensemble des échanges d'un bien. Plus fréquent et plus local que la « foire ».
    6: En économie, lieu réel ou abstrait où se confrontent l'offre et la demande d'un bien et où se forme son prix.
    7: De la place où l'on vend, le mot s'est élevé à un principe de coordination sociale ; Polanyi a soutenu que le marché autorégulateur fut une construction politique du XIXe siècle.
  childExample: Le samedi, nous achetons nos légumes sur la place du marché.
  example: Les jours de marché, les maraîchers dressent leurs étals dès l'aube.
  otherSenses:
    - { minLevel: 2, text: "Accord conclu entre deux personnes." }
    - { minLevel: 2, text: "« Bon marché », qui ne coûte pas cher." }
    - { minLevel: 3, text: "Ensemble des achats et des ventes d'un produit ou d'un service." }
  plainEtymology: Vient d'un mot latin qui veut dire « commerce ».
  etymology: Du latin mercatus, « commerce, marché », de merx, « marchandise ».
  etymons: [{ dictId: latin, headword: mercatus, meaning: commerce }, { dictId: latin, headword: merx, meaning: marchandise }]
  synonyms: [foire, halle]
  family: [marchand, marchandise, supermarché]
- headword: marche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥾
  levels:
    1: Ce que tu fais quand tu avances à pied, un pas après l'autre.
    2: Action de se déplacer à pied, sans courir.
    3: Déplacement effectué par une suite de pas ; trajet ainsi parcouru.
    4: Progression à pied, pratiquée par nécessité, par loisir ou, en cortège, pour défendre une cause.
    5: Déplacement pas à pas ; au figuré, cours régulier des choses. Désigne l'action, tandis que « démarche » en décrit l'allure.
    6: En biomécanique, locomotion bipède où un pied au moins touche toujours le sol ; sa phase de double appui la distingue de la course.
    7: Tiré de « marcher » au sens de fouler, le nom désigne l'avancée à pied comme le degré où le pied se pose ; son homonyme, la province frontière, a donné « marquis ».
  childExample: Après deux heures de marche, j'ai mal aux pieds.
  example: Son cardiologue lui conseille la marche à pied.
  otherSenses:
    - { minLevel: 1, text: "Partie plate d'un escalier, où l'on pose le pied." }
    - { minLevel: 2, text: "Fonctionnement d'un appareil ; mouvement d'un véhicule." }
    - { minLevel: 3, text: "Morceau de musique dont le rythme règle le pas." }
  plainEtymology: Vient du verbe « marcher ».
  etymology: Tiré du verbe marcher, d'origine francique.
  synonyms: [promenade, randonnée]
  family: [marcher, marcheur, démarche, marchepied]
- headword: marcher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🚶
  levels:
    1: Avancer en mettant un pied devant l'autre.
    2: Se déplacer à pied, sans courir.
    3: Avancer par appuis successifs des pieds, en gardant le contact avec le sol.
    4: Aller à pied ; avec « vers » ou « sur », s'avancer d'un mouvement résolu, voire hostile.
    5: Aller pas à pas ; au figuré, fonctionner ou prospérer. Terme neutre, face à « cheminer », qui dit la lenteur, et à « déambuler », qui exclut le but.
    6: Se mouvoir debout par pas alternés ; en pédiatrie, y parvenir sans appui est un repère du développement, atteint en général avant dix-huit mois.
    7: Le verbe signifiait « fouler aux pieds », sens conservé dans « marcher sur » ; il s'est étendu au déplacement, puis au mouvement des mécanismes.
  childExample: Bébé fait ses premiers pas, il apprend à marcher.
  example: Depuis son entorse, elle doit marcher avec des béquilles.
  otherSenses:
    - { minLevel: 1, text: "Fonctionner, ou donner de bons résultats." }
    - { minLevel: 2, register: familiar, text: "Croire naïvement une histoire, ou accepter une proposition." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « laisser une marque ».
  etymology: D'un verbe francique signifiant « marquer, imprimer son pas ».
  synonyms: [avancer, cheminer, déambuler]
  family: [marche, marcheur, démarche]
- headword: mari
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'homme à qui l'on a dit « oui » le jour de son mariage.
    2: Homme avec qui une personne est mariée.
    3: Homme uni à une autre personne par les liens du mariage.
    4: Homme marié, considéré par rapport à son conjoint ; c'est le mot de la vie courante.
    5: Conjoint masculin. Plus usuel qu'« époux », administratif ou solennel, il suppose le mariage, à la différence de « compagnon ».
    6: En droit civil, conjoint de sexe masculin ; chef de famille en France jusqu'en 1970, il a aujourd'hui les mêmes droits et devoirs que l'autre époux.
    7: Nom de l'homme marié, il a évincé dans ce sens le latin vir ; d'où une dissymétrie, le français distinguant « homme » et « mari » quand « femme » cumule les deux valeurs.
  childExample: Ma tante a épousé Paul, il est donc son mari.
  example: Veuve depuis un an, elle parle souvent de son défunt mari.
  plainEtymology: Vient d'un mot latin qui veut dire « époux ».
  etymology: Du latin maritus, « époux ».
  etymons: [{ dictId: latin, headword: maritus, meaning: époux }]
  synonyms: [époux, conjoint]
  family: [marier, mariage, marital]
- headword: mariage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💒
  levels:
    1: La fête où deux personnes qui s'aiment se disent « oui » et échangent des bagues.
    2: Union officielle de deux personnes qui décident de vivre ensemble.
    3: Union de deux personnes reconnue par la loi ou par une religion ; cérémonie qui la célèbre.
    4: Engagement public qui fonde un couple et allie deux familles, conclu par amour ou par intérêt.
    5: Union conjugale ; au figuré, association de couleurs ou de saveurs. Désigne l'acte et l'état qui en résulte, alors que « noces » se limite à la célébration.
    6: En droit français, union célébrée par un officier d'état civil, qui oblige les époux au respect, à la fidélité, au secours et à l'assistance.
    7: Sacrement pour l'Église médiévale, l'union conjugale devient contrat civil sous la Révolution ; la loi française l'a ouverte aux couples de même sexe en 2013.
  childExample: Pour son mariage, ma cousine portait une robe blanche et un voile.
  example: Ils ont divorcé après vingt ans de mariage.
  otherSenses:
    - { minLevel: 3, text: "Association de choses qui vont bien ensemble." }
  plainEtymology: Est formé sur le verbe « marier ».
  etymology: Dérivé de marier, du latin maritare, « unir ».
  etymons: [{ dictId: latin, headword: maritare, meaning: marier }]
  synonyms: [union, noce, alliance]
  family: [marier, mari, remariage]
- headword: marier
  partOfSpeech: verb
  minLevel: 1
  emoji: 💍
  levels:
    1: Unir deux personnes qui se disent « oui », comme le fait le maire.
    2: Faire de deux personnes des époux ; avec « se », épouser quelqu'un.
    3: Unir deux personnes par une cérémonie civile ou religieuse qui les rend époux.
    4: Célébrer une union conjugale ou, en parlant des parents, l'arranger ou la fêter pour leur enfant.
    5: Unir des époux ; au figuré, assortir. Dans l'usage standard, le sujet est un tiers, tandis que celui d'« épouser » est l'un des conjoints.
    6: Donner un conjoint à quelqu'un ; en anthropologie de la parenté, marier ses enfants hors du groupe, selon la règle d'exogamie, crée des alliances.
    7: Le verbe latin de l'union conjugale servait aussi aux agronomes, qui mariaient la vigne à l'orme ; l'emploi figuré pour des choses assorties a donc un précédent antique.
  childExample: Le prince et la princesse vont se marier et échanger leurs anneaux.
  example: Ceint de son écharpe, le maire s'apprête à marier les deux fiancés.
  otherSenses:
    - { minLevel: 3, text: "Associer harmonieusement des couleurs, des goûts ou des sons." }
  plainEtymology: Vient d'un mot latin de la famille de « mari ».
  etymology: Du latin maritare, dérivé de maritus, « époux ».
  etymons: [{ dictId: latin, headword: maritare, meaning: marier }, { dictId: latin, headword: maritus, meaning: époux }]
  synonyms: [unir, allier]
  family: [mari, mariage, marié, remarier]
- headword: marque
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Une trace ou un petit signe, comme une croix faite au crayon.
    2: Trace ou signe qui permet de reconnaître quelque chose.
    3: Signe laissé ou apposé sur une chose, qui sert à la distinguer ou à la repérer.
    4: Signe visible qui révèle une origine, une appartenance ou un sentiment.
    5: Signe distinctif ; au figuré, témoignage. Elle est souvent voulue, alors que la « trace » n'est que le reste d'un passage.
    6: En propriété industrielle, signe qui distingue les produits ou services d'une entreprise ; son enregistrement le protège en France pour dix ans renouvelables.
    7: Apparenté au nom germanique de la frontière, ce signe distinctif fut celui de l'artisan sur l'ouvrage et du fer sur le condamné, avant de désigner la firme elle-même.
  childExample: Papa fait une marque au crayon sur le mur pour noter ma taille.
  example: L'ironie est la marque de fabrique de cet écrivain.
  otherSenses:
    - { minLevel: 2, text: "Nom sous lequel un fabricant vend ses produits." }
    - { minLevel: 3, text: "Preuve ou témoignage d'un sentiment." }
  plainEtymology: Vient d'un très vieux mot du nord de l'Europe qui voulait dire « signe, limite ».
  etymology: Tiré de marquer, qui se rattache à une racine germanique signifiant « signe, limite ».
  synonyms: [signe, trace, empreinte, repère]
  family: [marquer, marqueur, remarque]
- headword: marquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre un signe sur une chose pour la reconnaître ou la retrouver.
    2: Indiquer par un signe, ou laisser une trace.
    3: Distinguer ou signaler au moyen d'un repère.
    4: Laisser une empreinte visible ou durable, sur un objet comme dans une mémoire.
    5: Pourvoir d'un signe ; au figuré, affecter profondément. Implique une durée que n'ont ni « frapper » ni « toucher ».
    6: Rendre repérable ; en biologie, on marque une molécule par un isotope ou un composé fluorescent afin de suivre son trajet.
    7: Forme refaite de l'ancien merchier, ce verbe du signe apposé a gagné le jeu, où l'on notait les points, avant de désigner l'action même de les obtenir.
  childExample: Je glisse un ruban dans mon livre pour marquer la page.
  example: C'est un jour à marquer d'une pierre blanche.
  otherSenses:
    - { minLevel: 1, text: "Réussir un but ou gagner un point." }
    - { minLevel: 1, text: "Écrire, noter." }
    - { minLevel: 2, text: "Laisser un souvenir très fort." }
  plainEtymology: Vient d'un vieux verbe qui voulait dire « mettre un signe ».
  etymology: De l'ancien français merchier, d'origine germanique, sans doute refait sous l'influence de l'italien marcare.
  synonyms: [signaler, indiquer, repérer]
  family: [marque, marqueur, marquant, remarquer]
- headword: marrant
  partOfSpeech: adjective
  register: familiar
  minLevel: 1
  emoji: 😆
  levels:
    1: Qui fait rire, comme un copain qui fait des grimaces.
    2: Drôle, amusant, quand on parle entre amis.
    3: Qui amuse ou provoque le rire, dans la langue familière.
    4: D'une drôlerie sans prétention, qui attire la sympathie ; nié, le mot qualifie ce qui est pénible.
    5: Qui fait rire et, par extension, qui étonne. Il partage ces deux valeurs avec « drôle », dont il est l'équivalent familier.
    6: Amusant ; en analyse de la conversation, « c'est marrant » sert souvent à introduire une coïncidence ou une objection, sans annoncer rien de comique.
    7: Participe de « se marrer », souvent rattaché à un argot signifiant « s'ennuyer » ; le sens de « drôle » serait alors né d'une antiphrase.
  childExample: Mon copain est trop marrant, il nous fait toujours rigoler.
  example: Ce n'est pas marrant de bosser tous les dimanches.
  otherSenses:
    - { minLevel: 2, text: "Bizarre, étonnant." }
  plainEtymology: Vient de « se marrer », une façon familière de dire « rire ».
  etymology: Participe présent de se marrer, verbe d'origine discutée.
  synonyms: [drôle, amusant, rigolo]
  family: [marrer]
  forms: [marrante]
- headword: match
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⚽
  levels:
    1: Une partie de foot ou de tennis où chaque camp essaie de gagner.
    2: Rencontre sportive entre deux joueurs ou deux équipes.
    3: Compétition réglée qui oppose deux adversaires et se conclut par un résultat.
    4: Affrontement sportif, amical ou officiel, souvent vécu comme un spectacle.
    5: Épreuve entre deux camps ; au figuré, duel politique ou commercial. Plus officiel que la « partie », il est l'unité dont se compose un « tournoi ».
    6: Rencontre sportive que l'ethnologie étudie comme un rituel, où se mettent en scène le mérite, la chance et les appartenances des supporters.
    7: Le mot anglais désignait l'égal, puis l'adversaire à sa mesure et l'épreuve qui les oppose ; le français du XIXe siècle n'a emprunté que ce dernier sens.
  childExample: Notre équipe a gagné le match de foot par deux buts à un.
  example: Les deux équipes ont fait match nul.
  plainEtymology: Est un mot anglais qui veut dire « compétition ».
  etymology: Emprunté à l'anglais match, « compétition ».
  synonyms: [rencontre, partie, compétition]
  forms: [matches]
- headword: matin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌅
  levels:
    1: Le moment où le soleil se lève et où tu prends ton petit déjeuner.
    2: Début de la journée, jusqu'à midi.
    3: Partie du jour comprise entre le lever du soleil et midi.
    4: Premières heures du jour, associées à la fraîcheur et au recommencement.
    5: Commencement du jour et, en poésie, de la vie. Il situe un moment, alors que « matinée » en considère la durée.
    6: Première partie du jour ; en chronobiologie, c'est la période où le cortisol culmine et où la lumière avance l'horloge interne.
    7: Le nom du début du jour continue un adjectif latin lié à Matuta, déesse de l'aurore ; « demain » conserve l'autre mot latin de même sens, mane.
  childExample: Chaque matin, le coq chante au lever du soleil.
  example: Le boulanger allume son four à quatre heures du matin.
  otherSenses:
    - { minLevel: 2, text: "Temps qui va de minuit à midi, quand on dit l'heure." }
  plainEtymology: Vient d'un mot latin qui parlait du lever du jour.
  etymology: Du latin matutinum, neutre de l'adjectif matutinus, « matinal ».
  etymons: [{ dictId: latin, headword: matutinus, meaning: matinal }]
  synonyms: [matinée, aube]
  family: [matinée, matinal, matines]
- headword: mauvais
  partOfSpeech: adjective
  minLevel: 1
  emoji: 👎
  levels:
    1: Qui n'est pas bon, comme un fruit pourri.
    2: Qui est désagréable, mal fait ou qui fait du tort.
    3: Qui n'a pas les qualités attendues ou produit des effets nuisibles.
    4: Qui déçoit, déplaît ou nuit ; le jugement peut viser le goût, la compétence ou la morale.
    5: Défectueux ou malfaisant. Plus large que « méchant », il varie avec sa place, un mauvais chef étant incapable et un chef mauvais, cruel.
    6: Contraire de bon. Dans sa Généalogie de la morale, Nietzsche distingue le mauvais, que le noble méprise, du méchant, que le ressentiment accuse.
    7: Terme général de l'évaluation négative, il a supplanté l'ancien adjectif « mal », resté dans « malheur » ; il aurait d'abord qualifié celui que frappe un sort contraire.
  childExample: Beurk, ce sirop a très mauvais goût !
  example: La traversée est annulée en raison du mauvais temps.
  otherSenses:
    - { minLevel: 1, text: "Faux, qui n'est pas celui qu'il faut." }
    - { minLevel: 2, text: "Qui aime faire du mal." }
    - { partOfSpeech: adverb, minLevel: 1, text: "« Sentir mauvais », avoir une odeur désagréable." }
  plainEtymology: Vient sans doute d'un mot latin qui voulait dire « qui n'a pas de chance ».
  etymology: Origine discutée ; probablement d'un composé populaire du latin malus, « mauvais », et fatum, « destin ».
  etymons: [{ dictId: latin, headword: malus, meaning: mauvais }, { dictId: latin, headword: fatum, meaning: destin }]
  synonyms: [désagréable, médiocre, nuisible]
  forms: [mauvaise]
- headword: mec
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  levels:
    1: Un homme ou un garçon, quand on parle entre copains.
    2: Mot familier pour désigner un homme.
    3: Individu de sexe masculin, dans la conversation relâchée.
    4: Homme quelconque, désigné sans cérémonie, parfois avec une nuance de virilité ou de camaraderie.
    5: Familièrement, homme et, avec un possessif, compagnon. Moins distant que « type », il sert aussi à interpeller un ami.
    6: Désignation familière de l'homme ; la sociolinguistique y voit un argotisme banalisé, que le verlan a renouvelé sous la forme « keum ».
    7: Dans l'argot du XIXe siècle, le mot désignait le chef, le maître ; sorti du milieu, il s'est affaibli jusqu'à nommer n'importe quel homme.
  childExample: Mon grand frère dit que son copain est un mec sympa.
  example: Salut, mec, ça fait un bail !
  otherSenses:
    - { minLevel: 3, text: "Petit ami, compagnon." }
  plainEtymology: Vient de l'argot, mais on ne sait pas comment il est né.
  etymology: Mot d'argot d'origine obscure, attesté au XIXe siècle.
  synonyms: [type, gars, homme]
- headword: méchant
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😈
  levels:
    1: Qui fait du mal exprès, comme le loup des contes.
    2: Qui cherche à faire du mal ou de la peine.
    3: Qui est porté à nuire à autrui, ou qui exprime cette intention.
    4: Qui blesse volontairement et y trouve parfois du plaisir ; le reproche peut être grave ou enfantin.
    5: Enclin à nuire ; dit d'une chose, dangereux. Il suppose des actes ou des mots, quand « malveillant » peut s'en tenir à l'intention.
    6: Qui veut le mal. La philosophie morale en discute la possibilité depuis Socrate, pour qui nul n'est méchant de son plein gré.
    7: D'abord « malchanceux », puis « misérable, sans valeur », l'adjectif a fini par qualifier celui qui nuit ; « misérable » a connu le même glissement du malheur à la faute.
  childExample: Qui a peur du grand méchant loup ?
  example: Sur le portail, un écriteau avertit « Attention, chien méchant ».
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personnage qui fait le mal dans une histoire." }
    - { minLevel: 3, text: "Grave ou dangereux, en parlant d'une blessure, d'une affaire." }
    - { minLevel: 4, register: formal, text: "Placé avant le nom, médiocre, sans valeur." }
  plainEtymology: Vient d'un vieux mot qui voulait dire « qui tombe mal, qui n'a pas de chance ».
  etymology: Participe de l'ancien verbe mescheoir, « tomber mal », formé sur choir, du latin cadere, « tomber ».
  etymons: [{ dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [cruel, malveillant, mauvais]
  family: [méchanceté, méchamment]
  forms: [méchante]
- headword: médecin
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🧑‍⚕️
  levels:
    1: La personne qui écoute ton cœur et te soigne quand tu es malade.
    2: Personne dont le métier est de reconnaître et de soigner les maladies.
    3: Professionnel diplômé qui prévient, diagnostique et traite les maladies.
    4: Praticien à qui l'on confie sa santé, tenu au secret et au dévouement.
    5: Celui qui soigne les corps et, par image, les âmes. Le mot nomme la profession, tandis que « docteur » est proprement un titre.
    6: En droit de la santé, praticien diplômé et inscrit à l'ordre, tenu en principe à une obligation de moyens et non de guérison.
    7: Le nom de celui qui soigne a évincé l'ancien français mire ; il désigna longtemps le lettré formé à la faculté, par opposition au chirurgien, tenu pour un artisan.
  childExample: Le médecin écoute mon cœur avec son stéthoscope.
  example: Son médecin traitant lui a prescrit des antibiotiques.
  plainEtymology: Vient de « médecine », d'un mot latin qui veut dire « art de soigner ».
  etymology: De la famille de médecine, du latin medicina, « art de soigner », dérivé de medicus, « médecin ».
  etymons: [{ dictId: latin, headword: medicina, meaning: art de soigner }, { dictId: latin, headword: medicus, meaning: médecin }]
  synonyms: [docteur, praticien]
  family: [médecine, médical, médicament]
- headword: médical
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🩺
  levels:
    1: Qui a un rapport avec le docteur et les soins qu'il donne.
    2: Qui concerne la médecine ou les médecins.
    3: Relatif à la prévention, au diagnostic et au traitement des maladies.
    4: Qui relève de la compétence du médecin et en reçoit l'autorité.
    5: Propre à la médecine comme savoir ou profession. « Médicinal » se dit de ce qui sert de remède, « sanitaire » de la santé collective.
    6: Qui relève de la médecine ; en clinique, un traitement médical agit notamment par les médicaments et s'oppose au traitement chirurgical.
    7: Adjectif savant et tardif pour ce qui touche à la médecine, il a produit « médicalisation », qui nomme l'extension de ce domaine à la naissance ou au vieillissement.
  childExample: Le docteur nous reçoit dans son cabinet médical.
  example: Le secret médical interdit de révéler ce diagnostic à l'employeur.
  plainEtymology: Vient d'un mot latin qui veut dire « médecin ».
  etymology: Formation savante sur le latin medicus, « médecin ».
  etymons: [{ dictId: latin, headword: medicus, meaning: médecin }]
  family: [médecin, médicalement, médicaliser, paramédical]
  forms: [médicale, médicaux]
- headword: médicament
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💊
  levels:
    1: Un sirop ou un comprimé que le docteur te donne pour guérir.
    2: Produit qui sert à soigner une maladie ou à calmer une douleur.
    3: Substance préparée et dosée pour traiter, soulager ou prévenir une maladie.
    4: Préparation active dont les bienfaits dépendent de la dose et s'accompagnent de risques.
    5: Substance administrée pour soigner. Plus technique que « remède », qui désigne tout moyen de guérir et se prête mieux au sens figuré.
    6: En pharmacie, association d'un principe actif et d'excipients, dont la mise sur le marché exige un rapport favorable entre bénéfices et risques.
    7: Le nom latin de la substance qui soigne désignait aussi le poison et la teinture, ambivalence qu'il partageait avec le grec pharmakon et que le français a perdue.
  childExample: Le pharmacien nous donne un médicament contre la toux.
  example: Ce médicament générique n'est délivré que sur ordonnance.
  plainEtymology: Vient d'un mot latin qui veut dire « remède ».
  etymology: Emprunté au latin medicamentum, « remède ».
  etymons: [{ dictId: latin, headword: medicamentum, meaning: remède }]
  synonyms: [remède, traitement]
  family: [médicamenteux, médication, médical]
- headword: meilleur
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui te plaît encore plus qu'un autre, comme ton gâteau préféré.
    2: Qui a plus de qualités qu'un autre.
    3: Comparatif de « bon » ; qui l'emporte en qualité, en valeur ou en bonté.
    4: Supérieur à ce à quoi on le compare, sans être nécessairement bon en soi.
    5: Qui vaut davantage, au sens pratique ou moral. Adjectif, il répond à « bon », tandis que l'adverbe « mieux » répond à « bien ».
    6: Comparatif de supériorité de « bon » ; les morphologues y voient un cas de supplétion, le paradigme réunissant deux radicaux sans parenté.
    7: L'un des rares comparatifs latins conservés, avec « pire » et « moindre » ; au superlatif, il dit l'excellence relative, comme le meilleur des mondes possibles de Leibniz.
  childExample: Ce gâteau est bon, mais celui de mamie est encore meilleur.
  example: Elle a reçu le prix du meilleur second rôle.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Personne ou chose qui dépasse toutes les autres." }
  plainEtymology: Vient du latin « melior », qu'on retrouve dans « améliorer ».
  etymology: Du latin melior, comparatif de bonus, « bon ».
  etymons: [{ dictId: latin, headword: melior, meaning: meilleur }]
  synonyms: [supérieur, préférable]
  family: [améliorer, amélioration, mieux]
  forms: [meilleure]
- headword: mêler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre ensemble des choses différentes, comme des fleurs rouges et jaunes dans un bouquet.
    2: Réunir plusieurs choses pour n'en faire qu'un ensemble.
    3: Unir des éléments divers de sorte qu'il devienne difficile de les séparer.
    4: Associer des réalités différentes, dans un effet d'harmonie ou de confusion.
    5: Mettre ensemble ; au figuré, impliquer quelqu'un. Plus littéraire que « mélanger », il convient aux voix et aux sentiments mieux qu'aux ingrédients.
    6: Unir l'hétérogène ; en poétique, le drame romantique entend mêler le sublime et le grotesque, que la doctrine classique tenait séparés.
    7: Verbe ancien du mélange, il disait aussi la querelle et le combat, d'où « mêlée » et « démêlés » ; « mélanger » lui a pris la plupart de ses emplois concrets.
  childExample: Le peintre va mêler le bleu au jaune sur sa palette.
  example: Le fugitif réussit à se mêler à la foule.
  otherSenses:
    - { minLevel: 2, text: "« Se mêler de », s'occuper d'une affaire, souvent sans y être invité." }
    - { minLevel: 3, text: "Impliquer quelqu'un dans une affaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « mélanger ».
  etymology: D'un dérivé populaire du latin miscere, « mélanger ».
  etymons: [{ dictId: latin, headword: miscere, meaning: mélanger }]
  synonyms: [mélanger, combiner, associer]
  family: [mélange, mêlée, démêler, emmêler]
- headword: membre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une personne qui fait partie d'un groupe, comme toi dans ta famille.
    2: Personne qui appartient à une famille, à un club ou à une équipe.
    3: Personne, groupe ou pays qui fait partie d'un ensemble organisé.
    4: Élément d'une collectivité, à qui cette appartenance donne des droits et des devoirs.
    5: Partie du corps et, par image, d'un corps social. Plus large qu'« adhérent », qui suppose une inscription volontaire.
    6: Participant de plein droit à un groupement ; en droit international, l'État membre vote dans l'organisation, à la différence du simple observateur.
    7: Le sens de « personne d'un groupe » procède de la métaphore du corps collectif, portée par la fable des membres et de l'estomac et par les épîtres de Paul.
  childExample: Chaque membre de la famille a reçu un cadeau.
  example: La France est membre permanent du Conseil de sécurité.
  otherSenses:
    - { minLevel: 1, text: "Bras, jambe, patte ou aile." }
    - { minLevel: 3, text: "Partie d'une phrase ; chacun des deux côtés d'une égalité." }
  plainEtymology: Vient d'un mot latin qui veut dire « partie du corps ».
  etymology: Du latin membrum, « partie du corps ».
  etymons: [{ dictId: latin, headword: membrum, meaning: partie du corps }]
  synonyms: [adhérent, sociétaire, affilié]
  childSynonyms: [participant]
  family: [démembrer, remembrement, membrure]
- headword: mémoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧠
  levels:
    1: Ce qui te permet de garder dans ta tête une poésie ou un souvenir.
    2: Capacité de retenir et de se rappeler les choses.
    3: Faculté de conserver et de retrouver des connaissances ou des expériences passées.
    4: Présence du passé dans l'esprit d'une personne ou d'un peuple, toujours sélective et chargée d'émotion.
    5: Faculté de retenir le passé et, par extension, image laissée par un disparu. Elle est le pouvoir dont le « souvenir » est le produit.
    6: En psychologie, ensemble des systèmes qui encodent, stockent et restituent l'information ; on distingue notamment les mémoires épisodique, sémantique, procédurale et de travail.
    7: Art de retenir pour l'orateur antique, faculté intime chez Augustin, elle devient collective avec Halbwachs, et se voit dès lors opposée à l'histoire, savoir critique du passé.
  childExample: Lina retient tout, elle a une mémoire d'éléphant.
  example: Victime d'un trou de mémoire, l'acteur a oublié sa réplique.
  otherSenses:
    - { minLevel: 2, text: "Partie d'un ordinateur où sont conservées les données." }
    - { gender: masculine, minLevel: 4, text: "Travail écrit qui expose une recherche ou une demande." }
    - { gender: masculine, minLevel: 3, text: "Au pluriel, récit qu'une personne fait des événements qu'elle a vécus." }
  plainEtymology: Vient d'un mot latin qui veut dire « souvenir ».
  etymology: Du latin memoria, dérivé de memor, « qui se souvient ».
  etymons: [{ dictId: latin, headword: memoria, meaning: mémoire }, { dictId: latin, headword: memor, meaning: qui se souvient }]
  synonyms: [souvenir, souvenance]
  family: [mémoriser, mémorable, mémorial, commémorer]
- headword: menace
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Des mots ou un geste pour faire peur, comme « gare à toi ! ».
    2: Parole ou geste qui annonce à quelqu'un qu'on veut lui faire du mal.
    3: Manifestation de l'intention de nuire, destinée à effrayer ou à contraindre.
    4: Annonce d'un mal à venir, ouverte ou voilée, qui agit par la crainte qu'elle inspire.
    5: Promesse d'un mal et, par extension, signe d'un danger. Son auteur causera lui-même le dommage, que l'« avertissement » se borne à signaler.
    6: En théorie des jeux, annonce d'une riposte conditionnelle ; elle n'est crédible que si son auteur a intérêt, le moment venu, à l'exécuter.
    7: Ce nom de l'intimidation, présent dès la Séquence de sainte Eulalie, remonte à un mot latin désignant les saillies d'un mur ; le danger y est ce qui surplombe.
  childExample: « Donne ton goûter, sinon gare à toi ! » est une menace.
  example: Le caissier a ouvert le coffre sous la menace d'une arme.
  otherSenses:
    - { minLevel: 2, text: "Danger qui risque d'arriver." }
  plainEtymology: Vient d'un mot latin qui désignait des paroles faites pour effrayer.
  etymology: Du latin minaciae, « menaces », de la famille de minae, de même sens.
  etymons: [{ dictId: latin, headword: minaciae, meaning: menaces }, { dictId: latin, headword: minae, meaning: menaces }]
  synonyms: [intimidation, avertissement]
  family: [menacer, menaçant]
- headword: menacer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire peur à quelqu'un en disant qu'on va le punir ou lui faire mal.
    2: Annoncer à quelqu'un qu'on lui fera du tort.
    3: Chercher à intimider en manifestant l'intention de nuire.
    4: Faire peser sur autrui la crainte d'un mal, souvent pour obtenir qu'il cède.
    5: Faire craindre un mal, par la parole ou, s'agissant d'une chose, par son imminence. Nomme l'acte, quand « intimider » en nomme l'effet.
    6: Annoncer un mal qu'on infligera ; le droit pénal peut punir cet acte pour lui-même, sans attendre aucun commencement d'exécution.
    7: Forme populaire qui a remplacé le latin minari pour dire l'annonce d'un mal ; dans « menacer ruine », le verbe perd toute intention et n'exprime que l'imminence.
  childExample: Le pirate lève son sabre pour menacer les marins.
  example: Le propriétaire est allé jusqu'à menacer ses locataires d'expulsion.
  otherSenses:
    - { minLevel: 2, text: "Mettre en danger." }
    - { minLevel: 2, text: "Sembler sur le point d'arriver, en parlant d'une chose fâcheuse." }
  plainEtymology: Vient du même mot latin que « menace ».
  etymology: D'un verbe populaire formé sur le latin minaciae, « menaces ».
  etymons: [{ dictId: latin, headword: minaciae, meaning: menaces }]
  synonyms: [intimider]
  family: [menace, menaçant]
- headword: mener
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Conduire quelque part, comme le berger qui guide ses moutons vers le pré.
    2: Faire aller jusqu'à un endroit.
    3: Conduire vers un lieu ou vers un résultat, en accompagnant ou en dirigeant.
    4: Entraîner à sa suite, avec une autorité qui laisse peu d'initiative à ceux qui suivent.
    5: Faire aller ; au figuré, diriger une affaire ou une vie. Marque l'ascendant davantage que « guider », qui consiste à montrer le chemin.
    6: Conduire ; dans le vocabulaire équestre, c'est le terme propre pour diriger un attelage à l'aide des guides, de la voix et du fouet.
    7: Mot de bouvier issu du latin « menacer », il a signifié pousser les bêtes en criant, puis conduire en général, toute idée de menace s'étant effacée.
  childExample: Ce chemin va nous mener jusqu'à la plage.
  example: Il lui a fallu dix ans pour mener ce projet à bien.
  otherSenses:
    - { minLevel: 2, text: "Être en tête dans un match ou une course." }
    - { minLevel: 2, text: "Diriger une action, une enquête." }
  plainEtymology: Vient d'un mot latin qui voulait dire « faire avancer les bêtes en criant ».
  etymology: Du latin minari, « menacer », passé en bas latin au sens de « pousser un troupeau ».
  etymons: [{ dictId: latin, headword: minari, meaning: menacer }]
  synonyms: [conduire, guider, diriger]
  family: [meneur, amener, emmener, promener]
- headword: mensonge
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤥
  levels:
    1: Une chose que l'on dit en sachant qu'elle n'est pas vraie.
    2: Parole fausse, dite exprès pour tromper.
    3: Affirmation sciemment contraire à la vérité.
    4: Altération volontaire de la vérité, dictée par l'intérêt, la peur ou parfois la pitié.
    5: Assertion trompeuse et, par extension, illusion. L'intention le sépare de l'« erreur », l'absence de convention partagée le sépare de la « fiction ».
    6: Énoncé contraire à la pensée de son auteur ; la théologie morale le dit joyeux, officieux ou pernicieux, selon qu'il veut amuser, servir ou nuire.
    7: Longtemps féminin, ce nom de la parole trompeuse rimait volontiers avec « songe » au Moyen Âge, comme à l'ouverture du Roman de la Rose, qui interroge la vérité des fictions.
  childExample: Le nez de Pinocchio s'allonge à chaque mensonge.
  example: Taire ce détail serait un mensonge par omission.
  plainEtymology: Vient d'un mot latin de la famille de « mentir ».
  etymology: D'une forme du latin populaire rattachée à mentiri, « mentir ».
  etymons: [{ dictId: latin, headword: mentiri, meaning: mentir }]
  synonyms: [contrevérité, tromperie, invention]
  childSynonyms: [invention]
  family: [mentir, menteur, mensonger]
- headword: mentir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤥
  levels:
    1: Dire exprès une chose fausse, comme « ce n'est pas moi ! » après une bêtise.
    2: Dire le contraire de la vérité en le sachant.
    3: Affirmer ce que l'on sait faux, ou nier ce que l'on sait vrai, afin de tromper.
    4: Trahir par la parole la confiance d'autrui, ou se cacher à soi-même une vérité pénible.
    5: Parler contre sa pensée ; dit d'une chose, donner une fausse apparence. On peut « tromper » sans un mot, et mentir sans tromper personne.
    6: En éthique, déclarer ce qu'on croit faux ; Kant soutient contre Benjamin Constant qu'on n'en a jamais le droit, même pour sauver un ami.
    7: Rattaché au latin mens, « esprit », le verbe nomme une fausseté voulue ; Augustin la situe dans l'écart entre pensée et parole, de sorte qu'on peut mentir en disant vrai.
  childExample: Dis-moi la vérité, ce n'est pas bien de mentir.
  example: Il a dû mentir sur son âge pour s'engager à seize ans.
  plainEtymology: Vient d'un mot latin qui veut dire « ne pas dire la vérité ».
  etymology: Du latin mentiri, de même sens.
  etymons: [{ dictId: latin, headword: mentiri, meaning: mentir }]
  synonyms: [fabuler, affabuler]
  childSynonyms: [inventer]
  family: [menteur, mensonge, démentir]
- headword: mer
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌊
  levels:
    1: L'eau salée, pleine de vagues, que l'on voit depuis la plage.
    2: Très grande étendue d'eau salée.
    3: Masse d'eau salée qui couvre la majeure partie du globe, ou portion délimitée de celle-ci.
    4: Immensité d'eau salée, qui évoque le voyage, la liberté et le péril.
    5: Étendue marine ; au figuré, vaste surface mouvante. Comme nom géographique, elle est plus petite et plus fermée que l'« océan ».
    6: En droit international, espace d'eau salée divisé en zones, de la mer territoriale, large de douze milles au plus, à la haute mer, ouverte à tous.
    7: Neutre en latin, le nom de l'étendue salée est devenu féminin en français, peut-être d'après « terre » ; son homophonie avec « mère » a nourri poètes et psychanalystes.
  childExample: Cet été, nous ramasserons des coquillages au bord de la mer.
  example: Dès que le ferry tangue, il a le mal de mer.
  plainEtymology: Vient du latin « mare », qu'on retrouve dans « marin ».
  etymology: Du latin mare, de même sens.
  etymons: [{ dictId: latin, headword: mare, meaning: mer }]
  synonyms: [océan, large]
  family: [marin, marée, maritime, amerrir]
- headword: merci
  partOfSpeech: interjection
  minLevel: 1
  levels:
    1: Le mot que tu dis quand on te donne quelque chose.
    2: Mot de politesse adressé à celui qui nous aide ou nous fait plaisir.
    3: Formule par laquelle on exprime sa reconnaissance.
    4: Formule de gratitude, qui peut aussi adoucir un refus ou, par ironie, marquer un reproche.
    5: Expression ordinaire de la gratitude. Elle accomplit l'acte que « remerciement » se contente de nommer, et suffit parfois à décliner une offre.
    6: En pragmatique, formule de gratitude qui répond à un don ou à un service et rétablit symboliquement l'équilibre entre les interlocuteurs.
    7: Du « salaire » latin, le mot est passé à la faveur, puis à la grâce accordée au vaincu ; la formule « grand merci » en a fait le terme du remerciement.
  childExample: Quand on reçoit un cadeau, on dit merci.
  example: Un grand merci à tous ceux qui nous ont aidés.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Parole de remerciement." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Pitié, dans « sans merci » ; « à la merci de », au pouvoir de." }
  plainEtymology: Vient d'un mot latin qui veut dire « récompense ».
  etymology: Du latin merces, « salaire, récompense », puis « faveur, grâce ».
  etymons: [{ dictId: latin, headword: merces, meaning: salaire }]
  family: [remercier, remerciement]
- headword: mère
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🤱
  levels:
    1: La maman d'un enfant ou d'un petit animal.
    2: Femme qui a un ou plusieurs enfants.
    3: Femme qui a mis au monde ou adopté un enfant.
    4: Femme considérée dans son lien à son enfant, figure traditionnelle de la tendresse et de la protection.
    5: Celle qui a enfanté ou qui élève ; au figuré, source. « Génitrice » ne retient que le fait biologique, « maman » que l'affection.
    6: En droit de la filiation, parent féminin ; en France, la désignation de celle qui a accouché dans l'acte de naissance suffit à établir ce lien.
    7: Nom indo-européen de celle qui enfante, tôt étendu à toute origine ; le latin en a tiré les ancêtres de « matrice » et de « matière ».
  childExample: Mon père et ma mère sont mes parents.
  example: Elle est devenue mère en donnant naissance à des jumeaux.
  otherSenses:
    - { minLevel: 3, text: "Ce qui est à l'origine d'autre chose." }
    - { minLevel: 3, text: "Titre de la supérieure d'un couvent." }
  plainEtymology: Vient du latin « mater », qu'on retrouve dans « maternelle ».
  etymology: Du latin mater, de même sens.
  etymons: [{ dictId: latin, headword: mater, meaning: mère }]
  synonyms: [maman, génitrice]
  childSynonyms: [maman]
  family: [maternel, maternité, grand-mère]
- headword: mériter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir bien gagné quelque chose, comme un bravo après un gros effort.
    2: Devoir recevoir une récompense ou une punition à cause de ce qu'on a fait.
    3: Être digne d'un avantage ou passible d'une sanction en raison de sa conduite.
    4: Appeler en toute justice, par ses actes, un sort que l'on n'obtient pas forcément.
    5: Être digne de ; dit d'une chose, valoir la peine. Fonde un titre moral, alors qu'« avoir droit à » renvoie à une règle.
    6: Être digne d'une rétribution. En philosophie politique, Rawls objecte à la méritocratie que nul ne mérite ses talents natifs ni son point de départ social.
    7: De l'idée latine de gagner un salaire vient celle d'être digne ; savoir si l'homme peut mériter son salut par ses œuvres a divisé catholiques et réformés.
  childExample: Il faut faire des efforts pour mériter cette récompense.
  example: Qu'ai-je donc fait pour mériter un tel châtiment ?
  otherSenses:
    - { minLevel: 3, text: "Valoir l'attention ou l'effort, en parlant d'une chose." }
  plainEtymology: Vient d'un mot latin qui désignait ce qu'on a gagné.
  etymology: Dérivé de mérite, du latin meritum, « gain, salaire ».
  etymons: [{ dictId: latin, headword: meritum, meaning: salaire mérité }]
  synonyms: [valoir, gagner]
  family: [mérite, méritant, méritoire, démériter]
- headword: merveilleux
  partOfSpeech: adjective
  minLevel: 1
  emoji: ✨
  levels:
    1: Si beau qu'on se croirait dans un conte de fées.
    2: Qui étonne et remplit d'admiration.
    3: Qui suscite une vive admiration par sa beauté ou ses qualités exceptionnelles.
    4: Qui enchante au point de sembler échapper à l'ordre habituel des choses.
    5: Qui tient du prodige et, par hyperbole, excellent. Il unit la surprise au ravissement, alors qu'« extraordinaire » peut qualifier un malheur.
    6: En théorie littéraire, se dit d'un récit où le surnaturel est admis d'emblée ; Todorov l'oppose au fantastique, fondé sur l'hésitation.
    7: Dans la langue médiévale, l'adjectif qualifiait tout ce qui stupéfie, y compris l'effrayant ; il s'est ensuite restreint à ce qui provoque une admiration heureuse.
  childExample: La fée les emmène dans un pays merveilleux où tout scintille.
  example: Dans un conte merveilleux, nul ne s'étonne que les bêtes parlent.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Intervention de la magie et du surnaturel dans un récit." }
  plainEtymology: Vient de « merveille », d'un mot latin qui veut dire « étonnant ».
  etymology: Dérivé de merveille, issu du pluriel neutre du latin mirabilis, « admirable ».
  etymons: [{ dictId: latin, headword: mirabilis, meaning: admirable }]
  synonyms: [admirable, féerique, prodigieux, magnifique]
  family: [merveille, merveilleusement, émerveiller]
  forms: [merveilleuse]
- headword: message
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💬
  levels:
    1: Quelques mots que l'on envoie à quelqu'un, sur un papier ou par téléphone.
    2: Information que l'on fait parvenir à quelqu'un.
    3: Communication orale ou écrite transmise à un destinataire.
    4: Ce que l'on veut faire savoir à autrui, directement ou à mots couverts.
    5: Nouvelle transmise et, par extension, pensée que porte une œuvre. Il suppose un destinataire, ce que n'exige pas l'« information ».
    6: En théorie de l'information, suite de symboles envoyée d'une source à un récepteur ; Shannon en mesure le contenu sans tenir compte du sens.
    7: En ancien français, le mot désignait l'envoyé aussi bien que la nouvelle portée ; « messager » ayant pris le premier sens, il ne nomme plus que la chose transmise.
  childExample: Le naufragé glisse un message dans une bouteille.
  example: Veuillez laisser un message après le signal sonore.
  otherSenses:
    - { minLevel: 3, text: "Idée importante qu'un auteur ou une œuvre veut faire comprendre." }
  plainEtymology: Vient d'un mot latin qui veut dire « envoyer ».
  etymology: Remonte au latin missus, « envoyé », participe de mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [communication, mot, dépêche]
  family: [messager, messagerie]
- headword: mètre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📏
  levels:
    1: Une longueur de cent centimètres, comme la grande règle du tableau.
    2: Unité qui sert à mesurer les longueurs.
    3: Unité de longueur du Système international, de symbole m.
    4: Unité de longueur décimale, conçue pour être la même en tout lieu et pour tous.
    5: Unité de longueur et, par métonymie, ruban gradué. Contrairement au « pied » ou à la « coudée », il ne doit rien au corps humain.
    6: En métrologie, longueur que la lumière parcourt dans le vide en 1/299 792 458 de seconde, selon le principe adopté en 1983.
    7: Créée sous la Révolution comme dix-millionième partie du quart du méridien, cette unité de longueur fut matérialisée par une barre de platine, puis rapportée à une constante physique.
  childExample: Il y a cent centimètres dans un mètre.
  example: Dans ce quartier, le prix du mètre carré a doublé.
  otherSenses:
    - { minLevel: 1, text: "Règle ou ruban qui sert à mesurer." }
    - { minLevel: 4, text: "Type de vers, défini par le nombre de ses syllabes ou de ses pieds." }
  plainEtymology: Vient d'un mot grec qui veut dire « mesure ».
  etymology: Du grec μέτρον, « mesure ».
  etymons: [{ dictId: greek, headword: μέτρον, meaning: mesure }]
  family: [métrique, kilomètre, centimètre, métrage]
- headword: mettre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Poser une chose quelque part, comme un cahier dans ton cartable.
    2: Placer à un endroit.
    3: Faire passer une chose ou une personne dans un lieu, une position ou un état.
    4: Donner une place ou un état nouveau ; très général, le verbe tire sa précision de son complément.
    5: Faire être quelque part, au propre comme au figuré. « Poser » suppose un support, « placer » un choix, « ranger » un ordre.
    6: Placer ; en syntaxe, il fonctionne comme le causatif d'« être », mettre quelqu'un en colère revenant à faire qu'il soit en colère.
    7: Le latin disait « envoyer », sens que gardent « émettre » et « transmettre » ; en retenant le seul terme du mouvement, la langue tardive en a fait le verbe du placement.
  childExample: Aide-moi à mettre la table pour le dîner.
  example: Elle parvient à mettre un peu d'argent de côté chaque mois.
  otherSenses:
    - { minLevel: 1, text: "Enfiler un vêtement." }
    - { minLevel: 1, text: "« Se mettre à », commencer à." }
    - { minLevel: 2, text: "Employer un certain temps ou une certaine somme." }
  plainEtymology: Vient d'un mot latin qui veut dire « envoyer ».
  etymology: Du latin mittere, « envoyer », puis « placer ».
  etymons: [{ dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [placer, poser, installer]
  family: [mise, remettre, admettre, permettre]
- headword: meurtre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Le crime de quelqu'un qui tue une personne exprès.
    2: Action de tuer volontairement quelqu'un.
    3: Crime qui consiste à donner intentionnellement la mort à un être humain.
    4: Mise à mort volontaire d'autrui, que le mot désigne en la condamnant.
    5: Acte de tuer à dessein. Plus étroit qu'« homicide », qui peut être involontaire, il n'implique pas la préméditation de l'« assassinat ».
    6: En droit pénal français, homicide volontaire, puni de trente ans de réclusion hors circonstances aggravantes ; il exige la preuve de l'intention de tuer.
    7: Dans l'ancien droit, c'était l'homicide commis en secret ou par traîtrise ; le nom a gardé sa gravité, tandis que « meurtrir » s'affaiblissait de « tuer » en « contusionner ».
  childExample: Le détective cherche qui a commis le meurtre du vieux comte.
  example: Faute de préméditation, l'assassinat a été requalifié en meurtre.
  plainEtymology: Vient du verbe « meurtrir », qui voulait dire autrefois « tuer ».
  etymology: Tiré de meurtrir, anciennement « assassiner », d'origine germanique.
  synonyms: [homicide, assassinat, crime]
  family: [meurtrier, meurtrir, meurtrière]
- headword: mignon
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Petit et joli, comme un chaton qu'on a envie de caresser.
    2: Qui plaît par son air doux et gracieux.
    3: Qui a du charme, de la grâce et de la délicatesse.
    4: D'une grâce qui attendrit plus qu'elle n'impressionne ; l'éloge peut être un peu condescendant.
    5: Gracieux dans la petitesse et, familièrement, gentil. Il appelle la tendresse, alors que « beau » appelle l'admiration.
    6: Attendrissant d'aspect ; l'éthologue Konrad Lorenz a rattaché cette impression à des traits de nourrisson, tels les grands yeux et le front bombé.
    7: Terme de tendresse pour ce qui est gracieux, il désigna aussi le favori d'un prince ; les pamphlets contre l'entourage d'Henri III rendirent cet emploi péjoratif.
  childExample: Ce petit chaton est si mignon que je veux le câliner.
  example: Avec ses fossettes, ce bébé est mignon à croquer.
  otherSenses:
    - { minLevel: 1, register: familiar, text: "Gentil, sage." }
  plainEtymology: Est peut-être de la même famille que « minet ».
  etymology: Origine discutée ; on le rattache au radical expressif de minet ou à un mot germanique signifiant « amour ».
  synonyms: [joli, charmant, adorable]
  family: [mignonnet, mignard, mignardise]
  forms: [mignonne]
- headword: milieu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'endroit qui est aussi loin d'un bord que de l'autre.
    2: Partie centrale d'un objet, d'un lieu ou d'une durée.
    3: Point situé à égale distance des extrémités, dans l'espace ou dans le temps.
    4: Position centrale ou intermédiaire, souvent valorisée comme celle de l'équilibre entre deux excès.
    5: Partie également éloignée des bords ; au figuré, voie moyenne. Convient à une ligne ou à une durée, quand « centre » évoque plutôt une surface ou un volume.
    6: En géométrie, point d'un segment équidistant de ses extrémités ; ses coordonnées sont les moyennes des leurs.
    7: Du point central, le mot est passé à l'espace intermédiaire des physiciens, puis à l'entourage du vivant et de l'homme ; Canguilhem a retracé ce renversement du centre en environnement.
  childExample: Le nez est au milieu de la figure.
  example: Entre laxisme et sévérité, il faut trouver le juste milieu.
  otherSenses:
    - { minLevel: 2, text: "Environnement naturel dans lequel vit un animal ou une plante." }
    - { minLevel: 3, text: "Entourage social ou professionnel d'une personne." }
  plainEtymology: Est formé de « mi », qui veut dire « à moitié », et de « lieu ».
  etymology: Composé de mi-, du latin medius, « central », et de lieu, du latin locus.
  etymons: [{ dictId: latin, headword: medius, meaning: central }, { dictId: latin, headword: locus, meaning: lieu }]
  synonyms: [centre, cœur]
  family: [lieu]
  forms: [milieux]
- headword: million
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Un très grand nombre, qui s'écrit avec un 1 suivi de six zéros.
    2: Mille fois mille.
    3: Nombre égal à mille milliers, soit dix à la puissance six.
    4: Quantité de mille fois mille unités, souvent citée pour évoquer la multitude ou la richesse.
    5: Mille milliers et, par hyperbole, quantité immense. C'est un nom, à la différence de « mille » ; il s'accorde et se construit avec « de ».
    6: Sixième puissance de dix, que le Système international note par le préfixe méga- ; les chimistes comptent les faibles concentrations en parties par million.
    7: Le latin n'avait pas de mot simple pour mille fois mille ; l'italien médiéval a forgé cet augmentatif, un « gros millier », modèle de « billion » et de « milliard ».
  childExample: Mille fois mille, cela fait un million.
  example: Un mégawatt équivaut à un million de watts.
  plainEtymology: Vient d'un mot italien qui veut dire « un grand mille ».
  etymology: De l'italien milione, augmentatif formé sur le latin mille.
  etymons: [{ dictId: latin, headword: mille, meaning: mille }]
  family: [mille, millionnaire, millionième, milliard]
- headword: ministre
  partOfSpeech: noun
  gender: both
  minLevel: 2
  levels:
    1: Une personne qui aide à diriger le pays, en s'occupant par exemple des écoles.
    2: Membre du gouvernement, chargé d'un domaine comme la santé ou la justice.
    3: Membre du pouvoir exécutif placé à la tête d'un ensemble de services de l'État.
    4: Responsable gouvernemental qui conduit la politique d'un secteur et doit en répondre publiquement.
    5: Titulaire d'un portefeuille gouvernemental ; au sens ancien, exécutant d'une volonté supérieure. Il est nommé, alors que le « député » est élu.
    6: En droit constitutionnel français, membre du gouvernement nommé par le président sur proposition du Premier ministre, à la fois autorité politique et chef d'une administration.
    7: Formé en latin sur « moins », comme « maître » sur « plus », le nom du serviteur s'est élevé avec le service de Dieu et du roi jusqu'à désigner un gouvernant.
  childExample: La ministre de l'Éducation a visité notre école.
  example: Le Premier ministre a présenté la démission de son gouvernement.
  otherSenses:
    - { minLevel: 4, text: "Personne chargée de célébrer un culte, comme un prêtre ou un pasteur." }
  plainEtymology: Vient d'un mot latin qui veut dire « serviteur ».
  etymology: Du latin minister, « serviteur ».
  etymons: [{ dictId: latin, headword: minister, meaning: serviteur }]
  family: [ministère, ministériel, administrer]
- headword: minute
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⏱️
  levels:
    1: Le temps qu'il faut pour compter lentement jusqu'à soixante.
    2: Durée de soixante secondes.
    3: Unité de temps égale à la soixantième partie d'une heure.
    4: Soixantième d'heure, qui sert à dire aussi bien l'exactitude qu'une attente brève et vague.
    5: Division de l'heure et, par extension, court moment. Elle garde une épaisseur mesurable, que n'a pas l'« instant ».
    6: Unité de soixante secondes, de symbole min, admise avec le Système international sans lui appartenir ; la minute d'arc vaut un soixantième de degré.
    7: Première « partie menue » de l'heure ou du degré dans le latin des astronomes, elle perpétue le calcul en base soixante hérité de Babylone.
  childExample: Il y a soixante secondes dans une minute.
  example: Le stade a observé une minute de silence.
  otherSenses:
    - { minLevel: 1, text: "Un tout petit moment." }
    - { minLevel: 5, text: "Original d'un jugement ou d'un acte notarié." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout petit ».
  etymology: Du latin médiéval minuta, féminin de minutus, « menu ».
  etymons: [{ dictId: latin, headword: minutus, meaning: menu }]
  family: [minuter, minuteur, minuterie]
- headword: miracle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une chose merveilleuse qui arrive alors qu'on la croyait impossible.
    2: Événement extraordinaire que les croyants expliquent par l'action de Dieu.
    3: Fait inexplicable par les causes naturelles et attribué à une intervention divine.
    4: Prodige où la foi reconnaît un signe divin ; par affaiblissement, issue heureuse et inespérée.
    5: Fait surnaturel et, par hyperbole, réussite improbable. Il est ordinairement bienfaisant, tandis que le « prodige » peut annoncer un malheur.
    6: En philosophie de la religion, événement attribué à Dieu et dérogeant aux lois naturelles ; Hume conteste qu'un témoignage suffise en pratique à l'établir.
    7: Simple objet d'étonnement en latin classique, il devient signe de la puissance divine chez les chrétiens, puis nom d'un genre dramatique médiéval illustré par Rutebeuf.
  childExample: Le vase est tombé du balcon sans se casser, c'est un miracle !
  example: L'Église a reconnu cette guérison comme un miracle.
  otherSenses:
    - { minLevel: 2, text: "Chance ou réussite très étonnante." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose étonnante ».
  etymology: Du latin miraculum, « prodige », de mirari, « s'étonner ».
  etymons: [{ dictId: latin, headword: miraculum, meaning: prodige }, { dictId: latin, headword: mirari, meaning: s'étonner }]
  synonyms: [prodige, merveille]
  family: [miraculeux, miraculé, miraculeusement]
- headword: mission
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Un travail important qu'on te confie, comme porter un message secret.
    2: Tâche que quelqu'un est chargé d'accomplir.
    3: Charge précise, souvent temporaire, confiée à une personne ou à un groupe.
    4: Tâche reçue d'une autorité ou que l'on s'assigne, avec un fort sentiment de responsabilité.
    5: Charge confiée à un envoyé ; par extension, raison d'être. On y est envoyé, alors qu'on est appelé par une « vocation ».
    6: Dans la doctrine militaire, tâche assortie d'un but, que le chef fixe en laissant au subordonné une part du choix des moyens.
    7: Terme théologique pour l'envoi du Fils et de l'Esprit, appliqué ensuite aux prédicateurs, il s'est laïcisé en diplomatie jusqu'à nommer toute tâche confiée.
  childExample: L'agent secret a réussi sa mission.
  example: Les sauveteurs sont rentrés à la base, mission accomplie.
  otherSenses:
    - { minLevel: 3, text: "Groupe envoyé quelque part dans un but scientifique, diplomatique ou religieux." }
  plainEtymology: Vient d'un mot latin qui veut dire « envoi ».
  etymology: Du latin missio, « envoi », de mittere, « envoyer ».
  etymons: [{ dictId: latin, headword: missio, meaning: envoi }, { dictId: latin, headword: mittere, meaning: envoyer }]
  synonyms: [tâche, charge, mandat]
  childSynonyms: [travail, tâche]
  family: [missionnaire, missionner, commission]
- headword: mode
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 👗
  levels:
    1: Les habits ou les jeux que tout le monde veut avoir en ce moment.
    2: Façon de s'habiller ou de vivre qui plaît pendant un certain temps.
    3: Goût collectif et passager, en particulier dans le domaine du vêtement.
    4: Engouement d'une époque, qui impose ses modèles et que l'on taxe souvent de frivolité.
    5: Usage passager et, par métonymie, industrie du vêtement. Elle tire son prestige de la nouveauté, comme la « coutume » tire le sien de l'ancienneté.
    6: En sociologie, renouvellement cyclique des goûts ; Simmel l'explique par le double besoin d'imiter les autres et de se distinguer.
    7: D'abord « manière », comme dans « à la mode de Caen », le féminin s'est spécialisé dans le goût du jour, laissant au masculin les emplois savants.
  childExample: Tout le monde porte ces baskets, elles sont à la mode.
  example: Le couturier prépare son prochain défilé de mode.
  otherSenses:
    - { gender: masculine, minLevel: 2, text: "Manière dont une chose se fait ou s'utilise." }
    - { gender: masculine, minLevel: 3, text: "Catégorie de la conjugaison, comme l'indicatif ou le subjonctif." }
    - { gender: masculine, minLevel: 4, text: "Organisation des intervalles d'une gamme musicale." }
  plainEtymology: Vient d'un mot latin qui veut dire « manière ».
  etymology: Du latin modus, « mesure, manière ».
  etymons: [{ dictId: latin, headword: modus, meaning: manière }]
  synonyms: [vogue, tendance]
  family: [démodé, modiste, modalité]
- headword: moindre
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Plus petit ou moins important, comme une égratignure à côté d'une grosse blessure.
    2: Plus petit ou plus faible qu'un autre.
    3: Inférieur en quantité, en intensité ou en importance.
    4: De plus faible importance ; précédé de l'article, désigne le plus infime degré d'une chose.
    5: Comparatif de « petit », réservé surtout à ce qui s'évalue, comme un coût ou un risque ; « plus petit » convient aux dimensions concrètes.
    6: Inférieur en gravité ou en grandeur ; en éthique, le principe du moindre mal prescrit, entre deux maux inévitables, de choisir le plus léger.
    7: Ce comparatif de la petitesse continue le nominatif latin minor, fait rare, le français gardant d'ordinaire l'accusatif ; « mineur » en est le doublet savant.
  childExample: Le lapin s'enfuit au moindre bruit.
  example: Je n'en ai pas la moindre idée.
  otherSenses:
    - { minLevel: 2, text: "Après « le » ou « la », le plus petit ; avec une négation, aucun." }
  plainEtymology: Vient d'un mot latin qui veut dire « plus petit ».
  etymology: Du latin minor, « plus petit ».
  etymons: [{ dictId: latin, headword: minor, meaning: plus petit }]
  synonyms: [inférieur, mineur]
  family: [moins, amoindrir, amoindrissement]
- headword: mois
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🗓️
  levels:
    1: Une des douze parties de l'année, comme janvier ou juillet.
    2: Période d'environ trente jours.
    3: Chacune des douze divisions de l'année civile, comptant de vingt-huit à trente et un jours.
    4: Division de l'année qui rythme les salaires, les loyers et les échéances de la vie courante.
    5: Douzième de l'année, ou durée équivalente comptée d'une date quelconque ; par métonymie, salaire de cette période. La somme remboursée à ce rythme est une « mensualité ».
    6: En astronomie, période liée à la révolution lunaire ; le mois synodique, entre deux nouvelles lunes, dure environ vingt-neuf jours et demi.
    7: Son nom fut d'abord celui de la lune, mais le calendrier julien a fait de cette division de l'année une convention indépendante des lunaisons.
  childExample: Février est le mois le plus court de l'année.
  example: Avec un seul salaire, les fins de mois sont difficiles.
  plainEtymology: Vient du latin « mensis », parent d'un très vieux nom de la lune.
  etymology: Du latin mensis, issu d'une racine indo-européenne qui désignait la lune.
  etymons: [{ dictId: latin, headword: mensis, meaning: mois }]
  family: [mensuel, mensualité, trimestre]
- headword: moitié
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un des deux morceaux égaux d'une pomme coupée en deux.
    2: Chacune des deux parts égales d'un tout.
    3: Quantité obtenue en divisant une grandeur par deux.
    4: L'une des deux parts d'un ensemble, égales ou à peu près, avec parfois une idée d'inachèvement.
    5: Part égale à ce qui reste et, plaisamment, conjoint. Nom de la fraction d'un tout concret, là où « demi » sert à compter et à mesurer.
    6: L'une des deux parts d'un tout ; en ethnologie, chacun des deux groupes complémentaires, souvent exogames, entre lesquels se répartit une société.
    7: Le latin medietas, risqué par Cicéron pour traduire le grec, nommait le milieu ; du point qui partage, on est passé à chacune des deux parts égales.
  childExample: Cinq est la moitié de dix.
  example: L'optimiste voit le verre à moitié plein.
  otherSenses:
    - { minLevel: 2, text: "Milieu d'un trajet ou d'une durée." }
  plainEtymology: Vient d'un mot latin qui veut dire « milieu ».
  etymology: Du latin medietas, « milieu », puis « moitié ».
  etymons: [{ dictId: latin, headword: medietas, meaning: milieu }]
  synonyms: [demi]
  family: [mitoyen, métayer]
