- headword: gagner
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏆
  levels:
    1: Arriver le premier à la course ou être le meilleur à un jeu.
    2: Être vainqueur dans un jeu, un match ou un combat.
    3: Remporter une compétition, un conflit ou un procès.
    4: L'emporter sur un adversaire, par le mérite ou par la chance, et obtenir ce qui était en jeu.
    5: Obtenir une victoire ou un profit. Il s'emploie sans complément, contrairement à « remporter », et prend pour objet l'épreuve, là où « vaincre » prend l'adversaire.
    6: Obtenir l'issue favorable. En théorie des jeux, un joueur ne peut gagner que ce que les autres perdent si la somme est nulle ; sinon, la coopération peut profiter à tous.
    7: Acquérir ou vaincre, à partir d'un verbe francique lié à la pâture. Le profit de la terre et du butin a mené au salaire et à la victoire ; « gagnage » garde le sens rural.
  childExample: Pour gagner la course, il faut franchir la ligne le premier.
  example: Elle donne des cours de piano pour gagner sa vie.
  otherSenses:
    - { minLevel: 1, text: "Recevoir de l'argent pour son travail, ou un lot grâce à la chance." }
    - { minLevel: 2, text: "Économiser du temps ou de la place." }
    - { minLevel: 3, text: "Atteindre un lieu ; s'étendre peu à peu." }
    - { minLevel: 3, text: "Obtenir la confiance ou l'estime de quelqu'un." }
  plainEtymology: Vient d'un mot de la langue des Francs qui voulait dire « chercher de la nourriture ».
  etymology: De l'ancien français gaaignier, d'un verbe francique signifiant « faire paître, se procurer de la nourriture ».
  synonyms: [remporter, vaincre, triompher]
  family: [gain, gagnant, regagner, gagne-pain]
- headword: gamin
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 1
  emoji: 🧒
  levels:
    1: Mot familier pour parler d'un enfant.
    2: Enfant ou jeune adolescent, dans le langage familier.
    3: Familièrement, jeune garçon, souvent vif et espiègle.
    4: Enfant vu dans son insouciance et sa malice ; appliqué à un adulte, le mot dénonce l'immaturité.
    5: Enfant, en style familier. Garde une nuance d'espièglerie absente de « gosse », sans le reproche de « garnement », et s'emploie comme adjectif pour un air ou un caractère.
    6: Enfant, et spécialement enfant des rues dans la littérature du XIXe siècle. Le gamin de Paris, gouailleur et frondeur, est un type social auquel Hugo donne les traits de Gavroche.
    7: D'abord jeune aide du verrier, le mot désigne ensuite l'enfant qui traîne dans les rues, puis tout enfant. Comme « garçon », il est passé d'un emploi subalterne à une classe d'âge.
  childExample: Papi raconte les farces qu'il faisait quand il était gamin.
  example: Gavroche est resté le type même du gamin de Paris.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui aime jouer et plaisanter comme un enfant." }
  plainEtymology: Désignait autrefois le jeune aide d'un ouvrier qui fabriquait le verre.
  etymology: Origine incertaine, peut-être germanique ; le mot a d'abord désigné un aide verrier.
  synonyms: [enfant, gosse, môme]
  family: [gaminerie]
  forms: [gamine]
- headword: garçon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👦
  levels:
    1: Enfant qui deviendra un homme en grandissant.
    2: Enfant ou adolescent de sexe masculin.
    3: Jeune personne de sexe masculin, de la naissance au début de l'âge adulte.
    4: Enfant ou homme jeune, dont on parle avec une familiarité bienveillante ou protectrice.
    5: Jeune individu de sexe masculin, défini par l'âge et non, comme le « fils », par la filiation. Désigne encore le célibataire dans « enterrer sa vie de garçon ».
    6: Jeune homme et, en histoire du travail, ouvrier employé chez un maître. Dans les métiers d'Ancien Régime, le garçon tailleur ou boulanger se définit par sa dépendance, quel que soit son âge.
    7: Ancien cas régime de « gars », le mot désignait un valet et servait d'injure. Il s'est ennobli jusqu'à nommer tout enfant mâle, tandis que « valet », d'abord jeune noble, déclinait.
  childExample: Dans ce jeu, chaque fille fait équipe avec un garçon.
  example: Une semaine avant son mariage, il a enterré sa vie de garçon.
  otherSenses:
    - { minLevel: 2, text: "Serveur dans un café ou un restaurant." }
    - { minLevel: 3, text: "« Vieux garçon », homme resté célibataire." }
  plainEtymology: Vient d'un vieux mot qui désignait un jeune serviteur.
  etymology: Ancien cas régime de gars, « valet », probablement d'un mot francique signifiant « banni, vagabond ».
  synonyms: [gars, garçonnet, gamin]
  family: [gars, garçonnet, garçonnière]
- headword: garde
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le fait de surveiller et de protéger, comme un chien qui veille sur la maison.
    2: Action de veiller sur quelqu'un ou sur quelque chose.
    3: Surveillance exercée pour protéger, conserver ou empêcher de fuir.
    4: Vigilance continue confiée à quelqu'un, qui devient responsable de ce sur quoi il veille.
    5: Action de veiller sur un être ou un bien ; par métonymie, troupe qui en est chargée. Elle implique une protection, alors que la « surveillance » peut se borner à observer.
    6: En droit de la responsabilité civile, pouvoir d'usage, de direction et de contrôle sur une chose, qui oblige son titulaire à répondre des dommages qu'elle cause.
    7: Action de veiller, d'une racine germanique disant l'attention, encore sensible dans « prendre garde ». Le nom d'action a désigné le corps de soldats, puis, passant au masculin, chacun de ses membres.
  childExample: Le chien monte la garde devant la maison.
  example: Après le divorce, les parents ont choisi la garde alternée.
  otherSenses:
    - { gender: both, minLevel: 1, text: "Personne chargée de surveiller un lieu ou de protéger quelqu'un." }
    - { minLevel: 2, text: "« Prendre garde », faire attention." }
    - { minLevel: 2, text: "Service assuré à tour de rôle, la nuit ou les jours fériés, par un médecin ou un pharmacien." }
    - { minLevel: 3, text: "Groupe de soldats qui protège un chef d'État." }
    - { minLevel: 3, text: "Position de défense d'un combattant ; partie de l'épée qui protège la main." }
  plainEtymology: Vient du verbe « garder ».
  etymology: Tiré de garder, issu d'un verbe germanique signifiant « surveiller ».
  synonyms: [surveillance, protection, défense]
  family: [garder, gardien, garderie, sauvegarde]
- headword: garder
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas jeter ni donner une chose, pour l'avoir encore plus tard.
    2: Conserver quelque chose, ne pas s'en séparer.
    3: Maintenir en sa possession, en bon état ou sous sa surveillance.
    4: Retenir ce que l'on pourrait perdre ou céder, par attachement, par prudence ou par devoir.
    5: Ne pas se dessaisir d'un bien ; au figuré, maintenir une attitude ou taire un secret. Insiste sur la possession, quand « conserver » vise l'absence d'altération.
    6: Conserver fidèlement. Dans la langue biblique, le verbe dit les deux côtés de l'alliance, Dieu gardant son peuple, qu'il protège, et le peuple gardant les commandements, qu'il observe.
    7: Conserver, d'abord « avoir l'œil sur ». L'ancien français lui donnait aussi le sens visuel, passé au composé « regarder » ; de la surveillance sont nées la protection, puis la simple possession.
  childExample: Ne jette pas ce dessin, je veux le garder en souvenir.
  example: Elle a su garder son sang-froid au milieu de la panique.
  otherSenses:
    - { minLevel: 1, text: "Surveiller et protéger un enfant, un animal ou un lieu." }
    - { minLevel: 1, text: "Mettre de côté pour quelqu'un." }
    - { minLevel: 2, text: "Ne pas révéler un secret." }
    - { minLevel: 4, text: "« Se garder de », éviter soigneusement de." }
  plainEtymology: Vient d'un très vieux mot germanique qui voulait dire « surveiller ».
  etymology: D'un verbe germanique signifiant « surveiller », apparenté à l'allemand warten, « attendre ».
  synonyms: [conserver, retenir, préserver]
  family: [garde, gardien, garderie, regarder]
- headword: gars
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 2
  levels:
    1: Mot familier pour parler d'un garçon ou d'un homme.
    2: Garçon ou homme, dans le langage de tous les jours.
    3: Familièrement, individu de sexe masculin, jeune ou adulte.
    4: Homme dont on parle sans cérémonie, souvent avec une nuance de robustesse ou de camaraderie.
    5: Homme, en style familier. Plus cordial que « type », qui marque la distance, et moins argotique que « mec », il sert au pluriel à interpeller une équipe.
    6: Garçon, homme. En dialectologie, le mot est bien implanté dans l'Ouest, où il signifie aussi « fils » ; Balzac en fait le surnom du chef royaliste des Chouans.
    7: Homme, jadis valet. Ancien cas sujet de « garçon », il forme avec lui l'un des rares couples où les deux cas médiévaux ont survécu, comme « sire » et « seigneur ».
  childExample: « Allez, les gars ! » crie le capitaine aux garçons de son équipe.
  example: Le nouveau mécanicien est un brave gars du pays.
  plainEtymology: Au Moyen Âge, c'était une autre forme du mot « garçon ».
  etymology: Ancien cas sujet de garçon, « valet », probablement d'origine francique.
  synonyms: [garçon, homme, type]
  family: [garçon, garçonnet]
- headword: gâteau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎂
  levels:
    1: Dessert sucré sur lequel on met des bougies pour un anniversaire.
    2: Pâtisserie faite le plus souvent de farine, d'œufs, de beurre et de sucre.
    3: Préparation sucrée à base de pâte, généralement cuite au four.
    4: Pâtisserie souvent destinée au partage, associée aux fêtes et aux plaisirs de l'enfance.
    5: Pâtisserie, plus épaisse que la « galette » et plus moelleuse que le « biscuit » sec ; au figuré, profit dont chacun réclame sa part.
    6: Pâtisserie et, dans les techniques, masse compacte qui en rappelle la forme. En génie des procédés, le gâteau de filtration est la couche de solides accumulée sur le filtre.
    7: Pâtisserie, dont l'ancêtre médiéval, le gastel, tenait du pain fin. Lié aux rites de partage comme celui des Rois, le mot s'est spécialisé dans les douceurs avec la diffusion du sucre.
  childExample: Je souffle les sept bougies de mon gâteau d'anniversaire.
  example: Les bénéfices sont énormes, et chaque associé veut sa part du gâteau.
  otherSenses:
    - { minLevel: 1, text: "Petit biscuit sec, sucré ou salé." }
    - { register: familiar, minLevel: 2, text: "« C'est du gâteau », c'est très facile." }
  plainEtymology: Vient sans doute d'un mot de la langue des Francs qui voulait dire « nourriture ».
  etymology: De l'ancien français gastel, probablement d'un mot francique signifiant « nourriture ».
  synonyms: [pâtisserie]
  forms: [gâteaux]
- headword: gauche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⬅️
  levels:
    1: Le côté de ton corps où tu sens battre ton cœur.
    2: Côté opposé à la droite.
    3: Côté qui correspond à celui du cœur, à l'ouest pour qui regarde le nord.
    4: Côté du cœur, toujours relatif à un observateur, et longtemps tenu pour le moins favorable.
    5: Côté opposé à la droite, qui change avec le point de vue. Pour lever l'équivoque, les marins disent « bâbord » et le théâtre « côté jardin », vu de la salle.
    6: Côté du cœur et, en science politique, camp attaché à l'égalité. Le clivage est rapporté à la Constituante de 1789, où les adversaires du veto royal siégeaient de ce côté du président.
    7: Côté opposé à la droite. Le mot, qui signifiait « de travers, maladroit », a évincé « senestre » à la fin du Moyen Âge ; les noms de ce côté réputé néfaste se renouvellent souvent.
  childExample: Avant de traverser, regarde à droite et à gauche.
  example: Au Royaume-Uni, les voitures roulent à gauche.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est situé du côté du cœur." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Maladroit, embarrassé dans ses gestes." }
    - { minLevel: 3, text: "Ensemble des partis qui mettent en avant l'égalité et les réformes sociales." }
  plainEtymology: Vient d'un vieux mot qui voulait dire « de travers ».
  etymology: Probablement tiré de gauchir, « faire des détours, dévier », d'origine francique ; a remplacé senestre.
  family: [gaucher, gaucherie, gauchement, gauchir]
- headword: gêner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Empêcher d'être bien ou de bien bouger, comme un caillou dans la chaussure.
    2: Déranger quelqu'un ou rendre une action plus difficile.
    3: Entraver un mouvement ou une activité ; causer de l'inconfort.
    4: Restreindre l'aisance de quelqu'un, sans aller jusqu'à le faire souffrir ni à l'arrêter.
    5: Mettre à l'étroit, physiquement, moralement ou financièrement. L'action reste possible, alors qu'« empêcher » la supprime et que « déranger » l'interrompt.
    6: Faire obstacle. Le code de la route distingue le stationnement qui ne fait que gêner la circulation, comme en double file, du stationnement dangereux et du stationnement abusif.
    7: Incommoder, jadis « torturer ». La gêne était la question infligée pour arracher un aveu ; encore synonyme de « tourmenter » chez Racine, le verbe s'est affaibli jusqu'à servir la politesse.
  childExample: Range ton vélo, il va gêner le passage.
  example: Je peux repasser plus tard, je ne voudrais pas vous gêner dans votre travail.
  otherSenses:
    - { minLevel: 1, text: "Mettre mal à l'aise, faire rougir." }
    - { minLevel: 3, text: "« Ne pas se gêner », agir sans se soucier des autres." }
  plainEtymology: Vient de « gêne », qui voulait dire autrefois « torture ».
  etymology: Dérivé de gêne, de l'ancien français gehine, « torture », lui-même tiré d'un verbe d'origine francique signifiant « avouer ».
  synonyms: [déranger, embarrasser, entraver, incommoder]
  childSynonyms: [déranger]
  family: [gêne, gênant, sans-gêne]
- headword: général
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Grand chef qui commande beaucoup de soldats.
    2: Officier qui a l'un des grades les plus élevés de l'armée.
    3: Officier de rang supérieur à celui de colonel, qui commande une grande unité.
    4: Chef militaire responsable de la conduite d'ensemble des opérations, à qui l'on impute victoires et défaites.
    5: Officier placé au sommet de la hiérarchie, dont l'« amiral » est l'équivalent dans la marine. Le mot désigne en France un grade, tandis que « maréchal » est une dignité.
    6: Officier de haut commandement. Dans l'armée française, il porte de deux à cinq étoiles, selon qu'il est dit de brigade, de division, de corps d'armée ou d'armée.
    7: Chef d'armée, par ellipse de « capitaine général », celui dont l'autorité couvre l'ensemble. Un adjectif de logicien, « qui vaut pour tout le genre », est ainsi devenu un titre.
  childExample: Le général donne ses ordres à toute l'armée.
  example: Le colonel vient d'être promu général et reçoit ses deux étoiles.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui concerne tout le monde ou tout un ensemble, et non un cas particulier." }
    - { minLevel: 1, text: "« En général », le plus souvent, d'habitude." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est à la tête de l'ensemble d'un service ou d'une organisation." }
  plainEtymology: Vient de « capitaine général », le chef qui commandait à tous les autres.
  etymology: Du latin generalis, « qui concerne tout un genre », de genus. Le nom abrège capitaine général.
  etymons: [{ dictId: latin, headword: generalis, meaning: relatif au genre }, { dictId: latin, headword: genus, meaning: genre }]
  family: [généralement, généraliser, généralité, généralissime]
  forms: [générale, généraux]
- headword: génial
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤩
  levels:
    1: Très malin et très réussi, comme une idée que personne n'avait encore eue.
    2: Qui montre une intelligence ou un talent extraordinaires.
    3: Qui a du génie ou qui est inspiré par le génie.
    4: D'une inventivité si rare qu'elle force l'admiration et paraît évidente après coup.
    5: Marqué par le génie ; familièrement, très plaisant. Suppose une nouveauté qui change les règles, quand « ingénieux » loue seulement l'adresse à les utiliser.
    6: Qui relève du génie. Dans l'esthétique de Kant, une telle œuvre est à la fois originale et exemplaire, car elle fournit un modèle sans procéder d'aucune recette.
    7: Inspiré par le génie, sens acquis au XIXe siècle. Le latin genialis signifiait « nuptial, festif », ce dont l'anglais genial, « cordial », reste proche ; l'hyperbole familière en a fait une simple approbation.
  childExample: Cet inventeur génial a construit un robot qui range les chambres.
  example: D'un trait génial, Newton relia la chute des corps au mouvement de la Lune.
  otherSenses:
    - { register: familiar, minLevel: 1, text: "Très bien, très amusant." }
  plainEtymology: Est de la même famille que le mot « génie ».
  etymology: Emprunté au latin genialis, « relatif à la naissance, de fête », de genius ; le sens moderne est tiré de génie.
  etymons: [{ dictId: latin, headword: genialis, meaning: de fête }, { dictId: latin, headword: genius, meaning: dieu protecteur }]
  synonyms: [brillant, ingénieux, formidable]
  childSynonyms: [super, formidable]
  family: [génie, génialement]
  forms: [géniale, géniaux]
- headword: génie
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Personne si douée qu'elle invente des choses auxquelles personne n'avait pensé.
    2: Personne d'une intelligence ou d'un talent extraordinaires ; ce talent lui-même.
    3: Aptitude exceptionnelle à créer ou à découvrir ; personne qui la possède.
    4: Puissance créatrice hors du commun, que l'on tient volontiers pour un don plutôt que pour le fruit du travail.
    5: Faculté de créer du nouveau, quand le « talent » excelle dans des voies déjà tracées. Désigne aussi le caractère propre d'une langue, d'un peuple ou d'un lieu.
    6: Don créateur supérieur. En esthétique, Kant y voit la disposition innée par laquelle la nature donne ses règles à l'art, et le refuse au savant, dont la démarche peut s'enseigner.
    7: D'abord divinité attachée à chaque Romain dès sa naissance, puis, par croisement avec ingenium, disposition naturelle. Le XVIIIe siècle en fait la faculté créatrice suprême, et l'individu qui l'incarne.
  childExample: Mozart composait déjà à cinq ans, c'était un petit génie.
  example: Cette solution si simple, à laquelle nul n'avait songé, est un trait de génie.
  otherSenses:
    - { minLevel: 1, text: "Dans les contes, être magique qui peut réaliser des vœux." }
    - { minLevel: 4, text: "Ensemble des techniques de l'ingénieur ; partie de l'armée chargée des ponts et des fortifications." }
    - { minLevel: 5, text: "Caractère distinctif d'une langue ou d'un peuple." }
  plainEtymology: Vient du nom latin du petit dieu qui protégeait chaque personne.
  etymology: Emprunté au latin genius, divinité qui préside à la naissance de chacun. Le sens technique doit beaucoup à ingénieur.
  etymons: [{ dictId: latin, headword: genius, meaning: dieu protecteur }]
  synonyms: [prodige, talent, don]
  family: [génial, génialement]
- headword: genou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦵
  levels:
    1: L'endroit où ta jambe se plie, juste sous la cuisse.
    2: Articulation située entre la cuisse et le bas de la jambe.
    3: Articulation qui unit le fémur au tibia, protégée en avant par la rotule.
    4: Jointure du milieu de la jambe, que l'on fléchit pour marcher, mais aussi pour prier ou se soumettre.
    5: Articulation de la cuisse et de la jambe, dont le « jarret » est la face arrière. Au pluriel, dessus des cuisses d'une personne assise ; « mettre à genoux » signifie vaincre.
    6: En anatomie, articulation synoviale réunissant fémur, tibia et patella, dont deux ménisques améliorent la congruence et que stabilisent les ligaments croisés et collatéraux.
    7: Articulation de la jambe, nommée d'après un diminutif latin, comme « oreille ». L'ancien genouil, visible dans « agenouiller », a été refait sur son pluriel, dont le x prolonge une graphie médiévale.
  childExample: Quand je plie la jambe, le pansement de mon genou se décolle.
  example: La skieuse s'est rompu les ligaments croisés du genou.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, dessus des cuisses d'une personne assise." }
  plainEtymology: Vient d'un mot latin qui voulait dire « petit genou ».
  etymology: D'une variante populaire du latin geniculum, diminutif de genu, « genou ».
  etymons: [{ dictId: latin, headword: geniculum, meaning: petit genou }, { dictId: latin, headword: genu, meaning: genou }]
  family: [agenouiller, genouillère, génuflexion]
  forms: [genoux]
- headword: genre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Sorte de choses qui se ressemblent, comme les histoires drôles ou les histoires qui font peur.
    2: Ensemble d'êtres ou de choses qui ont des points communs.
    3: Catégorie regroupant des êtres, des objets ou des œuvres d'après leurs caractères communs.
    4: Classe assez large, définie par des ressemblances, qui sert à situer une chose et crée des attentes à son sujet.
    5: Catégorie générale, qui se divise en « espèces » ; couramment, simple équivalent de « sorte ». Appliqué à une personne, le mot désigne son allure et ses manières.
    6: Classe d'êtres apparentés. En taxinomie, rang situé entre la famille et l'espèce, qui fournit le premier terme du binôme linnéen, tel Canis dans Canis lupus.
    7: Catégorie, d'abord lignée d'êtres de même naissance. Logiciens, grammairiens et poéticiens s'en sont emparés tour à tour ; l'anglais gender y a ajouté la dimension sociale de la différence des sexes.
  childExample: Quel genre de livres préfères-tu, les contes ou les bandes dessinées ?
  example: Ce musée flottant est unique en son genre.
  otherSenses:
    - { minLevel: 1, text: "En grammaire, le fait pour un mot d'être masculin ou féminin." }
    - { minLevel: 3, text: "Catégorie d'œuvres, comme le roman, le théâtre ou la poésie." }
    - { minLevel: 3, text: "Allure, manières d'une personne." }
    - { minLevel: 4, text: "Ensemble des rôles et des identités qu'une société associe au féminin et au masculin." }
  plainEtymology: Vient d'un mot latin qui veut dire « famille, sorte ».
  etymology: Du latin genus, generis, « origine, lignée, sorte ».
  etymons: [{ dictId: latin, headword: genus, meaning: lignée }]
  synonyms: [sorte, type, catégorie, espèce]
  family: [général, générique, congénère]
- headword: gens
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👥
  levels:
    1: Des personnes, comme toutes celles que tu croises dans la rue.
    2: Des personnes dont on ne précise pas le nombre ; le mot est toujours au pluriel.
    3: Nom pluriel désignant des personnes en nombre indéterminé.
    4: Les autres, pris en masse anonyme, souvent comme porteurs de l'opinion commune.
    5: Personnes considérées collectivement ; avec un complément, membres d'un état ou d'un métier. Contrairement à « personnes », le mot ne se compte guère, sauf dans « jeunes gens ».
    6: Personnes en général. En grammaire, ce masculin pluriel met au féminin l'adjectif qui le précède immédiatement, d'où « de vieilles gens » en face de « des gens heureux ».
    7: Ancien pluriel du féminin « gent », « peuple », devenu masculin en prenant le sens d'« hommes ». La valeur de « nations » subsiste dans « droit des gens », calque du latin ius gentium.
  childExample: Il y a beaucoup de gens qui font la queue devant la boulangerie.
  example: Les deux jeunes gens se sont rencontrés sur les bancs de la faculté.
  otherSenses:
    - { minLevel: 2, text: "« Jeunes gens », jeunes filles et jeunes hommes." }
    - { minLevel: 4, text: "Suivi d'un complément, ceux qui exercent une profession, comme dans « gens de lettres »." }
  plainEtymology: Vient d'un mot latin qui veut dire « famille, peuple ».
  etymology: Ancien pluriel de gent, du latin gens, gentis, « clan, peuple ».
  etymons: [{ dictId: latin, headword: gens, meaning: peuple }]
  synonyms: [personnes, individus, monde]
  family: [gent, gendarme, entregent]
- headword: gentil
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😊
  levels:
    1: Qui aime aider et faire plaisir, comme un ami qui partage son goûter.
    2: Qui est doux et aimable avec les autres.
    3: Qui se montre bienveillant, attentionné et serviable.
    4: D'une bienveillance simple et quotidienne, parfois soupçonnée de naïveté.
    5: Agréable par sa douceur ; dit d'une œuvre, plaisant mais sans portée. Engage le cœur plus que « poli », sans avoir la profondeur morale de « bon ».
    6: Aujourd'hui aimable, mais « noble » pour le médiéviste. Dans la chanson de geste, l'épithète qualifie le chevalier de bonne naissance, valeur figée dans « gentilhomme ».
    7: Du latin gentilis, « de la lignée », l'adjectif est passé de la noblesse du sang à la grâce des manières, puis à la bonté ; « vilain », d'abord paysan, a suivi la pente opposée.
  childExample: N'aie pas peur, ce chien n'est pas méchant, il est très gentil.
  example: Merci de m'avoir raccompagnée, c'est très gentil de votre part.
  otherSenses:
    - { minLevel: 1, text: "Sage et obéissant, en parlant d'un enfant." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Non-juif ou païen, dans la langue de la Bible et des premiers chrétiens." }
  plainEtymology: Vient d'un mot latin qui veut dire « de la famille » ; au Moyen Âge, il signifiait « noble ».
  etymology: Du latin gentilis, « qui appartient à la famille, à la lignée », dérivé de gens.
  etymons: [{ dictId: latin, headword: gentilis, meaning: de la famille }, { dictId: latin, headword: gens, meaning: lignée }]
  synonyms: [aimable, bienveillant, serviable, attentionné]
  childSynonyms: [aimable, doux]
  family: [gentillesse, gentiment, gentilhomme]
  forms: [gentille]
- headword: gérer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Bien s'occuper d'une chose, comme de son argent de poche pour ne pas tout dépenser.
    2: S'occuper d'un magasin, d'une entreprise ou d'une somme d'argent.
    3: Administrer des biens ou des affaires, pour soi ou pour autrui.
    4: Employer au mieux des ressources limitées, en assurant la marche quotidienne d'une activité.
    5: Administrer ; par extension, faire face à une crise ou à une émotion. Porte sur les moyens, alors que « diriger » et « gouverner » supposent le choix des buts.
    6: Administrer un patrimoine. En droit civil, celui qui se charge sans mandat de gérer utilement l'affaire d'autrui forme un quasi-contrat, qui lui ouvre droit au remboursement de ses dépenses.
    7: Administrer, du latin gerere, « porter, mener ». Longtemps juridique et commercial, le verbe a gagné à la fin du XXe siècle le temps, le stress et la vie intime, traités en ressources.
  childExample: J'apprends à gérer mon argent de poche pour qu'il dure tout le mois.
  example: Elle a chargé une agence de gérer ses appartements en location.
  otherSenses:
    - { minLevel: 2, text: "Faire face à une situation difficile, maîtriser une émotion." }
  plainEtymology: Vient d'un mot latin qui veut dire « porter, se charger de ».
  etymology: Emprunté au latin gerere, « porter », d'où « accomplir, administrer ».
  etymons: [{ dictId: latin, headword: gerere, meaning: porter }]
  synonyms: [administrer, diriger, régir]
  childSynonyms: [organiser, diriger]
  family: [gestion, gérant, gestionnaire, ingérable]
- headword: glace
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧊
  levels:
    1: Eau devenue dure à cause du froid.
    2: Eau gelée, qui se forme quand la température descend sous zéro degré.
    3: Eau passée à l'état solide sous l'effet du froid.
    4: Eau solidifiée, dure, lisse et translucide, image de l'immobilité et de l'insensibilité.
    5: Eau congelée en masse, à la différence du « givre », déposé en fins cristaux. Au figuré, froideur ou gêne entre des personnes, que l'on cherche à rompre.
    6: En physique, phase solide de l'eau. Dans sa forme ordinaire, les liaisons hydrogène dessinent un réseau hexagonal moins dense que le liquide, ce qui la fait flotter.
    7: Eau gelée. Son poli a fait nommer ainsi le verre et le miroir, son froid un dessert ; le grec avait suivi la même voie, son nom de l'eau gelée ayant donné « cristal ».
  childExample: Le lac a gelé, les canards glissent sur la glace.
  example: Une plaisanterie suffit à rompre la glace entre les invités.
  otherSenses:
    - { minLevel: 1, text: "Dessert sucré et très froid, à la vanille, au chocolat ou aux fruits." }
    - { minLevel: 1, text: "Miroir." }
    - { minLevel: 2, text: "Vitre d'une voiture ou d'une vitrine." }
  plainEtymology: Vient du mot latin qui désignait l'eau gelée.
  etymology: Du latin glacies, « glace », devenu glacia en bas latin.
  etymons: [{ dictId: latin, headword: glacies, meaning: glace }]
  family: [glaçon, glacer, glacier, glacial, verglas]
- headword: gosse
  partOfSpeech: noun
  gender: both
  register: familiar
  minLevel: 2
  emoji: 🧒
  levels:
    1: Mot familier pour parler d'un petit garçon ou d'une petite fille.
    2: Enfant, dans le langage familier.
    3: Familièrement, jeune enfant ; fils ou fille de quelqu'un.
    4: Enfant, désigné sans façon, avec tendresse ou avec agacement selon l'adjectif qui l'accompagne.
    5: Enfant, par l'âge ou par la filiation. Moins espiègle que « gamin » et moins dédaigneux que « mioche », il peut viser un adulte dans « beau gosse ».
    6: Enfant, dans le français familier d'Europe. Nom épicène, il est un exemple classique de variation géographique, car il n'a pas ce sens au Québec, où il vaut mieux l'éviter.
    7: Nom populaire de l'enfant, répandu au XIXe siècle et d'origine inexpliquée. Avec « môme » et « mioche », il témoigne du renouvellement affectif de ce vocabulaire autour d'un terme neutre resté stable.
  childExample: « Quand j'étais gosse, je jouais aux billes », raconte papi.
  example: En devenant pilote, il a réalisé son rêve de gosse.
  plainEtymology: On ne sait pas d'où vient ce mot du langage populaire.
  etymology: Origine obscure ; aucun des rapprochements proposés n'est assuré.
  synonyms: [enfant, gamin, môme]
- headword: goût
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👅
  levels:
    1: Ce que ta langue sent quand tu manges, comme le sucré ou le salé.
    2: Saveur d'un aliment ; sens qui permet de la reconnaître.
    3: Celui des cinq sens qui perçoit les saveurs ; saveur ainsi perçue.
    4: Sensation produite en bouche par un aliment, presque toujours mêlée de plaisir ou de déplaisir.
    5: Sens des saveurs ; au figuré, penchant ou discernement du beau. Dit d'un aliment, il peut être bon ou mauvais, alors que « saveur » est plutôt élogieux.
    6: En physiologie, sens chimique dont les récepteurs, groupés en bourgeons, détectent le sucré, le salé, l'acide, l'amer et l'umami ; les arômes relèvent de l'olfaction rétronasale.
    7: Sens des saveurs, promu à l'âge classique faculté de juger du beau. Kant y voit un jugement subjectif prétendant à l'universel ; Bourdieu, un instrument de distinction sociale.
  childExample: Ce bonbon a un goût de fraise.
  example: Le sirop lui laissa un goût amer dans la bouche.
  otherSenses:
    - { minLevel: 2, text: "Attirance, préférence pour quelque chose." }
    - { minLevel: 2, text: "Capacité à reconnaître ce qui est beau ou convenable." }
  plainEtymology: Vient du latin « gustus », que l'on retrouve dans « déguster ».
  etymology: Du latin gustus, « action de goûter, saveur ».
  etymons: [{ dictId: latin, headword: gustus, meaning: goût }]
  synonyms: [saveur, parfum]
  family: [goûter, dégoût, ragoût, gustatif]
- headword: gouvernement
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏛️
  levels:
    1: Groupe de femmes et d'hommes qui dirigent un pays.
    2: Ensemble des ministres qui dirigent un pays.
    3: Organe qui exerce le pouvoir exécutif et conduit la politique d'un État.
    4: Équipe chargée de diriger l'État et d'appliquer les lois, responsable devant les élus en régime parlementaire.
    5: Action de diriger un pays et, par métonymie, ceux qui le dirigent. Il passe, tandis que l'« État » demeure et que le « régime » fixe les règles du pouvoir.
    6: En droit constitutionnel français, organe collégial dirigé par le Premier ministre, qui détermine et conduit la politique de la nation ; l'Assemblée nationale peut le renverser par une motion de censure.
    7: Direction d'un État, selon l'antique image du pilote. Le mot s'est longtemps dit de la conduite des âmes, des enfants ou d'une maison, ampleur que Foucault restitue par la notion de gouvernementalité.
  childExample: Tous les ministres du gouvernement se réunissent le mercredi.
  example: Le Premier ministre a présenté la démission de son gouvernement.
  otherSenses:
    - { minLevel: 4, text: "Action ou manière de diriger un État ; régime politique." }
  plainEtymology: Vient d'un mot latin qui veut dire « diriger un bateau ».
  etymology: Dérivé de gouverner, du latin gubernare, « piloter », emprunté au grec κυβερνάω.
  etymons: [{ dictId: latin, headword: gubernare, meaning: piloter }, { dictId: greek, headword: κυβερνάω, meaning: piloter }]
  synonyms: [exécutif, pouvoir, cabinet]
  childSynonyms: [pouvoir]
  family: [gouverner, gouvernemental, gouverneur, gouvernail]
- headword: grand
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est haut ou prend beaucoup de place, comme une girafe ou un château.
    2: Dont la taille dépasse la moyenne.
    3: Qui a des dimensions importantes, notamment en hauteur ou en étendue.
    4: Qui dépasse la mesure ordinaire, par la taille ou par la valeur, et tend à en imposer.
    5: De taille élevée, alors que « gros » vise le volume ; au figuré, éminent. Sa place décide parfois du sens, un grand homme n'étant pas forcément un homme grand.
    6: Supérieur à une norme de taille. En sémantique, c'est le type de l'adjectif relatif, interprété selon une classe de comparaison, puisqu'une grande souris reste un petit animal.
    7: De vastes dimensions. Le latin grandis a évincé magnus ; comme lui, l'adjectif médiéval n'avait qu'une forme pour les deux genres, ce dont témoignent « grand-mère », « grand-rue » et « grand-chose ».
  childExample: Ce pull est trop grand, les manches cachent mes mains.
  example: L'enquête a fait éclater le scandale au grand jour.
  otherSenses:
    - { minLevel: 1, text: "Plus âgé, ou devenu adulte." }
    - { minLevel: 1, text: "Très fort, très important, en parlant d'un bruit, d'une joie, d'un nombre." }
    - { minLevel: 2, text: "Célèbre et admiré pour son talent ou ses actions." }
  plainEtymology: Vient du latin « grandis », qui avait le même sens.
  etymology: Du latin grandis, « de haute taille, avancé en âge ».
  etymons: [{ dictId: latin, headword: grandis, meaning: grand }]
  synonyms: [haut, vaste, élevé]
  family: [grandir, grandeur, agrandir, grandiose]
  forms: [grande]
- headword: grand-mère
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👵
  levels:
    1: La maman de ton papa ou de ta maman.
    2: Mère du père ou de la mère d'une personne.
    3: Ascendante au deuxième degré, du côté paternel ou maternel.
    4: Mère de l'un des parents, figure traditionnelle de la tendresse et de la mémoire familiale.
    5: Mère d'un parent ; terme neutre entre l'affectueux « mamie » et le littéraire « aïeule ». Accolé à un remède ou à une recette, il évoque un savoir domestique ancien.
    6: Mère d'un des parents. En anthropologie évolutive, l'hypothèse dite de la grand-mère explique la longue survie des femmes après la ménopause par l'aide apportée aux petits-enfants.
    7: Mère d'un parent. Le composé, qui a fait reculer « aïeule », conserve l'ancien féminin sans e de « grand » ; croyant à une élision, on l'a écrit avec une apostrophe jusqu'au XXe siècle.
  childExample: Le Petit Chaperon rouge porte une galette à sa grand-mère.
  example: Le lait chaud au miel est un vieux remède de grand-mère.
  otherSenses:
    - { register: familiar, minLevel: 2, text: "Vieille dame." }
  plainEtymology: Est formé de « grand », au sens de « âgé », et de « mère ».
  etymology: Composé de grand, du latin grandis, « avancé en âge », et de mère, du latin mater.
  etymons: [{ dictId: latin, headword: mater, meaning: mère }, { dictId: latin, headword: grandis, meaning: grand }]
  synonyms: [aïeule, mamie, mémé]
  childSynonyms: [mamie, mémé]
  family: [mère, grand-père, grands-parents, arrière-grand-mère]
  forms: [grands-mères]
- headword: grand-père
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👴
  levels:
    1: Le papa de ta maman ou de ton papa.
    2: Père de la mère ou du père d'une personne.
    3: Ascendant masculin au deuxième degré, dans la ligne paternelle ou maternelle.
    4: Père de l'un des parents, dont l'autorité passe pour adoucie par l'âge et l'indulgence.
    5: Père d'un parent ; familièrement, vieillard. Il désigne un degré précis, à la différence d'« ancêtre », et n'a ni la solennité d'« aïeul » ni l'intimité de « papi ».
    6: Père d'un des parents. L'anthropologie de la parenté relève souvent entre lui et ses petits-enfants une complicité plaisante, propre aux générations alternées, qui contraste avec le respect dû au père.
    7: Père d'un parent, où « grand » garde le sens latin d'« âgé ». Le patriarche cède au XIXe siècle la place à l'aïeul attendri, que consacre Hugo dans L'Art d'être grand-père.
  childExample: Mon grand-père est le papa de ma maman.
  example: Sa fille vient d'accoucher, et le voilà grand-père à soixante ans.
  otherSenses:
    - { register: familiar, minLevel: 2, text: "Vieux monsieur." }
  plainEtymology: Réunit les mots « grand », qui voulait aussi dire « âgé », et « père ».
  etymology: Composé de grand, issu du latin grandis, et de père, issu de pater.
  etymons: [{ dictId: latin, headword: pater, meaning: père }, { dictId: latin, headword: grandis, meaning: grand }]
  synonyms: [aïeul, papi, pépé]
  childSynonyms: [papi, pépé]
  family: [père, grand-mère, grands-parents, arrière-grand-père]
  forms: [grands-pères]
- headword: grandir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🌱
  levels:
    1: Devenir plus grand, comme un bébé qui devient un enfant.
    2: Augmenter de taille avec le temps.
    3: Se développer en taille, en âge ou en intensité.
    4: Croître et mûrir à la fois, en quittant peu à peu l'enfance.
    5: Devenir plus grand ; au figuré, s'élever moralement. Avec un objet, il signifie « ennoblir » ou « faire paraître plus haut », alors qu'« agrandir » augmente réellement les dimensions.
    6: Gagner en stature. En physiologie, l'enfant grandit par l'allongement des os longs au niveau des cartilages de conjugaison, jusqu'à leur ossification à la fin de la puberté.
    7: Devenir grand. Formé sur l'adjectif comme « vieillir » ou « rougir », le verbe a remplacé « croître » pour les personnes, laissant à ce dernier les végétaux et les quantités abstraites.
  childExample: Tu n'arrêtes pas de grandir, ton pantalon est déjà trop court !
  example: Toujours en mer, le marin n'a pas vu grandir ses enfants.
  otherSenses:
    - { minLevel: 2, text: "Devenir plus fort, en parlant d'un bruit ou d'un sentiment." }
    - { minLevel: 3, text: "Faire paraître plus haut ; rendre plus digne d'estime." }
  plainEtymology: Vient de l'adjectif « grand ».
  etymology: Dérivé de grand, du latin grandis.
  etymons: [{ dictId: latin, headword: grandis, meaning: grand }]
  synonyms: [croître, pousser, augmenter]
  childSynonyms: [pousser]
  family: [grand, grandeur, agrandir, grandissant]
- headword: grave
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui peut faire beaucoup de mal ou causer de gros ennuis, comme un gros accident.
    2: Qui peut avoir des conséquences très ennuyeuses ou dangereuses.
    3: D'une grande importance par les suites fâcheuses qu'il peut entraîner.
    4: Lourd de conséquences, au point d'inquiéter et d'interdire toute légèreté.
    5: Qui pèse par ses conséquences ; d'un visage, empreint de dignité. Il renchérit sur « sérieux » et s'oppose, selon l'emploi, à « bénin », à « léger » ou à « aigu ».
    6: Lourd de conséquences. En droit du travail, qualifie la faute qui rend impossible le maintien du salarié dans l'entreprise et le prive de préavis comme d'indemnité de licenciement.
    7: Sérieux, proprement « pesant », comme les corps graves de l'ancienne physique. Emprunt savant, il a évincé l'adjectif populaire « grief », dont subsiste l'adverbe « grièvement ».
  childExample: Ce n'est pas grave, tu n'as qu'une petite égratignure.
  example: L'accident a fait un blessé grave et deux blessés légers.
  otherSenses:
    - { minLevel: 1, text: "Se dit d'un son bas, comme une grosse voix." }
    - { minLevel: 1, text: "« Accent grave », accent que l'on met sur le e de « mère »." }
    - { minLevel: 2, text: "Très sérieux, en parlant d'un air ou d'un ton." }
  plainEtymology: Vient d'un mot latin qui veut dire « lourd ».
  etymology: Emprunté au latin gravis, « lourd », d'où « sérieux, pénible ».
  etymons: [{ dictId: latin, headword: gravis, meaning: lourd }]
  synonyms: [sérieux, inquiétant, critique]
  family: [gravité, gravement, aggraver]
- headword: gros
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est large, épais et prend beaucoup de place, comme un hippopotame.
    2: Qui a plus de volume ou d'épaisseur que la moyenne.
    3: Dont le volume ou la corpulence dépasse la mesure ordinaire.
    4: Volumineux, avec une idée de masse ou de lourdeur ; dit d'une personne, le mot peut blesser.
    5: De fort volume ; au figuré, considérable ou sans finesse. Il mesure une quantité là où « grand » reconnaît une valeur, un gros livre n'étant pas toujours un grand livre.
    6: Massif ou principal. Dans le bâtiment, le gros œuvre réunit les ouvrages qui assurent la stabilité, fondations, murs porteurs et planchers, par opposition au second œuvre.
    7: Épais, du latin grossus, concurrent populaire de crassus. Le sens ancien d'« enceinte » a laissé « grossesse » et le tour « gros de conséquences », dit de ce qui porte un avenir.
  childExample: L'éléphant est bien plus gros et plus lourd que la souris.
  example: Elle a gagné le gros lot à la loterie.
  otherSenses:
    - { minLevel: 1, text: "Fort ou important, en parlant d'un rhume, d'un orage, d'une somme." }
    - { minLevel: 1, text: "« Gros mot », mot très impoli." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Partie principale de quelque chose ; commerce par grandes quantités." }
    - { partOfSpeech: adverb, minLevel: 3, text: "Beaucoup, comme dans « risquer gros »." }
  plainEtymology: Vient d'un mot latin qui veut dire « épais ».
  etymology: Du latin tardif grossus, « épais ».
  etymons: [{ dictId: latin, headword: grossus, meaning: épais }]
  synonyms: [volumineux, épais, massif, corpulent]
  childSynonyms: [épais, énorme]
  family: [grossir, grosseur, grossier, grossesse]
  forms: [grosse]
- headword: groupe
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👥
  levels:
    1: Plusieurs personnes ou plusieurs choses mises ensemble.
    2: Ensemble de personnes ou de choses réunies au même endroit ou qui ont un point commun.
    3: Réunion d'êtres ou d'objets formant un tout distinct.
    4: Ensemble dont les membres sont assez liés pour être perçus, ou se percevoir, comme une unité.
    5: Ensemble d'éléments rapprochés par le lieu ou par un caractère. Plus restreint et plus structuré que la « foule », il suppose des liens que la « catégorie » n'exige pas.
    6: Ensemble organisé. En algèbre, ensemble muni d'une loi interne associative, avec un élément neutre et un inverse pour chaque élément ; la notion, liée à Galois, formalise la symétrie.
    7: Ensemble d'êtres réunis. Venu d'Italie au XVIIe siècle comme terme d'atelier pour des figures peintes ou sculptées ensemble, le mot a gagné la langue commune, puis la sociologie.
  childExample: Pendant la sortie, personne ne doit s'éloigner du groupe.
  example: Le musée accorde un tarif de groupe à partir de dix visiteurs.
  otherSenses:
    - { minLevel: 1, text: "Musiciens qui jouent ensemble." }
    - { minLevel: 2, text: "En grammaire, suite de mots organisée autour d'un mot principal." }
    - { minLevel: 4, text: "Ensemble d'entreprises contrôlées par une même société." }
  plainEtymology: Vient d'un mot italien qui voulait dire « nœud ».
  etymology: Emprunté à l'italien gruppo, « nœud, assemblage », d'origine germanique.
  synonyms: [ensemble, bande, troupe]
  family: [grouper, regrouper, groupement, groupuscule]
- headword: guérir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus être malade et retrouver toutes ses forces.
    2: Retrouver la santé, ou la rendre à un malade.
    3: Être délivré d'une maladie ; en délivrer quelqu'un.
    4: Venir à bout d'un mal physique ou moral, de façon durable, et non par un simple répit.
    5: Recouvrer ou rendre la santé ; au figuré, défaire d'une passion ou d'un travers. Dit le résultat, que « soigner » poursuit sans le garantir et auquel « soulager » ne prétend pas.
    6: Sortir de la maladie. En philosophie de la médecine, Canguilhem soutient que ce n'est jamais revenir à l'état antérieur, mais se donner de nouvelles normes de vie.
    7: Rendre la santé, à l'origine « protéger, sauver ». La spécialisation médicale a effacé ce sens défensif, hérité du francique, que l'allemand wehren, « défendre », a conservé.
  childExample: Prends ton sirop et repose-toi, tu vas vite guérir.
  example: Les antibiotiques permettent de guérir définitivement des infections autrefois mortelles.
  otherSenses:
    - { minLevel: 3, text: "Débarrasser quelqu'un d'un défaut ou d'un chagrin." }
  plainEtymology: Vient d'un verbe des Francs qui voulait dire « protéger ».
  etymology: De l'ancien français guarir, « préserver », d'un verbe francique signifiant « défendre ».
  synonyms: [rétablir]
  family: [guérison, guérisseur, inguérissable]
- headword: guerre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⚔️
  levels:
    1: Moment où des pays se battent avec des soldats et des armes.
    2: Lutte armée entre des pays, ou entre des groupes d'un même pays.
    3: Conflit armé et prolongé opposant des États ou des groupes organisés.
    4: Recours collectif à la violence pour imposer sa volonté, qui suspend les règles ordinaires de la paix.
    5: Lutte armée entre collectivités ; au figuré, hostilité soutenue. Elle est un état durable, dont la « bataille » est un épisode ; « conflit », plus large, lui sert parfois d'euphémisme.
    6: Affrontement armé entre unités politiques. En stratégie, Clausewitz y voit un acte de violence destiné à contraindre l'adversaire et une continuation de la politique par d'autres moyens.
    7: Lutte armée. Un mot francique disant la querelle et le désordre a supplanté le latin bellum, peut-être gêné par sa ressemblance avec bellus, « joli », et revenu dans « belliqueux ».
  childExample: Les deux pays ont signé la paix, la guerre est finie.
  example: L'armistice du 11 novembre 1918 mit fin à quatre ans de guerre.
  otherSenses:
    - { minLevel: 3, text: "Lutte acharnée menée sans armes contre un rival ou un fléau." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « dispute, désordre ».
  etymology: D'un mot francique signifiant « trouble, querelle », qui a remplacé le nom latin.
  synonyms: [conflit, hostilités, lutte]
  childSynonyms: [combat]
  family: [guerrier, guerroyer, aguerrir, guérilla]
- headword: gueule
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: La bouche de certains animaux, comme le chien, le loup ou le crocodile.
    2: Bouche des animaux, surtout de ceux qui mangent de la viande.
    3: Bouche largement fendue des carnassiers, des reptiles et de certains poissons.
    4: Bouche d'un animal, évoquant la menace et la voracité ; appliqué à une personne, le mot est grossier.
    5: Bouche d'un carnassier ; par analogie, ouverture béante d'un four ou d'un canon. Elle est la cavité, le « museau » la saillie ; pour le cheval, on dit « bouche ».
    6: Bouche d'une bête. Dans l'iconographie médiévale, la gueule d'enfer, inspirée du Léviathan, figure l'entrée du séjour des damnés, sur les tympans comme sur la scène des mystères.
    7: Bouche animale, du latin gula, « gosier » et « gloutonnerie ». Le sens s'est déplacé de la gorge vers l'ouverture ; l'ancienne forme goule se reconnaît dans « goulot » et « goulu ».
  childExample: Le crocodile ouvre sa grande gueule pleine de dents.
  example: En acceptant ce rendez-vous, il s'est jeté dans la gueule du loup.
  otherSenses:
    - { minLevel: 3, text: "Large ouverture d'un four, d'un canon ou d'un tunnel." }
    - { register: familiar, minLevel: 4, text: "« Avoir de la gueule », avoir belle allure." }
  plainEtymology: Vient d'un mot latin qui veut dire « gorge ».
  etymology: Du latin gula, « gosier, gorge ».
  etymons: [{ dictId: latin, headword: gula, meaning: gosier }]
  synonyms: [bouche]
  family: [goulot, goulu, amuse-gueule]
- headword: habiller
  partOfSpeech: verb
  minLevel: 1
  emoji: 👕
  levels:
    1: Mettre des vêtements à quelqu'un, comme à un bébé ou à une poupée.
    2: Couvrir quelqu'un de vêtements.
    3: Revêtir une personne de vêtements, ou les lui fournir.
    4: Vêtir quelqu'un, pour le protéger mais aussi pour lui donner une apparence conforme à l'occasion.
    5: Couvrir de vêtements ; au figuré, recouvrir un objet ou présenter avantageusement une réalité. Usuel face au littéraire « vêtir », il n'a pas la moquerie d'« affubler ».
    6: Vêtir ou, dans les métiers, apprêter. En cuisine, habiller un poisson consiste à l'ébarber, l'écailler, le vider et le laver avant la cuisson.
    7: Vêtir, d'abord « préparer une bille de bois », puis « équiper ». Sans parenté avec « habit », le verbe lui doit pourtant, par attraction, son h et son sens moderne.
  childExample: Enlève ton pyjama et va t'habiller pour l'école.
  example: Ce couturier a été choisi pour habiller la mariée.
  otherSenses:
    - { minLevel: 1, text: "« S'habiller », mettre ses vêtements." }
    - { minLevel: 3, text: "Recouvrir un objet ou un mur pour le décorer ou le protéger." }
  plainEtymology: Voulait d'abord dire « préparer », puis a changé de sens à cause du mot « habit ».
  etymology: De l'ancien français abillier, « préparer une bille de bois », rapproché ensuite d'habit.
  synonyms: [vêtir, revêtir, couvrir]
  childSynonyms: [couvrir]
  family: [habillement, déshabiller, rhabiller, habillage]
- headword: habiter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏠
  levels:
    1: Avoir sa maison quelque part, dans une ville ou à la campagne.
    2: Vivre d'ordinaire dans un logement ou dans un lieu.
    3: Occuper un lieu de façon durable pour y vivre.
    4: Avoir sa demeure en un lieu, que l'usage quotidien finit par rendre sien.
    5: Vivre en un lieu ; au figuré, d'un sentiment, occuper l'âme. Plus personnel que l'administratif « résider », il suppose une durée que « loger » n'exige pas.
    6: Vivre quelque part. En géographie humaine, l'infinitif substantivé désigne l'ensemble des pratiques et des représentations par lesquelles les individus s'approprient des lieux, bien au-delà du logement.
    7: Demeurer, du fréquentatif latin de habere, soit « avoir habituellement ». Parent d'« habitude », le verbe nomme, dans les traductions de Heidegger, la manière même dont les mortels sont sur terre.
  childExample: Nous déménageons pour aller habiter dans une maison avec un jardin.
  example: Il a acheté cet appartement pour l'habiter lui-même, non pour le louer.
  otherSenses:
    - { minLevel: 4, text: "Être sans cesse présent dans l'esprit de quelqu'un, en parlant d'un sentiment." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « avoir ».
  etymology: Emprunté au latin habitare, « demeurer », fréquentatif de habere, « avoir, tenir ».
  etymons: [{ dictId: latin, headword: habitare, meaning: demeurer }, { dictId: latin, headword: habere, meaning: avoir }]
  synonyms: [vivre, résider, demeurer, loger]
  family: [habitant, habitation, habitat, cohabiter, inhabité]
- headword: habitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Chose que tu fais souvent sans y penser, comme te brosser les dents le soir.
    2: Façon d'agir que l'on prend en répétant souvent la même chose.
    3: Manière d'être ou d'agir acquise par la répétition.
    4: Disposition acquise qui rend l'action facile et presque automatique, mais émousse l'attention et le sentiment.
    5: Conduite fixée par la répétition. Elle est individuelle, quand la « coutume » est collective, et ne devient « routine » que lorsqu'on en déplore la monotonie.
    6: Disposition née de la répétition. En théorie de la connaissance, Hume en fait la source de notre croyance à la causalité, la conjonction constante de deux faits nous portant à attendre l'un après l'autre.
    7: Manière d'agir acquise, d'abord complexion du corps, conformément au latin habitudo. Le mot a hérité de la réflexion antique sur la seconde nature, où Ravaisson voit la volonté se changer en spontanéité.
  childExample: Léo a la mauvaise habitude de se ronger les ongles.
  example: Comme à son habitude, elle est arrivée dix minutes en avance.
  otherSenses:
    - { minLevel: 1, text: "« D'habitude », presque toujours, le plus souvent." }
    - { minLevel: 2, text: "Aisance que donne une longue pratique." }
  plainEtymology: Vient d'un mot latin qui veut dire « manière d'être ».
  etymology: Emprunté au latin habitudo, « manière d'être, état du corps », de la famille de habere, « avoir ».
  etymons: [{ dictId: latin, headword: habitudo, meaning: manière d'être }, { dictId: latin, headword: habere, meaning: avoir }]
  synonyms: [coutume, routine, usage]
  family: [habituer, habituel, habituellement, inhabituel]
- headword: haïr
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Détester très fort, comme la méchante reine déteste Blanche-Neige.
    2: Détester quelqu'un au point de lui vouloir du mal.
    3: Éprouver une hostilité profonde pour quelqu'un, une vive aversion pour quelque chose.
    4: Vouer à quelqu'un une aversion violente et durable, qui attache à lui autant que le ferait l'amour.
    5: Avoir en haine. Le verbe a gardé une gravité que « détester » a perdue, et reconnaît à son objet une importance que « mépriser » lui refuse.
    6: Vouloir le mal d'autrui. Dans l'analyse aristotélicienne des passions, on peut haïr toute une catégorie d'hommes et souhaiter sa disparition, tandis que la colère vise un individu et s'apaise avec le temps.
    7: Détester. Ce verbe francique, au h aspiré, a remplacé le latin odisse ; nié, il fournit dans la bouche de Chimène l'exemple scolaire de la litote.
  childExample: Jalouse de sa beauté, la reine se mit à haïr Blanche-Neige.
  example: Après s'être tant aimés, ils en sont venus à se haïr mortellement.
  plainEtymology: Vient d'un verbe des Francs, cousin de l'anglais « to hate ».
  etymology: D'un verbe francique de même sens, apparenté à l'allemand hassen et à l'anglais to hate.
  synonyms: [détester, exécrer, abhorrer]
  childSynonyms: [détester]
  family: [haine, haineux, haïssable]
- headword: haut
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui monte loin vers le ciel, comme une tour ou une montagne.
    2: Qui est grand de la base au sommet, ou placé loin du sol.
    3: Qui a une dimension verticale importante ou occupe une position élevée.
    4: Qui domine ce qui l'entoure et suggère par là le prestige ou la supériorité.
    5: Étendu ou situé vers le sommet ; au figuré, supérieur en rang ou en intensité. Pour la taille, il se dit des choses, et « grand » des personnes ; il reçoit volontiers un complément de mesure.
    6: Élevé, donc proche de la source. En géographie, qualifie la partie d'une région située en amont ; en histoire, la phase la plus ancienne d'une période, comme le haut Moyen Âge.
    7: Élevé. Le latin altus, qui signifiait aussi « profond », a reçu un h aspiré au contact du francique ; sa double valeur transparaît encore dans « haute mer ».
  childExample: Ce mur est trop haut, je ne vois pas par-dessus.
  example: Le mont Blanc est le plus haut sommet des Alpes.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Partie d'une chose qui est le plus loin du sol ; sommet." }
    - { partOfSpeech: adverb, minLevel: 1, text: "Loin du sol ; d'une voix forte." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Vêtement qui couvre le buste." }
    - { minLevel: 2, text: "Fort, aigu ou supérieur, en parlant d'un son, d'une température, d'un rang." }
  plainEtymology: Vient du latin « altus », que l'on retrouve dans « altitude ».
  etymology: Du latin altus, « élevé, profond », avec un h dû à un mot francique de même sens.
  etymons: [{ dictId: latin, headword: altus, meaning: élevé }]
  synonyms: [élevé, grand]
  family: [hauteur, hausser, hautain, hautement]
  forms: [haute]
- headword: héros
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦸
  levels:
    1: Personne très courageuse que tout le monde admire, comme un pompier qui sauve un enfant.
    2: Personne qui a accompli des exploits ou montré un très grand courage.
    3: Celui qui se distingue par une bravoure ou un dévouement exceptionnels.
    4: Être d'exception qui risque sa vie pour une cause, et en qui une communauté reconnaît ses valeurs.
    5: Homme illustre par son courage ; par extension, personnage central d'un récit, même médiocre. Il se signale par l'action, comme le « martyr » par ce qu'il endure.
    6: Dans la religion grecque, mort illustre, souvent né d'un dieu et d'une mortelle, qui reçoit un culte près de son tombeau et protège la cité.
    7: Demi-dieu, puis homme de grande valeur, enfin protagoniste, que le roman moderne dépouille de toute grandeur. Son h est aspiré, à la différence de celui d'« héroïne » et d'« héroïsme ».
  childExample: Le pompier qui a sauvé le bébé des flammes est un vrai héros.
  example: Jean Moulin est honoré comme un héros de la Résistance.
  otherSenses:
    - { minLevel: 1, text: "Personnage principal d'une histoire ou d'un film." }
    - { minLevel: 3, text: "Dans la mythologie, demi-dieu ou homme aux exploits légendaires." }
  plainEtymology: Vient d'un mot grec qui désignait un grand guerrier ou un demi-dieu.
  etymology: Emprunté au latin heros, du grec ἥρως, « chef de guerre, demi-dieu ».
  etymons: [{ dictId: latin, headword: heros, meaning: demi-dieu }, { dictId: greek, headword: ἥρως, meaning: demi-dieu }]
  synonyms: [brave, preux]
  childSynonyms: [brave]
  family: [héroïque, héroïsme, antihéros]
  forms: [héroïne]
- headword: heure
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🕐
  levels:
    1: Le temps que met la grande aiguille pour faire le tour de l'horloge.
    2: Durée de soixante minutes.
    3: Unité de temps égale à la vingt-quatrième partie du jour.
    4: Division du jour qui sert à mesurer une durée comme à fixer un moment, et règle la vie sociale.
    5: Vingt-quatrième partie du jour ; au figuré, moment décisif ou époque présente. Le mot réunit la durée et le repère, que l'allemand sépare en Stunde et Uhr.
    6: En métrologie, unité valant 3 600 secondes, admise à côté du Système international ; l'heure légale d'un pays se définit par un décalage avec le temps universel coordonné.
    7: Division du jour, d'un mot grec qui désignait la saison. Douzième de la journée solaire chez les Romains, elle variait avec les mois ; l'horloge mécanique en a imposé la durée constante.
  childExample: Il y a soixante minutes dans une heure.
  example: Le métro est bondé à l'heure de pointe.
  otherSenses:
    - { minLevel: 1, text: "Moment de la journée indiqué par une montre." }
    - { minLevel: 1, text: "Moment prévu pour faire quelque chose." }
    - { minLevel: 2, text: "« Tout à l'heure », dans un moment, ou il y a un moment." }
  plainEtymology: Vient du latin « hora », que l'on retrouve dans « horaire ».
  etymology: Du latin hora, emprunté au grec ὥρα, « saison, division du temps ».
  etymons: [{ dictId: latin, headword: hora, meaning: heure }, { dictId: greek, headword: ὥρα, meaning: saison }]
  family: [horaire, horloge, demi-heure]
- headword: heureux
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😄
  levels:
    1: Qui se sent très bien et a le cœur plein de joie.
    2: Qui éprouve du bonheur, qui est très content.
    3: Qui jouit du bonheur ou ressent une vive satisfaction.
    4: Pleinement satisfait de son sort, d'une manière plus profonde et plus durable que dans le simple plaisir.
    5: Qui connaît le bonheur ; d'une chose, favorable ou bien trouvée. Dit un état, que « joyeux » extériorise, et dépasse « content », borné à un désir satisfait.
    6: Dont la vie est accomplie. Dans l'éthique d'Aristote, est tel celui qui agit selon la vertu durant une vie entière, pourvu que les biens extérieurs ne lui fassent pas défaut.
    7: Qui a du bonheur, d'abord « favorisé par le sort », de l'ancien « heur », issu d'augurium. Le sens est passé de la chance extérieure au sentiment intime, sans rapport avec « heure ».
  childExample: Mon chien remue la queue, il est heureux de me revoir.
  example: Enceinte de six mois, elle attend un heureux événement.
  otherSenses:
    - { minLevel: 2, text: "Qui a de la chance ; qui est favorable." }
    - { minLevel: 4, text: "Réussi, bien trouvé, en parlant d'un choix ou d'une formule." }
  plainEtymology: Vient du vieux mot « heur », qui voulait dire « chance ».
  etymology: Dérivé de heur, « chance », issu du latin augurium, « présage ».
  etymons: [{ dictId: latin, headword: augurium, meaning: présage }]
  synonyms: [content, ravi, comblé, joyeux]
  family: [bonheur, malheureux, heureusement, bienheureux]
  forms: [heureuse]
- headword: histoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📖
  levels:
    1: Ce que l'on raconte, avec des personnages et des aventures, comme le soir avant de dormir.
    2: Récit d'événements vrais ou inventés.
    3: Récit d'une suite d'actions ou d'événements, réels ou imaginaires.
    4: Suite d'événements ordonnée d'un début à une fin, racontée pour divertir, instruire ou donner sens au passé.
    5: Récit, vrai ou fictif, alors que le « conte » s'avoue imaginaire. Employé absolument, le mot désigne le passé humain et sa connaissance critique, distincte de la « mémoire ».
    6: En narratologie, chez Genette, enchaînement des événements racontés, par opposition au récit, le discours qui les rapporte, et à la narration, l'acte qui produit ce discours.
    7: Récit des faits, d'abord « enquête » chez Hérodote. Le mot en vient à nommer les événements eux-mêmes, puis, au XVIIIe siècle, le devenir de l'humanité pensé comme un processus unique.
  childExample: Chaque soir, papa me raconte une histoire avant de dormir.
  example: La prise de la Bastille est une date majeure de l'histoire de France.
  otherSenses:
    - { minLevel: 1, text: "Tout ce qui s'est passé autrefois ; matière qui étudie ce passé." }
    - { minLevel: 2, text: "Mensonge, propos inventé pour tromper." }
    - { register: familiar, minLevel: 2, text: "Surtout au pluriel, ennuis, complications ou disputes." }
  plainEtymology: Vient d'un mot grec qui veut dire « enquête ».
  etymology: Emprunté au latin historia, du grec ἱστορία, « enquête », puis « récit ».
  etymons: [{ dictId: latin, headword: historia, meaning: récit }, { dictId: greek, headword: ἱστορία, meaning: enquête }]
  synonyms: [récit, conte, anecdote]
  family: [historien, historique, préhistoire, historiette]
- headword: homme
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👨
  levels:
    1: Grande personne que devient un garçon en grandissant.
    2: Personne adulte de sexe masculin.
    3: Être humain adulte de sexe masculin ; au sens large, tout être humain.
    4: Adulte de sexe masculin, auquel la tradition associe des attentes de force et de responsabilité.
    5: Adulte masculin, opposé à « femme » et à « enfant », ou membre de l'espèce, opposé à « animal ». L'ambiguïté fait souvent préférer « être humain » dans le second sens.
    6: Individu masculin ou, en paléoanthropologie, tout représentant du genre Homo, primate bipède apparu en Afrique il y a plus de deux millions d'années, dont sapiens est la seule espèce actuelle.
    7: Le latin homo, « être humain », apparenté à humus, a absorbé le sens de vir, « individu masculin ». Son accusatif a donné le nom français, et son nominatif le pronom « on ».
  childExample: Le petit garçon a grandi, c'est maintenant un homme.
  example: Ce riche homme d'affaires dirige trois sociétés.
  otherSenses:
    - { minLevel: 1, text: "L'être humain en général, femmes et enfants compris." }
    - { minLevel: 3, text: "Soldat ou ouvrier placé sous les ordres d'un chef." }
  plainEtymology: Vient d'un mot latin qui veut dire « être humain ».
  etymology: Du latin homo, « être humain », par son accusatif hominem.
  etymons: [{ dictId: latin, headword: homo, meaning: être humain }]
  synonyms: [monsieur, individu]
  family: [humain, bonhomme, hommage, homicide]
- headword: honnête
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui ne vole pas, ne triche pas et ne ment pas.
    2: Qui ne cherche pas à tromper les autres ni à prendre leurs biens.
    3: Qui respecte la morale et la loi, notamment en matière d'argent et de parole donnée.
    4: Qui refuse de tirer avantage d'une tromperie, même lorsque personne ne le saurait.
    5: Droit dans sa conduite ; d'une chose, simplement convenable. Moins fort qu'« intègre », qui suppose la résistance à la corruption, et plus large que « sincère », limité à l'expression.
    6: Conforme au bien et aux bienséances. En histoire littéraire, l'honnête homme est l'idéal mondain du XVIIe siècle, cultivé sans pédanterie, mesuré et soucieux de plaire.
    7: Probe, d'abord « honorable ». L'honestum de Cicéron était le bien moral, confronté à l'utile ; devenu qualité de société à l'âge classique, l'adjectif s'est resserré ensuite sur la probité.
  childExample: Lina est honnête, elle a rendu le porte-monnaie qu'elle avait trouvé.
  example: Un commerçant honnête ne triche jamais sur le poids.
  otherSenses:
    - { minLevel: 3, text: "Convenable, satisfaisant sans être remarquable." }
  plainEtymology: Vient d'un mot latin de la famille d'« honneur ».
  etymology: Emprunté au latin honestus, « honorable », dérivé de honor, « honneur ».
  etymons: [{ dictId: latin, headword: honestus, meaning: honorable }, { dictId: latin, headword: honor, meaning: honneur }]
  synonyms: [intègre, loyal, droit, probe]
  childSynonyms: [loyal, franc]
  family: [honnêteté, honnêtement, malhonnête]
- headword: honneur
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Fierté de bien se conduire, comme un chevalier qui tient toujours sa promesse.
    2: Sentiment de mériter le respect des autres et de soi-même.
    3: Dignité morale qui pousse à agir de façon à conserver sa propre estime et celle d'autrui.
    4: Exigence de dignité, personnelle ou familiale, que l'affront blesse et que l'on place parfois au-dessus de la vie.
    5: Dignité que l'on se doit, plus intérieure que la « réputation ». Le pluriel désigne les distinctions sociales, si bien qu'on peut perdre l'un en recherchant les autres.
    6: Souci du rang et de l'estime. Dans la théorie politique de Montesquieu, c'est le principe de la monarchie, comme la vertu est celui de la république et la crainte celui du despotisme.
    7: Dignité reconnue. Magistrature à Rome, fief au Moyen Âge, il s'est intériorisé en code nobiliaire, défendu par le duel, avant de reculer devant l'idée d'une dignité égale pour tous.
  childExample: Je te donne ma parole d'honneur que je dis la vérité.
  example: Elle met un point d'honneur à payer ses dettes sans retard.
  otherSenses:
    - { minLevel: 2, text: "Marque de respect ou d'admiration accordée à quelqu'un." }
    - { minLevel: 2, text: "« En l'honneur de », pour fêter quelqu'un ou quelque chose." }
    - { minLevel: 4, text: "Au pluriel, titres et fonctions qui donnent du prestige." }
  plainEtymology: Vient d'un mot latin qui veut dire « marque de respect ».
  etymology: Du latin honor, « considération, charge publique ».
  etymons: [{ dictId: latin, headword: honor, meaning: considération }]
  synonyms: [dignité, fierté, réputation]
  family: [honorer, honorable, déshonneur, honorifique]
- headword: honte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😳
  levels:
    1: Ce que tu ressens quand tu rougis et veux te cacher après une bêtise.
    2: Sentiment pénible d'avoir mal agi ou d'être ridicule.
    3: Sentiment d'abaissement causé par une faute ou par le jugement d'autrui.
    4: Souffrance de se voir diminué sous le regard des autres, même sans avoir rien fait de mal.
    5: Sentiment d'indignité ; par métonymie, ce qui déshonore. Elle atteint ce que l'on est, tandis que la « culpabilité » et le « remords » portent sur ce que l'on a fait.
    6: Conscience pénible de soi devant autrui. Dans la phénoménologie de Sartre, l'homme surpris à regarder par une serrure découvre en elle qu'il est un objet pour une autre conscience.
    7: D'abord déshonneur public, celui qu'on inflige en honnissant, puis sentiment qui y répond. Le mot a aussi dit la pudeur, sens que conservent « éhonté » et « fausse honte ».
  childExample: Surpris en train de tricher, il est devenu rouge de honte.
  example: Il n'y a aucune honte à demander de l'aide.
  otherSenses:
    - { minLevel: 2, text: "Chose scandaleuse, qui déshonore." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « mépris, moquerie ».
  etymology: D'un mot francique signifiant « mépris, déshonneur », de la même famille que honnir.
  synonyms: [humiliation, confusion, gêne]
  childSynonyms: [gêne]
  family: [honteux, honteusement, éhonté]
- headword: hôpital
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏥
  levels:
    1: Grand bâtiment où des médecins soignent les malades et les blessés.
    2: Établissement où l'on soigne et opère les malades, de jour comme de nuit.
    3: Établissement, le plus souvent public, équipé pour examiner, traiter et héberger des patients.
    4: Lieu de soins ouvert à tous, où se côtoient la naissance, la souffrance et la mort.
    5: Établissement de soins. L'usage français l'oppose à la « clinique », généralement privée, et à l'ancien « hospice », qui recueillait vieillards et indigents sans viser leur guérison.
    6: Établissement de santé assurant l'accueil permanent des patients. En France, les centres hospitaliers universitaires, créés en 1958, y réunissent trois missions, le soin, l'enseignement et la recherche.
    7: D'abord maison charitable pour pèlerins et pauvres, puis lieu d'enfermement au XVIIe siècle, ce doublet savant d'« hôtel » ne désigne que tardivement une institution vouée aux soins médicaux.
  childExample: L'ambulance emmène le blessé à l'hôpital.
  example: Elle est infirmière aux urgences d'un grand hôpital public.
  plainEtymology: Vient d'un mot latin qui désignait un lieu où l'on accueille des hôtes.
  etymology: Emprunté au latin hospitalis, « destiné aux hôtes », dérivé de hospes, « hôte ».
  etymons: [{ dictId: latin, headword: hospitalis, meaning: destiné aux hôtes }, { dictId: latin, headword: hospes, meaning: hôte }]
  synonyms: [clinique]
  family: [hospitalier, hospitaliser, hospitalisation, hôte]
  forms: [hôpitaux]
- headword: horrible
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😱
  levels:
    1: Qui fait très peur ou dégoûte, comme un monstre dans un cauchemar.
    2: Qui provoque une grande peur ou un grand dégoût.
    3: Qui inspire l'horreur par sa laideur ou sa cruauté.
    4: Qui soulève une répulsion presque physique, où l'effroi se mêle à l'indignation.
    5: Qui fait horreur ; par hyperbole, très laid ou très mauvais. Il ajoute le dégoût à la crainte, alors que « terrible » peut s'accompagner de respect.
    6: Qui révulse. En poétique, Aristote écarte de la tragédie le spectacle seulement monstrueux, et la bienséance classique relègue l'horrible en coulisses, en le confiant au récit.
    7: Qui épouvante, littéralement « qui fait se hérisser ». Le latin horrere nommait la réaction du poil, comme le rappelle « horripiler » ; l'usage en a tiré un simple superlatif du désagréable.
  childExample: J'ai fait un horrible cauchemar, plein de monstres gluants.
  example: Les jurés ont frémi de dégoût au récit de cet horrible crime.
  otherSenses:
    - { minLevel: 1, text: "Très laid, très mauvais ou très pénible." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avoir les poils qui se dressent ».
  etymology: Emprunté au latin horribilis, de horrere, « se hérisser, frissonner ».
  etymons: [{ dictId: latin, headword: horribilis, meaning: effrayant }, { dictId: latin, headword: horrere, meaning: se hérisser }]
  synonyms: [affreux, atroce, épouvantable, abominable]
  family: [horreur, horriblement, horrifier]
- headword: hôtel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏨
  levels:
    1: Grande maison où l'on paie pour dormir dans une chambre quand on voyage.
    2: Établissement qui loue des chambres aux voyageurs.
    3: Établissement commercial qui loge une clientèle de passage dans des chambres meublées.
    4: Lieu d'hébergement payant, où l'on trouve le confort d'un domicile sans ses attaches.
    5: Maison qui loge des voyageurs, plus urbaine que l'« auberge » et plus anonyme que la « pension ». Le mot nomme aussi le siège de certaines institutions.
    6: Lieu d'hébergement ou, en histoire de l'architecture, demeure urbaine d'un grand personnage. L'hôtel particulier parisien place son corps de logis entre cour et jardin, à l'écart de la rue.
    7: Logis, en ancien français, puis résidence seigneuriale et édifice public. En prenant ce nom prestigieux, les auberges de qualité ont rendu au doublet d'« hôpital » sa vocation première, recevoir des hôtes.
  childExample: En voyage, nous avons dormi dans une chambre d'hôtel.
  example: Elle a réservé deux nuits dans un hôtel trois étoiles.
  otherSenses:
    - { minLevel: 2, text: "« Hôtel de ville », mairie." }
    - { minLevel: 3, text: "« Hôtel particulier », grande et riche demeure située en ville." }
  plainEtymology: Vient d'un mot latin qui désignait la chambre des invités.
  etymology: Du bas latin hospitale, « chambre d'hôte », neutre de hospitalis, de hospes, « hôte ».
  etymons: [{ dictId: latin, headword: hospitalis, meaning: destiné aux hôtes }, { dictId: latin, headword: hospes, meaning: hôte }]
  synonyms: [auberge, pension, hôtellerie]
  family: [hôte, hôtelier, hôtellerie, hôtesse]
- headword: humain
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui concerne les femmes, les hommes et les enfants, et pas les bêtes ni les robots.
    2: Qui appartient à notre espèce ou qui la concerne.
    3: Propre à l'homme en tant qu'espèce, ou composé d'hommes et de femmes.
    4: Qui porte la marque de notre condition, dans sa grandeur comme dans ses faiblesses.
    5: Propre à l'homme, par opposition à l'animal, au divin ou à la machine. Il a deux contraires, « non humain » quand il classe, « inhumain » quand il loue la bonté.
    6: Relatif à l'homme. En ergonomie, le facteur humain désigne la part de la perception, de la fatigue et de la décision des opérateurs dans la sûreté d'un système.
    7: Propre à l'homme. Le latin humanus signifiait aussi « bienveillant » et « cultivé », comme si l'appartenance à l'espèce restait à accomplir ; « humanitaire » et « humanités » se partagent cet héritage.
  childExample: Le squelette du corps humain compte plus de deux cents os.
  example: Tout être humain a droit au respect de sa dignité.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Une personne, homme, femme ou enfant." }
    - { minLevel: 2, text: "Bon et compréhensif, sensible à la souffrance des autres." }
  plainEtymology: Vient d'un mot latin de la même famille que « homme ».
  etymology: Emprunté au latin humanus, « propre à l'homme, bienveillant », apparenté à homo.
  etymons: [{ dictId: latin, headword: humanus, meaning: propre à l'homme }, { dictId: latin, headword: homo, meaning: être humain }]
  family: [humanité, humanitaire, inhumain, humanisme]
  forms: [humaine]
- headword: idée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 💡
  levels:
    1: Ce qui te vient dans la tête quand tu réfléchis, comme un nouveau jeu à essayer.
    2: Pensée, projet ou solution qui vient à l'esprit.
    3: Représentation que l'esprit se fait d'une chose, réelle ou possible.
    4: Contenu de pensée, du simple aperçu à la conception élaborée, que l'on oppose volontiers aux faits.
    5: Représentation mentale ; au pluriel, opinions. Moins rigoureuse que le « concept », qui se définit, elle est plus abstraite que l'« image », qui garde des traits sensibles.
    6: Objet de la pensée. Chez Kant, concept de la raison auquel ne répond aucune expérience, tels l'âme, le monde et Dieu, et qui oriente la connaissance sans l'étendre.
    7: D'un mot grec désignant l'aspect visible, Platon fit la forme intelligible, indépendante de nous. Descartes et Locke l'installent dans l'esprit comme représentation, d'où procède le sens ordinaire de pensée.
  childExample: J'ai une idée ! Et si on construisait une cabane ?
  example: Je n'ai pas la moindre idée de l'endroit où sont mes clés.
  otherSenses:
    - { minLevel: 2, text: "Opinion, façon de voir les choses." }
    - { minLevel: 2, text: "Connaissance rapide et approximative, aperçu." }
  plainEtymology: Vient d'un mot grec qui veut dire « forme que l'on voit ».
  etymology: Emprunté au latin idea, du grec ἰδέα, « aspect, forme », de la racine qui signifie « voir ».
  etymons: [{ dictId: latin, headword: idea, meaning: modèle des choses }, { dictId: greek, headword: ἰδέα, meaning: forme visible }]
  synonyms: [pensée, notion, concept]
  childSynonyms: [pensée]
  family: [idéal, idéologie, idéaliser, idéaliste]
