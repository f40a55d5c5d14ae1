- headword: abeille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐝
  levels:
    1: Petit insecte qui vole de fleur en fleur et fabrique du miel.
    2: Insecte qui vit en groupe dans une ruche et produit le miel et la cire.
    3: Insecte velu à quatre ailes, muni d'un dard, qui récolte le nectar et le pollen et que l'on élève pour son miel.
    4: Insecte social producteur de miel, devenu l'image du travail assidu au service de la collectivité.
    5: Insecte butineur qui fait le miel et, au figuré, personne laborieuse. Elle nourrit ses larves de pollen, alors que la guêpe chasse pour les siennes.
    6: En entomologie, hyménoptère qui vit de nectar et de pollen. L'espèce domestique forme des colonies pérennes, mais la plupart des quelque vingt mille espèces sont solitaires.
    7: L'insecte à miel sert de modèle politique depuis l'Antiquité, qui lui prêtait un roi. Son nom occitan a évincé l'ancien français « ef », trop érodé, cas d'école étudié par Gilliéron.
  childExample: Une abeille rentre à la ruche, les pattes pleines de pollen.
  example: Malgré son voile, l'apiculteur a été piqué par une abeille.
  plainEtymology: Vient d'un mot latin qui veut dire « petite abeille ».
  etymology: De l'ancien occitan abelha, issu du latin apicula, diminutif de apis, « abeille ».
  etymons: [{ dictId: latin, headword: apicula, meaning: petite abeille }, { dictId: latin, headword: apis, meaning: abeille }]
  family: [apiculteur, apiculture]
- headword: aboyer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🐕
  levels:
    1: Faire « ouaf ouaf », comme le chien quand on sonne à la porte.
    2: Pousser son cri, quand on parle du chien.
    3: Émettre les cris brefs et répétés qui sont propres au chien.
    4: Donner de la voix, en parlant d'un chien, pour alerter, menacer ou réclamer ; suggère un bruit sec et insistant.
    5: Crier, en parlant du chien ; au figuré, parler avec hargne. « Japper » se dit d'un cri plus aigu, « hurler » d'une plainte prolongée.
    6: En éthologie, produire en série des vocalisations courtes et explosives, comportement rare chez le loup adulte et très développé chez le chien domestique.
    7: Ce verbe imitatif du cri du chien a supplanté le latin latrare. La vènerie en a tiré « aux abois », dit du cerf cerné par la meute, puis de quiconque est sans recours.
  childExample: Mon gros chien se met à aboyer dès que le facteur arrive.
  example: On entendait au loin aboyer les chiens de garde de la ferme.
  otherSenses:
    - { minLevel: 3, text: "Crier d'une voix dure et furieuse, par exemple pour donner des ordres." }
  plainEtymology: Vient d'un très vieux mot qui imitait le cri du chien.
  etymology: De l'ancien français abaier, formation imitative du latin populaire, apparentée à baubari, « japper ».
  etymons: [{ dictId: latin, headword: baubari, meaning: japper }]
  synonyms: [japper]
  family: [aboiement, aboyeur, abois]
- headword: addition
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ➕
  levels:
    1: Calcul où l'on met des nombres ensemble, comme deux billes plus trois billes.
    2: Opération qui sert à ajouter des nombres pour trouver leur total.
    3: Opération arithmétique, notée par le signe plus, qui donne la somme de plusieurs termes.
    4: Réunion de plusieurs quantités en une seule ; évoque un simple cumul, où les éléments ne se transforment pas.
    5: Opération qui ajoute des nombres et, par extension, fait de joindre une chose à une autre. Le mot nomme le calcul, tandis que « somme » en nomme le résultat.
    6: En algèbre, loi qui associe à deux éléments leur somme ; sur les nombres usuels, elle est associative, commutative et admet zéro pour élément neutre.
    7: D'abord simple ajout, notamment à un texte, le terme s'est spécialisé pour le calcul d'une somme, que l'arithmétique de Peano définit par récurrence à partir de la notion de successeur.
  childExample: Pour calculer 25 plus 17, je pose une addition.
  example: Une retenue oubliée dans cette addition a faussé la somme.
  otherSenses:
    - { minLevel: 2, text: "Note qui indique le prix à payer au restaurant ou au café." }
    - { minLevel: 3, text: "Fait d'ajouter une chose à une autre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « ajouter ».
  etymology: Du latin additio, « ajout », dérivé de addere, « ajouter ».
  etymons: [{ dictId: latin, headword: additio, meaning: ajout }, { dictId: latin, headword: addere, meaning: ajouter }]
  synonyms: [somme, totalisation]
  family: [additionner, additionnel, additif]
- headword: agneau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐑
  levels:
    1: Bébé mouton à la laine toute douce.
    2: Petit de la brebis et du bélier.
    3: Jeune mouton âgé de moins d'un an.
    4: Petit de la brebis, figure traditionnelle de la douceur et de l'innocence sans défense.
    5: Jeune mouton et, au figuré, être inoffensif. Il évoque la candeur de la victime, là où « mouton » évoque la docilité de celui qui suit.
    6: En zootechnie, ovin de moins de douze mois, né après cinq mois de gestation ; il est dit « de lait » tant qu'il n'est pas sevré.
    7: Le petit de la brebis, immolé lors de la Pâque juive, devient dans l'Évangile de Jean une figure du Christ ; La Fontaine en fait l'innocent que la force condamne.
  childExample: La brebis lèche son agneau qui vient de naître.
  example: Le berger nourrit au biberon un agneau rejeté par sa mère.
  otherSenses:
    - { minLevel: 2, text: "Viande du jeune mouton." }
    - { minLevel: 3, text: "Personne très douce, incapable de méchanceté." }
  plainEtymology: Vient d'un mot latin qui désignait le tout petit mouton.
  etymology: Du latin agnellus, diminutif de agnus, « agneau », par l'ancien français agnel.
  etymons: [{ dictId: latin, headword: agnellus, meaning: petit agneau }, { dictId: latin, headword: agnus, meaning: agneau }]
  family: [agnelet, agneler, agnelage]
  forms: [agneaux, agnelle]
- headword: aigle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦅
  levels:
    1: Très grand oiseau au bec crochu, qui chasse au-dessus des montagnes.
    2: Grand oiseau de proie qui chasse le jour et voit de très loin.
    3: Rapace diurne de grande envergure, aux serres puissantes, dont le nid s'appelle une aire.
    4: Grand rapace au vol élevé et à la vue perçante, tenu pour le roi des oiseaux et associé à la domination.
    5: Grand oiseau de proie et, au figuré, esprit supérieur. Chasseur, il jouit d'un prestige refusé au vautour, que son régime de charognard voue aux emplois péjoratifs.
    6: En ornithologie, nom de plusieurs grands rapaces accipitridés ; ceux du genre Aquila se reconnaissent à leurs pattes emplumées jusqu'aux doigts.
    7: Rapace attribué à Jupiter, il fut l'enseigne des légions puis l'emblème des empires qui se réclamaient de Rome. Le genre féminin du latin subsiste en héraldique.
  childExample: Un aigle royal plane au-dessus de la montagne.
  example: Serres en avant, un aigle fondit sur la marmotte et l'emporta vers son aire.
  otherSenses:
    - { gender: feminine, minLevel: 4, text: "Figure de ce rapace sur un blason ou sur une enseigne militaire." }
  plainEtymology: Vient de « aquila », le nom latin de cet oiseau.
  etymology: Du latin aquila, « aigle », peut-être par l'ancien occitan aigla.
  etymons: [{ dictId: latin, headword: aquila, meaning: aigle }]
  family: [aiglon, aquilin]
- headword: aile
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪽
  levels:
    1: Partie du corps que l'oiseau ou le papillon agite pour voler.
    2: Partie du corps qui permet aux oiseaux, aux chauves-souris et à beaucoup d'insectes de voler.
    3: Chacun des organes du vol, disposés par paires chez certains animaux.
    4: Organe du vol, qui évoque tantôt l'élan et la liberté, tantôt la protection donnée aux petits.
    5: Organe du vol et, par analogie, partie latérale d'un ensemble, opposée au corps ou au centre. L'« aileron » n'en est que l'extrémité.
    6: En anatomie comparée, surface portante servant au vol ; membre antérieur modifié chez l'oiseau, expansion du thorax chez l'insecte, elle illustre la convergence évolutive.
    7: Le latin appliquait déjà le nom de l'organe du vol aux flancs d'une armée. Dans le Phèdre, Platon en dote l'âme pour figurer son pouvoir de s'élever.
  childExample: Le pigeon ne peut plus voler, il a une aile cassée.
  example: Le cygne s'endormit, la tête glissée sous son aile.
  otherSenses:
    - { minLevel: 1, text: "Grande partie plate de chaque côté d'un avion." }
    - { minLevel: 2, text: "Chacun des grands bras qui tournent sur un moulin à vent." }
    - { minLevel: 3, text: "Partie située sur le côté d'un bâtiment, d'une armée ou d'une équipe." }
    - { minLevel: 3, text: "Partie de la carrosserie qui entoure une roue." }
  plainEtymology: Vient du mot latin « ala », qui avait le même sens.
  etymology: Du latin ala, « aile ».
  etymons: [{ dictId: latin, headword: ala, meaning: aile }]
  family: [ailé, aileron, ailier, ailette]
- headword: alphabet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔤
  levels:
    1: Toutes les lettres rangées dans l'ordre, de A à Z.
    2: Liste des lettres qui servent à écrire une langue.
    3: Ensemble des lettres notant les sons d'une langue, classées dans un ordre convenu.
    4: Série fixe de lettres dont le petit nombre suffit, par combinaison, à écrire tous les mots.
    5: Système de lettres et, par extension, code qui les transpose, comme le morse. Il note des consonnes et des voyelles, là où un syllabaire note des syllabes entières.
    6: En linguistique, écriture dont les signes correspondent en principe à des phonèmes ; la théorie des langages étend le terme à tout ensemble fini de symboles.
    7: Ce répertoire ordonné de lettres est d'origine sémitique ; en adaptant le modèle consonantique phénicien, les Grecs y notèrent les voyelles et gardèrent des noms de lettres pour eux dénués de sens.
  childExample: Notre alphabet compte vingt-six lettres.
  example: Avant de lire le russe, il faut apprendre son alphabet.
  plainEtymology: Vient du nom des deux premières lettres grecques, alpha et bêta.
  etymology: Du bas latin alphabetum, formé d'après le grec ἄλφα et βῆτα, noms des deux premières lettres.
  etymons: [{ dictId: latin, headword: alphabetum, meaning: alphabet }, { dictId: greek, headword: ἄλφα, meaning: alpha }, { dictId: greek, headword: βῆτα, meaning: bêta }]
  family: [alphabétique, alphabétiser, analphabète]
- headword: âne
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🫏
  levels:
    1: Animal aux longues oreilles qui fait « hi-han ».
    2: Cousin du cheval, plus petit, aux longues oreilles, qui sert souvent à porter des charges.
    3: Mammifère domestique de la famille des équidés, à grandes oreilles, dont le cri est le braiment.
    4: Bête de somme à longues oreilles, sobre et endurante, à laquelle on prête injustement sottise et entêtement.
    5: Équidé de bât et, au figuré, ignorant. Il forme une espèce à part entière, contrairement au mulet, né de son croisement avec une jument.
    6: En archéozoologie, équidé à longues oreilles domestiqué en Afrique, avant le cheval ; son adaptation à l'aridité en fit le porteur des premières caravanes.
    7: Humble parent du cheval, il incarne à la fois la bêtise et la simplicité évangélique, d'Apulée à la monture des Rameaux ; celui qu'on attribue à Buridan figure l'impossibilité de choisir.
  childExample: Dans le pré, un âne dresse ses longues oreilles et fait hi-han.
  example: Chargé de deux paniers, son âne s'arrêta net et se mit à braire.
  otherSenses:
    - { minLevel: 2, text: "Personne ignorante ou têtue." }
  plainEtymology: Vient du latin « asinus » ; l'accent remplace un ancien s.
  etymology: Du latin asinus, « âne », par l'ancien français asne.
  etymons: [{ dictId: latin, headword: asinus, meaning: âne }]
  synonyms: [baudet, bourricot]
  family: [ânon, ânerie, ânier, ânonner]
  forms: [ânesse]
- headword: applaudir
  partOfSpeech: verb
  minLevel: 2
  emoji: 👏
  levels:
    1: Taper dans ses mains pour dire bravo.
    2: Frapper des mains pour montrer qu'on a aimé quelque chose.
    3: Battre des mains en signe d'approbation, d'admiration ou d'encouragement.
    4: Saluer publiquement par des battements de mains, que l'enthousiasme soit sincère ou de pure convenance.
    5: Battre des mains pour approuver ; construit avec « à », adhérer pleinement à une idée. « Acclamer » suppose des cris plutôt qu'un geste.
    6: Pour la sociologie des publics, marquer son approbation des mains selon un rite appris ; s'en abstenir entre les mouvements d'une symphonie est une norme tardive.
    7: Approuver en frappant des mains, comme y invitait le « plaudite » final des comédies latines. La même racine donne « plausible », d'abord digne d'approbation, et « exploser », d'un verbe signifiant huer.
  childExample: À la fin du spectacle, on tape des mains pour applaudir.
  example: Le public se leva pour applaudir la pianiste à tout rompre.
  otherSenses:
    - { minLevel: 4, text: "Approuver entièrement une décision ou une initiative." }
  plainEtymology: Vient d'un verbe latin qui veut dire « battre des mains ».
  etymology: Du latin applaudere, composé de plaudere, « frapper, battre des mains ».
  etymons: [{ dictId: latin, headword: applaudere, meaning: applaudir }, { dictId: latin, headword: plaudere, meaning: battre des mains }]
  synonyms: [ovationner, acclamer]
  family: [applaudissement, applaudimètre]
- headword: araignée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🕷️
  levels:
    1: Petite bête à huit pattes qui tisse une toile pour attraper les mouches.
    2: Petit animal à huit pattes qui fabrique des fils de soie et mange des insectes.
    3: Animal invertébré à quatre paires de pattes, muni de crochets à venin et d'organes qui produisent de la soie.
    4: Petit prédateur fileur de soie, objet de peurs tenaces et image de la patience qui tend ses pièges.
    5: Arthropode fileur et, par analogie, objet à branches rayonnantes. Ses huit pattes et son absence d'antennes la séparent des insectes, avec lesquels l'usage la confond.
    6: En zoologie, arachnide au corps divisé en céphalothorax et abdomen, pourvu de chélicères et de filières ; de nombreuses espèces chassent sans toile.
    7: Le mot désigna la toile avant de passer à l'animal qui la file, jadis nommé « aragne ». Ovide fait naître celui-ci d'Arachné, tisseuse punie d'avoir rivalisé avec Minerve.
  childExample: Une araignée tisse sa toile au coin de la fenêtre.
  example: Immobile au centre de sa toile, une araignée guettait la moindre vibration.
  otherSenses:
    - { minLevel: 3, text: "« Araignée de mer » : grand crabe épineux aux longues pattes." }
  plainEtymology: Vient d'un mot latin qui désignait à la fois cette bête et sa toile.
  etymology: Dérivé de l'ancien français araigne, du latin aranea, « araignée, toile d'araignée ».
  etymons: [{ dictId: latin, headword: aranea, meaning: araignée }]
- headword: ardoise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Pierre gris foncé, plate et fine, qui couvre certains toits.
    2: Roche sombre que l'on fend en plaques minces pour couvrir les maisons.
    3: Roche gris bleuté, imperméable, qui se sépare en feuillets et sert de matériau de toiture.
    4: Pierre feuilletée aux reflets bleus, dont les toits donnent leur caractère à l'Anjou, à la Bretagne et aux Ardennes.
    5: Roche débitée en plaques et, par métonymie, tablette à écrire, puis dette qu'on y notait. Elle est taillée, alors que la tuile est moulée et cuite.
    6: En pétrographie, roche à grain très fin issue d'argiles faiblement métamorphisées ; l'alignement de ses minéraux sous la pression crée la schistosité qui permet de la fendre.
    7: Cette pierre de couverture porte un nom propre à la France du Nord. Du Bellay, en la préférant au marbre romain dans Les Regrets, en fit l'emblème du pays natal.
  childExample: Cette maison bretonne a un toit gris en ardoise.
  example: Le couvreur fixe chaque ardoise bleutée à l'aide d'un crochet.
  otherSenses:
    - { minLevel: 1, text: "Petite plaque sur laquelle on écrit en classe et qu'on efface ensuite." }
    - { minLevel: 4, register: familiar, text: "Somme que l'on doit à un commerçant." }
  plainEtymology: Ce mot vient peut-être de la langue des Gaulois.
  etymology: Origine incertaine, peut-être gauloise ; le mot est d'abord propre au nord de la France.
  family: [ardoisé, ardoisier, ardoisière]
- headword: armoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Grand meuble avec des portes, où l'on range les habits.
    2: Meuble haut et fermé qui sert à ranger le linge ou les vêtements.
    3: Meuble de rangement vertical, fermé par des battants et garni d'étagères ou d'une penderie.
    4: Haut meuble à battants, souvent massif, associé à l'ordre domestique et au linge de famille.
    5: Meuble haut et clos ; dite « à glace », elle désigne plaisamment une personne de forte carrure. Elle se déplace, alors que le placard tient au mur.
    6: En histoire du mobilier, rangement vertical à vantaux qui supplante peu à peu le coffre à l'époque moderne ; dans les campagnes, elle recevait le trousseau de la mariée.
    7: Ce meuble fermé tient son nom du latin arma, pris au sens d'ustensiles. Dans les monastères, l'armarium abritait les livres ; Bachelard y voit un espace de l'intimité.
  childExample: Je range mes pulls dans la grande armoire de ma chambre.
  example: Les draps brodés s'empilaient dans une armoire normande.
  plainEtymology: Vient d'un mot latin qui désignait un meuble où ranger les outils.
  etymology: Du latin armarium, « meuble de rangement », de arma, « ustensiles, armes ».
  etymons: [{ dictId: latin, headword: armarium, meaning: meuble de rangement }, { dictId: latin, headword: arma, meaning: armes }]
  family: [arme]
- headword: arroser
  partOfSpeech: verb
  minLevel: 2
  emoji: 💦
  levels:
    1: Verser de l'eau sur les plantes pour qu'elles poussent.
    2: Mouiller quelque chose en répandant de l'eau dessus.
    3: Répandre un liquide, en pluie ou en jet, sur une plante, un sol ou une surface.
    4: Mouiller en versant un liquide, le plus souvent par un soin régulier, parfois par jeu ou par maladresse.
    5: Répandre de l'eau sur quelque chose ; au figuré, distribuer largement argent ou projectiles. « Irriguer » suppose un réseau, « asperger » une projection de gouttes.
    6: En horticulture, apporter l'eau qui compense l'évapotranspiration ; des apports copieux et espacés favorisent un enracinement plus profond que des apports légers et fréquents.
    7: Proprement « couvrir de rosée », le verbe a perdu cette délicatesse pour dire tout apport de liquide, jusqu'au fleuve qui traverse un pays et au vin qui accompagne un repas.
  childExample: La terre est sèche, il faut arroser les fleurs.
  example: Pendant la sécheresse, il est interdit d'arroser les pelouses.
  otherSenses:
    - { minLevel: 3, text: "Traverser une ville ou une région, en parlant d'un cours d'eau." }
    - { minLevel: 3, register: familiar, text: "Fêter un événement en buvant un verre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « couvrir de rosée ».
  etymology: D'un verbe du latin populaire formé sur ros, « rosée ».
  etymons: [{ dictId: latin, headword: ros, meaning: rosée }]
  synonyms: [asperger, mouiller, irriguer]
  family: [arrosoir, arrosage, arroseur, rosée]
- headword: arrosoir
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Sorte de seau à long bec pour donner de l'eau aux fleurs.
    2: Récipient avec une poignée et un long bec, qui sert à verser de l'eau sur les plantes.
    3: Ustensile de jardinage muni d'une anse et d'un tube, souvent terminé par une pomme percée de trous.
    4: Récipient portatif qui verse l'eau en pluie, emblème d'un jardinage patient, fait à la main.
    5: Récipient à bec pour abreuver les plantes ; au figuré, image d'aides dispersées entre tous. Contrairement à l'arroseur, relié à une conduite, il se remplit et se porte.
    6: En horticulture, réservoir manuel à écoulement par gravité, dont la pomme divise le jet afin de ne pas déplacer les semis ni tasser la terre.
    7: Nom d'instrument en -oir du vase à mouiller les cultures. Hofmannsthal, dans la Lettre de Lord Chandos, fait de cet humble objet l'occasion d'une révélation qui excède le langage.
  childExample: Je remplis mon arrosoir pour donner à boire aux tomates.
  example: Le jardinier incline son arrosoir et une pluie fine tombe sur les semis.
  plainEtymology: Vient du verbe « arroser », cousin du mot « rosée ».
  etymology: Dérivé d'arroser, qui remonte au latin ros, « rosée ».
  etymons: [{ dictId: latin, headword: ros, meaning: rosée }]
  family: [arroser, arrosage, arroseur]
- headword: assiette
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍽️
  levels:
    1: Objet rond posé devant toi à table, dans lequel tu manges.
    2: Pièce de vaisselle, plate ou creuse, où chacun met sa nourriture.
    3: Récipient individuel peu profond, à large bord, dans lequel on sert les aliments.
    4: Pièce de vaisselle réservée à un seul convive, qui représente volontiers l'alimentation de tous les jours.
    5: Récipient où mange un convive et, par métonymie, son contenu. Elle est individuelle, tandis que le plat circule entre tous.
    6: Dans l'histoire des arts de la table, pièce individuelle composée d'un bassin et d'une aile, qui remplace à partir de la Renaissance le tranchoir médiéval.
    7: D'abord manière d'être assis ou posé, le mot a désigné la place à table, puis le service, enfin la vaisselle de chacun. Le sens premier survit en équitation et en fiscalité.
  childExample: Papa me sert de la purée dans mon assiette.
  example: Le serveur déposa une assiette de porcelaine entre le couteau et la fourchette.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "« Ne pas être dans son assiette » : ne pas se sentir bien." }
    - { minLevel: 4, text: "Équilibre d'un cavalier en selle, d'un navire ou d'un avion." }
    - { minLevel: 5, text: "Base sur laquelle on calcule un impôt ou une cotisation." }
  plainEtymology: Ce cousin du verbe « asseoir » désignait autrefois la place de chacun à table.
  etymology: D'un participe du latin populaire signifiant « assise », rattaché à assidere, « être assis auprès ».
  etymons: [{ dictId: latin, headword: assidere, meaning: être assis auprès }]
  family: [assiettée, asseoir, assise]
- headword: automne
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍂
  levels:
    1: Saison où les feuilles des arbres jaunissent et tombent.
    2: Saison qui vient après l'été et avant l'hiver.
    3: Saison qui va de fin septembre à fin décembre dans l'hémisphère Nord et où les jours raccourcissent.
    4: Saison des dernières récoltes et des feuilles mortes, teintée de mélancolie dans la poésie.
    5: Saison qui suit l'été ; au figuré, maturité proche du déclin. « Arrière-saison » en retient surtout les derniers beaux jours.
    6: En astronomie, saison bornée dans l'hémisphère Nord par l'équinoxe de septembre et le solstice de décembre ; les météorologues la font commencer dès le premier septembre.
    7: Saison de l'abondance et des vendanges chez les Latins, ce passage vers l'hiver devient, de Lamartine à Verlaine, un paysage intérieur. Le nom a longtemps hésité entre les deux genres.
  childExample: En automne, nous ramassons des feuilles mortes et des châtaignes.
  example: Chaque automne, les érables du Québec virent au rouge.
  plainEtymology: Vient du latin « autumnus », dont il a gardé le m, qu'on ne prononce pas.
  etymology: Emprunté au latin autumnus, « automne ».
  etymons: [{ dictId: latin, headword: autumnus, meaning: automne }]
  synonyms: [arrière-saison]
  family: [automnal]
- headword: baguette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🪄
  levels:
    1: Petit bâton tout fin, comme celui des fées.
    2: Bâton mince et léger que l'on tient à la main.
    3: Tige fine, souvent en bois, servant à montrer, à frapper un tambour ou à diriger des musiciens.
    4: Mince bâton tenu en main, souvent signe d'autorité ou instrument d'un pouvoir merveilleux.
    5: Bâton menu et, par analogie de forme, pain allongé ou moulure. Elle prolonge le geste, alors que la canne soutient le corps.
    6: En direction d'orchestre, tige légère qui amplifie le mouvement de la main et précise la battue ; son usage se généralise au XIXe siècle.
    7: Italianisme de la Renaissance, le nom de ce fin bâton a repris bien des emplois de « verge », insigne d'office ou outil de magicien ; son application au pain s'impose au XXe siècle.
  childExample: La fée agite sa baguette magique.
  example: Le chef leva sa baguette et l'orchestre fit silence.
  otherSenses:
    - { minLevel: 1, text: "Pain long et mince à la croûte dorée." }
    - { minLevel: 2, text: "Chacun des deux bâtonnets avec lesquels on mange dans plusieurs pays d'Asie." }
  plainEtymology: Vient d'un mot italien qui veut dire « petit bâton ».
  etymology: De l'italien bacchetta, « petit bâton », qui remonte probablement au latin baculum, « bâton ».
  etymons: [{ dictId: latin, headword: baculum, meaning: bâton }]
  synonyms: [badine, bâtonnet]
  childSynonyms: [bâton]
- headword: bâiller
  partOfSpeech: verb
  minLevel: 1
  emoji: 🥱
  levels:
    1: Ouvrir grand la bouche sans le vouloir, quand on a sommeil.
    2: Respirer en ouvrant la bouche malgré soi, parce qu'on est fatigué ou qu'on s'ennuie.
    3: Inspirer profondément et involontairement, la bouche grande ouverte, sous l'effet de la fatigue, de la faim ou de l'ennui.
    4: Ouvrir largement la bouche par réflexe, ce qui trahit en société la lassitude ou le désintérêt.
    5: Ouvrir involontairement la bouche ; pour une chose, être mal fermée. À distinguer de « bayer », rester bouche bée, et du vieux verbe « bailler », donner.
    6: En physiologie, enchaîner une ample inspiration, un étirement des mâchoires et une expiration brève ; ce comportement stéréotypé, contagieux chez l'adulte, s'observe déjà chez le fœtus.
    7: Parent de « béer », le verbe dit l'ouverture réflexe de la bouche ; Chateaubriand, qui l'emploie transitivement à propos de sa vie, en fait le geste même de l'ennui romantique.
  childExample: J'ai tellement sommeil que je n'arrête pas de bâiller.
  example: Ce discours interminable le faisait bâiller à s'en décrocher la mâchoire.
  otherSenses:
    - { minLevel: 3, text: "Être entrouvert ou mal ajusté, en parlant d'une porte ou d'un vêtement." }
  plainEtymology: Vient d'un verbe latin qui veut dire « ouvrir la bouche ».
  etymology: Du latin tardif bataculare, dérivé d'un verbe populaire signifiant « être ouvert », qui a aussi donné béer.
  etymons: [{ dictId: latin, headword: bataculare, meaning: bâiller }]
  family: [bâillement, entrebâiller, bâillon]
- headword: balançoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Siège pendu à deux cordes, pour s'amuser à aller en avant et en arrière.
    2: Jeu de plein air fait d'un siège suspendu qui va et vient.
    3: Siège accroché à un portique ou à une branche, sur lequel on oscille par jeu.
    4: Siège suspendu dont le va-et-vient évoque l'enfance, l'insouciance et un léger vertige.
    5: Siège oscillant ou planche à bascule ; au figuré, alternance sans progrès. « Escarpolette », vieilli, ne désigne que le modèle suspendu.
    6: En mécanique, siège suspendu assimilable à un pendule, dont l'occupant amplifie les oscillations en déplaçant son centre de masse au bon rythme ; c'est l'exemple classique de la résonance.
    7: Ce siège oscillant, lié à un rite dans l'Athènes antique, devient motif galant chez Fragonard ; Caillois le range parmi les jeux de vertige, qu'il nomme ilinx.
  childExample: Pousse-moi plus fort sur la balançoire, je veux monter très haut !
  example: Deux cordes et une planche suffirent pour suspendre une balançoire au tilleul.
  otherSenses:
    - { minLevel: 1, text: "Longue planche où deux enfants montent et descendent chacun à leur tour." }
  plainEtymology: Vient du verbe « balancer », formé sur le mot « balance ».
  etymology: Dérivé de balancer, de balance, qui remonte au latin tardif bilanx, « à deux plateaux ».
  etymons: [{ dictId: latin, headword: bilanx, meaning: à deux plateaux }]
  synonyms: [escarpolette]
  family: [balancer, balance, balancement, balancier]
- headword: baleine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐋
  levels:
    1: Énorme animal de la mer qui remonte souffler et respirer à la surface.
    2: Très grand animal marin qui respire de l'air et allaite son petit.
    3: Mammifère marin géant dont la bouche est garnie de fanons qui retiennent sa nourriture.
    4: Cétacé géant, longtemps vu comme un monstre, aujourd'hui symbole de la protection des océans.
    5: Grand cétacé et, par métonymie, tige flexible jadis taillée dans ses fanons. Elle filtre l'eau, alors que le cachalot possède des dents.
    6: En zoologie, cétacé du groupe des mysticètes, filtreur de krill et de petits poissons ; le rorqual bleu, qui approche trente mètres, est le plus lourd des animaux actuels.
    7: Ce géant marin fut classé parmi les poissons jusqu'à ce que Linné le range chez les mammifères en 1758. La tradition l'identifie au grand poisson qui engloutit Jonas.
  childExample: La baleine bleue est le plus gros animal du monde.
  example: Une baleine à bosse souffla tout près du navire avant de plonger.
  otherSenses:
    - { minLevel: 3, text: "Tige flexible qui tend la toile d'un parapluie ou renforce un vêtement." }
  plainEtymology: Vient de « balaena », le nom que les Romains lui donnaient.
  etymology: Du latin balaena, apparenté au grec φάλαινα, de même sens.
  etymons: [{ dictId: latin, headword: balaena, meaning: baleine }, { dictId: greek, headword: φάλαινα, meaning: baleine }]
  family: [baleineau, baleinier, baleinière]
- headword: ballon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⚽
  levels:
    1: Grosse balle pleine d'air qu'on lance ou qu'on tape avec le pied.
    2: Grosse balle gonflée, ronde ou ovale, utilisée dans des jeux et des sports.
    3: Enveloppe de cuir ou de plastique remplie d'air, que les joueurs se disputent dans les sports d'équipe.
    4: Grosse balle gonflée dont la forme, ronde ou ovale, suffit à évoquer le football ou le rugby.
    5: Balle de jeu gonflée et, par analogie, aérostat ou récipient sphérique. Il est plus volumineux que la balle, qui tient d'ordinaire dans la main.
    6: En technologie sportive, vessie sous pression logée dans une enveloppe ; sa rotation en vol incurve sa trajectoire, phénomène connu sous le nom d'effet Magnus.
    7: Le nom de cette grosse balle garde la valeur augmentative du suffixe italien -one, alors que -on diminue souvent en français. Il s'étend aux aérostats dès les premiers vols de 1783.
  childExample: D'un grand coup de pied, Léa envoie le ballon dans le but.
  example: Le demi de mêlée introduit le ballon entre les deux packs.
  otherSenses:
    - { minLevel: 1, text: "Petit sac de caoutchouc coloré qu'on gonfle pour une fête." }
    - { minLevel: 2, text: "Engin qui s'élève dans le ciel grâce à de l'air chaud ou à un gaz léger." }
    - { minLevel: 3, text: "Récipient arrondi, tel qu'un vase de chimie ou un réservoir d'eau chaude." }
  plainEtymology: Vient d'un mot italien qui veut dire « grosse balle ».
  etymology: D'une forme régionale de l'italien pallone, augmentatif de palla, « balle ».
  synonyms: [balle]
  family: [balle, ballonner, ballonnet]
- headword: banane
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍌
  levels:
    1: Fruit long et courbé dont on enlève la peau jaune.
    2: Fruit allongé des pays chauds, à peau épaisse et à chair tendre.
    3: Fruit tropical oblong, à pulpe farineuse et sucrée, qui pousse en grappes appelées régimes.
    4: Fruit tropical à peau jaune, autrefois denrée exotique, devenu l'un des plus ordinaires de nos tables.
    5: Fruit arqué qui prête son nom à une coiffure, à une sacoche et au sourire. Elle se mange crue, tandis que le plantain, plus riche en amidon, se cuit.
    6: En botanique, baie d'une herbe géante du genre Musa ; les variétés de dessert, sans graines, sont multipliées par clonage, ce qui les expose aux épidémies.
    7: Domestiqué entre l'Asie du Sud-Est et la Nouvelle-Guinée, ce fruit porte un nom africain transmis par les Portugais. Son commerce en Amérique centrale a inspiré l'expression « république bananière ».
  childExample: Le singe épluche une banane bien jaune.
  example: Il détacha du régime la banane la plus mûre.
  otherSenses:
    - { minLevel: 2, text: "Petit sac que l'on attache autour de la taille." }
  plainEtymology: Vient d'un mot d'Afrique rapporté par les marins portugais.
  etymology: Du portugais banana, emprunté à une langue de la côte occidentale de l'Afrique.
  family: [bananier, bananeraie]
- headword: bavard
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🗣️
  levels:
    1: Qui parle tout le temps, même quand la maîtresse demande le silence.
    2: Qui aime beaucoup parler et a du mal à se taire.
    3: Qui parle abondamment, souvent de choses sans importance.
    4: Qui parle plus qu'il ne faut ; le reproche va de l'indulgence amusée à l'agacement.
    5: Qui parle trop ou, pour une œuvre, qui se perd en longueurs. Le mot blâme, alors que « loquace » constate et qu'« éloquent » fait l'éloge.
    6: En critique dramatique ou cinématographique, qualifie une œuvre où la parole surabonde et explique ce que l'action ou l'image suffirait à montrer.
    7: Celui qui parle sans mesure, type déjà peint par Théophraste, tire son nom français de « bave », qui désignait au Moyen Âge le babil autant que la salive.
  childExample: Mon voisin de classe est si bavard qu'il parle même pendant la dictée.
  example: Le chauffeur, très bavard, nous raconta sa vie durant tout le trajet.
  otherSenses:
    - { minLevel: 2, text: "Qui ne sait pas garder un secret." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui parle beaucoup." }
  plainEtymology: Vient de « bave », qui désignait aussi autrefois le gazouillis des bébés.
  etymology: Dérivé de bave, au sens ancien de « babil », avec le suffixe péjoratif -ard.
  synonyms: [loquace, volubile, prolixe]
  childSynonyms: [causant]
  family: [bavarder, bavardage, bave]
  forms: [bavarde]
- headword: bec
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Bouche dure et pointue des oiseaux.
    2: Partie dure de la tête d'un oiseau, avec laquelle il attrape sa nourriture.
    3: Organe corné et saillant, formé de deux mâchoires sans dents, qui constitue la bouche des oiseaux.
    4: Bouche cornée de l'oiseau, à la fois outil et arme, dont la forme révèle le régime alimentaire.
    5: Bouche cornée des oiseaux et, par analogie, extrémité en pointe. Appliqué familièrement à l'être humain, il est plaisant là où « gueule » est grossier.
    6: En anatomie, ensemble des mâchoires osseuses de l'oiseau et de leur étui de kératine ; ses variations chez les pinsons des Galápagos illustrent la sélection naturelle.
    7: Ce nom gaulois de la bouche des oiseaux, signalé par Suétone, a évincé le latin rostrum. Il nourrit toute une phraséologie de la parole, de la querelle au silence imposé.
  childExample: Le merle tient un ver dans son bec jaune.
  example: Le héron harponna un poisson de son long bec.
  otherSenses:
    - { minLevel: 2, text: "Partie en pointe d'un récipient, par où l'on verse." }
    - { minLevel: 2, text: "Bout d'une flûte ou d'une clarinette, dans lequel on souffle." }
  plainEtymology: Vient d'un mot gaulois que les Romains ont adopté.
  etymology: Du latin beccus, « bec », pris au gaulois.
  etymons: [{ dictId: latin, headword: beccus, meaning: bec }]
  family: [becquée, becqueter, bécasse]
- headword: beurre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧈
  levels:
    1: Pâte jaune faite avec la crème du lait, qu'on étale sur les tartines.
    2: Aliment gras que l'on obtient en battant la crème du lait.
    3: Matière grasse alimentaire, solide au frais, tirée de la crème par barattage.
    4: Corps gras tiré du lait, base de la cuisine du nord de la France et signe proverbial d'aisance.
    5: Graisse de la crème barattée et, dans les locutions, profit. Son origine laitière le distingue de la margarine, aujourd'hui faite surtout d'huiles végétales.
    6: En science des aliments, émulsion d'eau dans la matière grasse laitière, obtenue par inversion de phase de la crème ; il contient au moins 80 % de lipides.
    7: Cette graisse du lait, que Grecs et Romains tenaient pour un remède ou une nourriture de barbares, dessine face à l'huile d'olive une durable frontière culinaire en Europe.
  childExample: J'étale du beurre sur ma tartine avant de mettre la confiture.
  example: La fermière battait la crème dans la baratte pour en faire du beurre.
  otherSenses:
    - { minLevel: 3, text: "Pâte grasse tirée de certaines plantes, comme le cacao ou la cacahuète." }
  plainEtymology: Vient d'un mot grec qui veut dire « fromage de vache ».
  etymology: Du latin butyrum, pris au grec βούτυρον, de βοῦς, « vache », et τυρός, « fromage ».
  etymons: [{ dictId: latin, headword: butyrum, meaning: beurre }, { dictId: greek, headword: βούτυρον, meaning: beurre }, { dictId: greek, headword: βοῦς, meaning: vache }, { dictId: greek, headword: τυρός, meaning: fromage }]
  family: [beurrer, beurrier, babeurre]
- headword: bibliothèque
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 📚
  levels:
    1: Endroit plein de livres que l'on peut lire ou emprunter.
    2: Salle ou bâtiment où des livres sont classés pour être lus ou prêtés.
    3: Établissement qui conserve une collection de livres et la met à la disposition des lecteurs.
    4: Lieu de conservation et de consultation des livres, perçu comme la mémoire d'une société.
    5: Lieu, meuble ou collection de livres, par métonymies successives. On y consulte et on y emprunte, tandis que la librairie vend.
    6: En sciences de l'information, institution qui constitue, catalogue et communique des collections de documents ; ses fonds sont choisis, alors que les archives résultent d'une activité.
    7: Ce nom savant du dépôt de livres a évincé « librairie », qu'employait encore Montaigne. D'Alexandrie à la Babel de Borges, il porte le rêve d'un savoir total.
  childExample: J'ai emprunté trois albums à la bibliothèque.
  example: Les étudiants révisent en silence dans la salle de lecture de la bibliothèque.
  otherSenses:
    - { minLevel: 1, text: "Meuble à étagères où l'on range les livres." }
    - { minLevel: 3, text: "Ensemble des livres que possède une personne." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « livre » et « coffre ».
  etymology: Du latin bibliotheca, pris au grec βιβλιοθήκη, de βιβλίον, « livre », et θήκη, « coffre ».
  etymons: [{ dictId: latin, headword: bibliotheca, meaning: bibliothèque }, { dictId: greek, headword: βιβλιοθήκη, meaning: dépôt de livres }, { dictId: greek, headword: βιβλίον, meaning: livre }, { dictId: greek, headword: θήκη, meaning: coffre }]
  family: [bibliothécaire, bibliographie, bibliophile]
- headword: biche
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Animal de la forêt aux pattes fines, qui est la maman du faon.
    2: Femelle du cerf, qui n'a pas de bois sur la tête.
    3: Femelle adulte du cerf, ruminant sauvage qui vit en harde dans les forêts.
    4: Femelle du cerf, qui évoque la grâce craintive et la douceur du regard.
    5: Femelle du cerf et, familièrement, terme d'affection. On la confond souvent avec la chevrette, femelle du chevreuil, pourtant bien plus petite.
    6: En écologie, femelle du cerf élaphe ; elle vit en groupes matriarcaux menés par une bête expérimentée et ne met bas d'ordinaire qu'un faon par an.
    7: La femelle du cerf est, par son nom, la « bête » par excellence. De celle de Cérynie aux bêtes blanches des lais médiévaux, sa poursuite entraîne le chasseur vers le merveilleux.
  childExample: Le cerf, la biche et leur faon traversent la clairière.
  example: Attirée par le brame du cerf, une biche sortit du sous-bois.
  plainEtymology: Vient d'un mot latin qui veut dire tout simplement « bête ».
  etymology: D'une forme populaire du latin bestia, « bête », par l'ancien français bisse.
  etymons: [{ dictId: latin, headword: bestia, meaning: bête }]
  family: [bichette, pied-de-biche]
- headword: bille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Petite boule de verre qu'on fait rouler pour jouer à la récréation.
    2: Petite boule dure que l'on pousse du doigt pour en toucher une autre.
    3: Petite sphère de verre, de terre cuite ou d'acier utilisée dans des jeux d'adresse.
    4: Petite sphère à jouer, que les écoliers gagnent, échangent et amassent comme un trésor.
    5: Petite sphère pleine ; au pluriel et au figuré, mise que l'on place dans une affaire ou que l'on en retire. Elle est plus menue que la boule.
    6: En mécanique, petite sphère calibrée, en acier ou en céramique, qui roule entre deux bagues et réduit le frottement en supprimant presque tout glissement.
    7: Cette petite boule à jouer, sans lien sûr avec la pièce de bois homonyme, a fourni à Piaget le terrain de son enquête sur la conscience de la règle chez l'enfant.
  childExample: D'une pichenette, je fais rouler ma bille en verre jusqu'au trou.
  example: Il a gardé une bille d'agate gagnée jadis dans la cour de l'école.
  otherSenses:
    - { minLevel: 2, text: "Petite boule de métal dans la pointe d'un stylo ou dans un mécanisme." }
    - { minLevel: 3, text: "Boule du jeu de billard." }
    - { minLevel: 4, text: "Tronçon de tronc d'arbre destiné à être scié." }
  plainEtymology: Vient peut-être d'un mot des Francs qui voulait dire « dé ».
  etymology: Peut-être d'un mot francique signifiant « dé à jouer ». Le nom de la pièce de bois vient du gaulois.
- headword: bisou
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 1
  emoji: 😘
  levels:
    1: Ce que tu fais en posant tes lèvres sur la joue de quelqu'un que tu aimes.
    2: Petit baiser donné pour montrer sa tendresse.
    3: Baiser affectueux, dans le langage des enfants et entre proches.
    4: Baiser léger et tendre ; le mot suppose l'intimité et garde une couleur enfantine.
    5: Baiser tendre et, par extension, formule pour prendre congé d'un proche. Il est plus intime que la « bise », qui peut n'être qu'un salut.
    6: En linguistique, nom hypocoristique du baiser ; en fin de message, il perd sa référence au geste et sert de marqueur de clôture et de proximité.
    7: Ce nom familier du baiser, répandu au XXe siècle, porte le suffixe affectif -ou, fréquent dans les parlers méridionaux ; il est passé du langage adressé aux enfants à celui des adultes.
  childExample: Maman me fait un bisou sur la joue avant d'éteindre.
  example: Du bout des lèvres, il déposa un bisou sur le front du bébé.
  plainEtymology: Vient du mot « bise », avec une terminaison qui le rend plus tendre.
  etymology: Dérivé de bise, de biser, variante régionale de baiser, du latin basiare, « embrasser ».
  etymons: [{ dictId: latin, headword: basiare, meaning: embrasser }]
  synonyms: [baiser, bise, bécot]
  family: [bise, baiser]
- headword: bonbon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍬
  levels:
    1: Petite chose très sucrée et colorée que l'on suce ou que l'on croque.
    2: Petite friandise faite avec du sucre et un parfum.
    3: Confiserie de la taille d'une bouchée, dure ou molle, à base de sucre aromatisé.
    4: Petite sucrerie mangée par pur plaisir, associée à l'enfance et à la récompense.
    5: Menue confiserie dont le nom qualifie aussi un rose un peu mièvre. Il est toujours sucré, tandis que « friandise » convient à tout petit mets délicat.
    6: En confiserie, article de sucre et de sirop de glucose dont la température de cuisson fixe la teneur en eau, donc la texture, du fondant au vitreux.
    7: Né au début du XVIIe siècle d'un redoublement enfantin, le nom de cette sucrerie a suivi le sort du sucre, du luxe de cour au produit de masse.
  childExample: Je suce un bonbon à la fraise.
  example: En plein concert, sa voisine déplia bruyamment le papier d'un bonbon à la menthe.
  plainEtymology: C'est le mot « bon » dit deux fois, comme le font les petits.
  etymology: Redoublement enfantin de bon, du latin bonus.
  etymons: [{ dictId: latin, headword: bonus, meaning: bon }]
  synonyms: [sucrerie, confiserie, friandise]
  family: [bonbonnière, bon]
- headword: bondir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire tout à coup un grand saut, comme un chat sur une souris.
    2: Sauter brusquement, avec beaucoup d'élan.
    3: S'élever ou s'élancer d'un saut vif et soudain.
    4: S'élancer d'une détente subite, avec une idée d'énergie longtemps contenue.
    5: Sauter vivement ; au figuré, réagir avec violence ou augmenter d'un coup. Il implique un élan, là où « sursauter » ne dit qu'une secousse involontaire.
    6: En biomécanique, se propulser dans les airs par une extension rapide des membres, souvent en restituant l'énergie élastique emmagasinée dans les tendons.
    7: Le verbe signifiait « retentir » en ancien français ; il est passé du son qui se répercute au corps qui saute, par un transfert de l'ouïe à la vue.
  childExample: Le chat se ramasse sur ses pattes, prêt à bondir sur la souris.
  example: Nous avons vu un chamois bondir de rocher en rocher.
  otherSenses:
    - { minLevel: 3, text: "Réagir vivement sous l'effet de l'indignation ou de la surprise." }
    - { minLevel: 3, text: "Augmenter brusquement, en parlant d'un prix ou d'un chiffre." }
  plainEtymology: Vient d'un mot latin qui désignait un bruit qui résonne.
  etymology: D'un dérivé populaire du latin bombire, « bourdonner, résonner », de bombus, « bruit sourd ».
  etymons: [{ dictId: latin, headword: bombire, meaning: bourdonner }, { dictId: latin, headword: bombus, meaning: bruit sourd }]
  synonyms: [sauter, élancer]
  family: [bond, rebondir, rebond, rebondissement]
- headword: bouclier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🛡️
  levels:
    1: Grande plaque que le chevalier tient devant lui pour arrêter les coups.
    2: Plaque de bois ou de métal portée au bras pour se protéger au combat.
    3: Arme défensive que l'on tient d'un bras afin de parer les coups et les projectiles.
    4: Plaque protectrice du combattant, symbole de la défense comme le glaive l'est de l'attaque.
    5: Arme défensive portative et, au figuré, toute protection interposée. Terme générique, il englobe l'écu du chevalier et le grand pavois du fantassin.
    6: En histoire militaire, arme défensive dont la forme commande la tactique ; celui de l'hoplite, large et rond, couvrait en partie son voisin et soudait la phalange.
    7: D'abord adjectif dans « escu bocler », l'écu muni d'une bosse centrale, le mot a fini par nommer seul l'arme défensive, par une ellipse comparable à celle qui a produit « sanglier ».
  childExample: Le guerrier lève son bouclier pour arrêter les flèches.
  example: Le légionnaire tenait son glaive d'une main et son bouclier de l'autre.
  otherSenses:
    - { minLevel: 3, text: "Ce qui protège contre un danger, comme un blindage ou une mesure publique." }
    - { minLevel: 5, text: "En géologie, vaste région stable formée de roches très anciennes." }
  plainEtymology: Vient de « boucle », ancien nom de la bosse placée au milieu de cette arme.
  etymology: De l'ancien français escu bocler, « écu à bosse », de boucle, issu du latin buccula, « petite joue, bosse de bouclier ».
  etymons: [{ dictId: latin, headword: buccula, meaning: petite joue }]
  synonyms: [écu, pavois]
  family: [boucle]
- headword: boue
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Terre toute mouillée qui colle aux bottes après la pluie.
    2: Mélange mou et collant de terre et d'eau.
    3: Terre ou poussière détrempée qui forme une pâte sur le sol.
    4: Terre gorgée d'eau, où l'on s'enlise et se salit ; elle évoque la misère ou la souillure.
    5: Terre détrempée et, au figuré, déshonneur. Elle couvre les chemins, alors que la vase repose au fond des eaux ; « fange » en est l'équivalent littéraire.
    6: En sédimentologie, mélange d'eau et de particules très fines, argiles et limons ; le génie sanitaire étend le terme aux résidus de l'épuration des eaux.
    7: Ce nom gaulois de la terre détrempée désigna aussi les immondices des rues, d'où « éboueur ». Baudelaire en fait la matière vile que le poète change en or.
  childExample: Après la pluie, le cochon se roule dans la boue.
  example: Le chemin était si détrempé que la voiture s'enlisa dans la boue.
  otherSenses:
    - { minLevel: 3, text: "« Traîner quelqu'un dans la boue » : salir sa réputation." }
  plainEtymology: Vient d'un mot gaulois qui désignait sans doute la saleté.
  etymology: D'un mot gaulois que l'on rapproche du gallois baw, « saleté ».
  synonyms: [gadoue, fange, bourbe]
  childSynonyms: [gadoue]
  family: [boueux, éboueur, garde-boue]
- headword: bougie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🕯️
  levels:
    1: Bâton de cire qu'on allume, par exemple sur un gâteau d'anniversaire.
    2: Bâton de cire traversé par une mèche qui éclaire en brûlant.
    3: Moyen d'éclairage formé d'une mèche enrobée de cire, de stéarine ou de paraffine.
    4: Cylindre de cire à mèche, dont la flamme évoque aujourd'hui la fête, l'intimité ou le recueillement.
    5: Luminaire de cire et, par métonymie, année d'âge. Elle fut longtemps un luxe, face à la chandelle de suif, fumeuse et malodorante.
    6: En physique de la combustion, bloc de cire dont la mèche aspire par capillarité le combustible fondu ; sa flamme doit son éclat jaune à des suies incandescentes.
    7: Ce luminaire porte le nom du port algérien qui exportait une cire fine au Moyen Âge ; le mot est passé de la ville à la matière, puis à l'objet.
  childExample: Pour son premier anniversaire, bébé souffle une bougie.
  example: Pendant la panne, la cire d'une bougie coulait lentement sur la table.
  otherSenses:
    - { minLevel: 3, text: "Pièce d'un moteur à essence qui produit l'étincelle." }
  plainEtymology: Vient du nom d'une ville d'Algérie qui vendait de la cire.
  etymology: De Bougie, nom français de Béjaïa, port d'Algérie d'où l'on importait de la cire.
  synonyms: [chandelle]
  family: [bougeoir]
- headword: boulanger
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥖
  levels:
    1: Personne qui fait cuire le pain et les croissants pour les vendre.
    2: Personne dont le métier est de fabriquer et de vendre du pain.
    3: Artisan qui pétrit, façonne et cuit le pain, puis le vend dans sa boutique.
    4: Artisan du pain, figure familière du quartier ou du village, connu pour travailler avant l'aube.
    5: Celui qui fait et vend le pain. Son art repose sur la fermentation des pâtes, celui du pâtissier sur les préparations sucrées ; son apprenti est le mitron.
    6: En droit français, appellation réservée au professionnel qui assure lui-même pétrissage, fermentation, façonnage et cuisson du pain sur le lieu de vente, sans congélation.
    7: Venu du picard, ce nom du fabricant de pain a évincé « talemelier » et « fournier ». Sous l'Ancien Régime, le métier était étroitement surveillé, la paix publique dépendant des subsistances.
  childExample: Le boulanger sort les baguettes chaudes de son four.
  example: Dès quatre heures, le boulanger pétrit la pâte dans son fournil.
  plainEtymology: Vient d'un vieux mot du Nord qui désignait celui qui fait des pains ronds.
  etymology: De l'ancien picard boulenc, « fabricant de pains ronds », d'origine germanique.
  family: [boulangerie, boulange]
  forms: [boulangère]
- headword: bourgeon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Petite boule sur une branche, d'où sortent les feuilles au printemps.
    2: Petite pousse fermée qui donnera des feuilles ou des fleurs.
    3: Renflement d'une tige qui contient, à l'état d'ébauche, un rameau, des feuilles ou des fleurs.
    4: Pousse encore close d'un végétal, signe du renouveau et promesse de ce qui va éclore.
    5: Ébauche d'une pousse et, par image, chose à son tout début. Le terme est général, alors que « bouton » se dit surtout de la fleur à venir.
    6: En botanique, méristème entouré d'ébauches foliaires et souvent d'écailles ; celui du sommet freine la croissance des autres, phénomène appelé dominance apicale.
    7: La jeune pousse doit son nom au duvet qui la couvre parfois. Le mot s'est étendu dès le Moyen Âge aux boutons du visage, bien plus tard aux ébauches d'organes de l'embryon.
  childExample: Sur la branche, un bourgeon s'ouvre et laisse sortir une petite feuille.
  example: Le gel d'avril n'a pas épargné un seul bourgeon de la vigne.
  plainEtymology: Vient d'un mot latin qui désignait la laine, car certaines pousses sont duveteuses.
  etymology: D'un dérivé populaire du bas latin burra, « bourre, laine grossière ».
  etymons: [{ dictId: latin, headword: burra, meaning: laine grossière }]
  synonyms: [pousse, bouton]
  family: [bourgeonner, bourgeonnement, ébourgeonner]
- headword: branche
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌿
  levels:
    1: Sorte de bras de l'arbre, qui part du tronc et porte les feuilles.
    2: Partie d'un arbre qui pousse à partir du tronc et porte feuilles, fleurs et fruits.
    3: Ramification en bois issue du tronc d'un arbre ou de la tige d'un arbuste.
    4: Division du tronc d'un arbre, qui s'en écarte tout en restant nourrie par lui.
    5: Ramification d'un arbre et, au figuré, subdivision d'une famille ou d'un savoir. Elle est plus forte que le rameau, lui-même plus fort que la brindille.
    6: En arboriculture, axe ligneux latéral ; celles que l'on dit charpentières naissent du tronc et forment l'ossature du houppier, que la taille cherche à équilibrer.
    7: D'un mot qui signifiait « patte », le gallo-roman a fait le nom des bras de l'arbre ; les schémas arborescents l'ont ensuite étendu aux lignages et aux sciences.
  childExample: L'oiseau se pose sur la plus haute branche du pommier.
  example: L'élagueur a scié au ras du tronc une branche qui menaçait le toit.
  otherSenses:
    - { minLevel: 2, text: "Chacune des parties allongées d'un objet, comme des lunettes, un compas ou une étoile." }
    - { minLevel: 3, text: "Division d'une science, d'une activité économique ou d'une famille." }
  plainEtymology: Vient d'un mot latin qui veut dire « patte ».
  etymology: Du bas latin branca, « patte d'animal ».
  etymons: [{ dictId: latin, headword: branca, meaning: patte }]
  synonyms: [rameau, ramification]
  family: [branchage, brancher, embranchement]
- headword: brouette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petit chariot à une roue que le jardinier pousse devant lui.
    2: Caisse munie d'une roue et de deux poignées, pour transporter de la terre ou du sable.
    3: Petit véhicule à une roue et à deux brancards, que l'on soulève et pousse à bras.
    4: Engin de transport à une roue, mû à la force des bras, qui évoque le labeur du jardin ou du chantier.
    5: Caisse roulante poussée à bras et, par métonymie, son contenu. Elle porte du vrac sur une roue, quand le diable déplace des colis sur deux.
    6: En mécanique, véhicule à bras qui illustre le levier inter-résistant ; plus la charge est proche de l'axe de la roue, moins l'effort aux poignées est grand.
    7: Ce véhicule à une roue porte un nom qui en suppose deux. Connu dans la Chine des Han et sur les chantiers médiévaux, il est attribué à tort à Pascal.
  childExample: Papi pousse sa brouette pleine de feuilles mortes.
  example: Le maçon saisit les deux poignées de la brouette chargée de sable.
  plainEtymology: Vient d'un mot latin qui veut dire « à deux roues ».
  etymology: Diminutif d'un ancien mot issu du bas latin birota, « voiture à deux roues », de rota, « roue ».
  etymons: [{ dictId: latin, headword: birota, meaning: voiture à deux roues }, { dictId: latin, headword: rota, meaning: roue }]
  family: [brouetter, brouettée]
- headword: brouillard
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌫️
  levels:
    1: Nuage qui touche le sol et empêche de voir loin.
    2: Air rempli de minuscules gouttes d'eau qui cachent le paysage.
    3: Amas de fines gouttelettes en suspension près du sol, qui réduit fortement la visibilité.
    4: Voile d'humidité qui efface les contours et les repères, propice au mystère ou à l'inquiétude.
    5: Nuage au ras du sol ; au figuré, confusion de l'esprit. Il est plus dense que la brume, qui estompe sans cacher.
    6: En météorologie, suspension de gouttelettes abaissant la visibilité horizontale sous un kilomètre ; il naît notamment du refroidissement nocturne ou du passage d'air humide sur une surface froide.
    7: Refait sur l'ancien « brouillas », ce nom du nuage bas est devenu une figure de l'incertitude, que la pensée stratégique applique à la guerre dans le sillage de Clausewitz.
  childExample: Ce matin, le brouillard est si épais qu'on ne voit plus la maison d'en face.
  example: Des nappes de brouillard givrant réduisent la visibilité sur l'autoroute.
  otherSenses:
    - { minLevel: 3, text: "État de confusion où l'on ne comprend pas bien la situation." }
  plainEtymology: Ce mot est de la famille de « brouiller », rendre trouble.
  etymology: De l'ancien français brouillas, rattaché à brouiller, avec changement de suffixe.
  synonyms: [brume]
  family: [brouiller, antibrouillard, brouillasser]
- headword: cabane
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🛖
  levels:
    1: Toute petite maison faite avec des planches ou des branches.
    2: Petit abri construit simplement, le plus souvent en bois.
    3: Construction sommaire servant d'abri, de remise ou d'habitation.
    4: Abri rudimentaire, qui évoque soit la pauvreté, soit le refuge rêvé loin du monde.
    5: Petite construction de fortune. Plus solide que la hutte, elle n'a pas la nuance de délabrement de « masure ».
    6: En théorie de l'architecture, abri élémentaire de troncs et de branches ; l'abbé Laugier y voyait le modèle primitif de la colonne, de l'entablement et du fronton.
    7: Nom occitan de l'abri des bergers, le mot a glissé du logis misérable vers l'idéal d'une vie simplifiée, dont la retraite de Thoreau à Walden reste la référence.
  childExample: Nous avons construit une cabane dans un arbre.
  example: Le trappeur passait l'hiver dans une cabane en rondins.
  plainEtymology: Vient d'un mot du sud de la France qui veut dire « chaumière ».
  etymology: De l'occitan cabana, issu du bas latin capanna, « hutte ».
  etymons: [{ dictId: latin, headword: capanna, meaning: hutte }]
  synonyms: [hutte, cahute, baraque]
  family: [cabanon]
- headword: cahier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📓
  levels:
    1: Feuilles attachées sous une couverture, sur lesquelles tu écris à l'école.
    2: Ensemble de pages blanches ou à lignes, reliées pour qu'on y écrive.
    3: Assemblage de feuilles de papier agrafées ou cousues, muni d'une couverture et destiné à l'écriture.
    4: Recueil de pages à remplir à la main, lié au travail scolaire ou à l'écriture personnelle.
    5: Assemblage de feuilles à écrire et, par métonymie, texte qu'on y consigne. Il est plus grand que le carnet et moins officiel que le registre.
    6: En codicologie, groupe de feuillets obtenu par pliage ou emboîtement et cousu d'un même fil ; c'est l'unité matérielle dont se compose un livre.
    7: D'abord groupe de quatre feuilles, cet assemblage de pages a nommé les mémoires de doléances, puis, au pluriel, des revues et des laboratoires de pensée comme ceux de Valéry.
  childExample: J'écris la date sur une nouvelle page de mon cahier.
  example: Elle rédigea son premier roman dans un cahier d'écolier à grands carreaux.
  otherSenses:
    - { minLevel: 4, text: "« Cahier des charges » : document qui fixe les exigences d'un projet." }
  plainEtymology: Vient d'un mot latin qui veut dire « par quatre », car on groupait ainsi les feuilles.
  etymology: De l'ancien français quaier, qui remonte au latin quaterni, « quatre par quatre ».
  etymons: [{ dictId: latin, headword: quaterni, meaning: quatre par quatre }]
  family: [protège-cahier, carnet]
- headword: caillou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪨
  levels:
    1: Petite pierre que l'on ramasse sur le chemin.
    2: Morceau de pierre assez petit pour tenir dans la main.
    3: Fragment de roche de petite dimension et de forme quelconque.
    4: Petite pierre ordinaire, type même de la chose dure et sans valeur.
    5: Fragment de roche et, plaisamment, diamant ou crâne chauve. Il peut être anguleux, tandis que le galet a été poli par l'eau.
    6: En science du sol, fragment rocheux de quelques centimètres, classé parmi les éléments grossiers entre le gravier et la pierre.
    7: Ce nom de la petite pierre est une forme normanno-picarde qui a supplanté « chaillou ». Son pluriel en x, vestige graphique médiéval, figure parmi les sept exceptions de la tradition scolaire.
  childExample: Aïe, j'ai un petit caillou dans ma chaussure !
  example: Un caillou projeté par un camion a fendu le pare-brise.
  plainEtymology: Vient d'un mot gaulois qui désignait déjà la pierre.
  etymology: Forme normande ou picarde de l'ancien français chaillou, d'origine gauloise.
  synonyms: [pierre]
  family: [caillouteux, caillasse, cailloutis]
  forms: [cailloux]
- headword: calcul
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🧮
  levels:
    1: Ce que tu fais avec des nombres pour trouver combien font cinq plus trois.
    2: Opération que l'on fait sur des nombres pour obtenir un résultat.
    3: Suite d'opérations effectuées selon des règles sur des nombres ou des symboles.
    4: Recherche méthodique d'un résultat par des opérations, qui suppose rigueur et exactitude.
    5: Opération sur des nombres ; au figuré, combinaison intéressée. Il vise un résultat déterminé, là où l'estimation se contente d'un ordre de grandeur.
    6: En logique et en informatique, transformation de symboles par application mécanique de règles ; la machine de Turing en fournit le modèle et en révèle les limites.
    7: Des cailloux de la table à compter vient le nom des opérations sur les nombres, auxquelles Hobbes et Leibniz voulurent ramener le raisonnement ; la médecine a gardé le sens de pierre.
  childExample: Sept fois huit, je fais ce calcul de tête.
  example: Une erreur de calcul a faussé le montant de la facture.
  otherSenses:
    - { minLevel: 3, text: "Plan réfléchi pour servir son propre intérêt." }
    - { minLevel: 4, text: "Petite masse pierreuse qui se forme dans le rein ou la vésicule biliaire." }
  plainEtymology: Vient du mot latin pour « caillou », car les Romains comptaient avec des cailloux.
  etymology: Tiré de calculer, qui remonte au latin calculus, « caillou, jeton pour compter ».
  etymons: [{ dictId: latin, headword: calculus, meaning: caillou }]
  synonyms: [opération, compte]
  family: [calculer, calculatrice, calculateur, incalculable]
- headword: calendrier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 📅
  levels:
    1: Tableau qui montre tous les jours et tous les mois de l'année.
    2: Tableau des mois, des semaines et des fêtes, qui sert à trouver une date.
    3: Système de division du temps en jours, mois et années ; tableau qui le présente.
    4: Découpage convenu de l'année, qui règle les travaux et les fêtes d'une société.
    5: Système ou tableau des dates et, par extension, programme d'échéances. Il vaut pour tous, alors que l'agenda recueille les rendez-vous de chacun.
    6: En chronologie, système accordant le compte des jours aux cycles lunaire ou solaire ; la réforme grégorienne de 1582 retranche trois jours bissextiles en quatre siècles.
    7: À Rome, le mot désignait le registre des dettes, dont les intérêts tombaient aux calendes. Devenu tableau des jours, il est un instrument de pouvoir, que César puis la Convention réformèrent.
  childExample: J'entoure la date de mon anniversaire sur le calendrier.
  example: Dans le calendrier républicain, l'année commençait en vendémiaire.
  otherSenses:
    - { minLevel: 3, text: "Programme qui fixe les dates d'une série d'activités." }
  plainEtymology: Vient du nom que les Romains donnaient au premier jour du mois, les calendes.
  etymology: Du latin calendarium, « registre des échéances », de calendae, « premier jour du mois ».
  etymons: [{ dictId: latin, headword: calendarium, meaning: registre des échéances }, { dictId: latin, headword: calendae, meaning: premier jour du mois }]
  synonyms: [almanach, éphéméride]
  family: [calendes, calendaire]
- headword: câlin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤗
  levels:
    1: Moment où l'on serre doucement dans ses bras quelqu'un qu'on aime.
    2: Geste tendre qui consiste à prendre quelqu'un contre soi.
    3: Échange de gestes affectueux, où l'on se tient serrés l'un contre l'autre.
    4: Étreinte douce qui console ou rassure ; le mot appartient à l'intimité familiale.
    5: Étreinte affectueuse et prolongée. Il engage tout le corps, à la différence de la caresse, et n'a rien du caractère cérémonieux de l'accolade.
    6: En psychologie de l'attachement, contact enveloppant qui apaise la détresse ; les expériences de Harlow sur de jeunes singes ont montré que ce besoin est distinct de la faim.
    7: Le mot a désigné un gueux, un paresseux, avant de passer de l'indolence à la douceur caressante ; son emploi pour l'étreinte elle-même est le plus récent.
  childExample: Quand je suis triste, papa me prend dans ses bras pour un gros câlin.
  example: Blottie contre sa mère, la fillette réclamait un dernier câlin.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui aime les caresses et la tendresse." }
  plainEtymology: Vient de « câliner », qui voulait dire autrefois « se reposer, paresser ».
  etymology: Tiré de câliner, d'abord « paresser », verbe probablement normand dont l'origine est discutée.
  synonyms: [étreinte, cajolerie]
  childSynonyms: [caresse]
  family: [câliner, câlinerie]
  forms: [câline]
- headword: canard
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦆
  levels:
    1: Oiseau au bec plat qui nage sur la mare et fait « coin-coin ».
    2: Oiseau aux pattes palmées et au large bec, qui vit près de l'eau.
    3: Oiseau aquatique palmipède, sauvage ou domestique, dont la femelle est la cane.
    4: Palmipède à bec aplati, bon nageur, dont la démarche dandinante et le cri nasillard prêtent à sourire.
    5: Oiseau d'eau plus petit que l'oie et au cou plus court ; son cri discordant lui vaut de nommer aussi la fausse note.
    6: En ornithologie, anatidé de taille moyenne, au mâle souvent très coloré ; on distingue les espèces de surface, qui basculent pour se nourrir, et les plongeuses.
    7: Ce nom expressif du palmipède a remplacé l'ancien « ane », gêné par sa ressemblance avec « âne ». Il a désigné les feuilles à sensation, puis la fausse nouvelle et le journal.
  childExample: Le canard traverse la mare en faisant coin-coin.
  example: Un canard colvert barbotait parmi les roseaux.
  otherSenses:
    - { minLevel: 3, text: "Fausse note criarde." }
    - { minLevel: 3, register: familiar, text: "Journal." }
  plainEtymology: Vient sans doute d'un vieux mot qui imitait son cri.
  etymology: Probablement formé sur le radical imitatif de l'ancien français caner, « caqueter ».
  family: [cane, caneton, canarder]
- headword: cantine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Grande salle de l'école où les enfants mangent à midi.
    2: Endroit où l'on sert les repas aux élèves ou aux employés.
    3: Service qui prépare et distribue les repas des membres d'une collectivité ; local où ils les prennent.
    4: Restaurant d'une école ou d'une entreprise, associé à une cuisine simple et à un prix modique.
    5: Lieu de restauration collective et, plaisamment, restaurant où l'on a ses habitudes. Le mot englobe le service, quand « réfectoire » ne nomme que la salle.
    6: En droit administratif, restauration scolaire ; dans le premier degré, c'est un service public facultatif, organisé par la commune, qui en fixe les tarifs.
    7: Du cellier italien, le mot est passé au coffre à vivres des armées, puis au débit des casernes, avant de nommer le lieu des repas à l'usine et à l'école.
  childExample: À midi, je mange à la cantine avec mes camarades.
  example: La mairie a baissé le prix des repas servis à la cantine.
  otherSenses:
    - { minLevel: 4, text: "Malle solide, souvent en métal." }
  plainEtymology: Vient d'un mot italien qui veut dire « cave ».
  etymology: De l'italien cantina, « cave, cellier », dérivé de canto, « coin ».
  synonyms: [réfectoire]
  family: [cantinier, cantinière]
- headword: carapace
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🐢
  levels:
    1: Partie très dure que la tortue porte sur son dos pour se protéger.
    2: Enveloppe dure qui protège le corps de certains animaux, comme le crabe.
    3: Revêtement rigide, osseux, corné ou calcaire, qui couvre les tortues et les crustacés.
    4: Armure naturelle d'un animal, qui le met à l'abri mais l'alourdit et l'enferme.
    5: Enveloppe rigide d'un animal ; au figuré, dureté dont on se protège. On réserve « coquille » aux mollusques et aux œufs.
    6: En zoologie, bouclier dorsal ; celui des tortues intègre côtes et vertèbres, tandis que celui des crustacés appartient à l'exosquelette et se renouvelle à chaque mue.
    7: Pris à l'espagnol au XVIIe siècle pour nommer l'enveloppe des tortues, le terme a quitté l'histoire naturelle pour la psychologie commune, où il concurrence l'image guerrière de la cuirasse.
  childExample: La tortue a peur et rentre la tête dans sa carapace.
  example: La carapace du homard devient rouge à la cuisson.
  otherSenses:
    - { minLevel: 3, text: "Attitude dure ou indifférente par laquelle on se protège des autres." }
  plainEtymology: Vient de l'espagnol « carapacho », qui a le même sens.
  etymology: Emprunté à l'espagnol carapacho, d'origine incertaine.
  synonyms: [cuirasse]
- headword: carnaval
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎭
  levels:
    1: Grande fête où l'on se déguise et où l'on défile dans les rues.
    2: Fête de la fin de l'hiver, avec des costumes, des masques et des chars.
    3: Période de réjouissances et de défilés masqués qui s'achève le Mardi gras.
    4: Temps de fête masquée précédant le carême, où l'excès et la moquerie sont permis.
    5: Fête travestie d'avant le carême ; au figuré, spectacle bariolé et grotesque. Il suggère le désordre, là où « mascarade » dénonce l'imposture.
    6: En anthropologie, fête calendaire d'inversion, où le masque suspend les hiérarchies ; on débat de sa fonction, soupape de l'ordre social ou ferment de révolte.
    7: Cette fête de l'abondance est nommée d'après la privation de viande qui la suit. Bakhtine, lisant Rabelais, en a tiré le concept d'une culture populaire du rire et du renversement.
  childExample: Pour le carnaval, nous défilons déguisés en lançant des confettis.
  example: Les écoles de samba préparent toute l'année le carnaval de Rio.
  plainEtymology: Vient de mots italiens qui veulent dire « enlever la viande », car on s'en privait après la fête.
  etymology: De l'italien carnevale, qui remonte au latin caro, « viande », et levare, « ôter ».
  etymons: [{ dictId: latin, headword: caro, meaning: viande }, { dictId: latin, headword: levare, meaning: ôter }]
  family: [carnavalesque, carnavalier]
- headword: carotte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥕
  levels:
    1: Légume orange, long et pointu, qui pousse dans la terre.
    2: Racine orange d'une plante du potager, que l'on mange crue ou cuite.
    3: Plante potagère cultivée pour sa racine charnue et sucrée ; cette racine.
    4: Racine comestible orangée, légume ordinaire auquel la sagesse populaire prête le pouvoir de rendre aimable.
    5: Racine potagère et, au figuré, récompense promise, par opposition au bâton. Le panais, son proche parent, s'en distingue par sa chair ivoire.
    6: En botanique, apiacée bisannuelle dont la racine pivotante stocke des sucres la première année ; sa couleur vient du bêta-carotène, précurseur de la vitamine A.
    7: Jaune ou violette avant que l'orange ne s'impose dans l'Europe moderne, cette racine a prêté sa forme au rouleau de tabac, d'où l'enseigne des buralistes, puis à l'échantillon de forage.
  childExample: Une carotte sert de nez à notre bonhomme de neige.
  example: Il tira sur les fanes et sortit de terre une longue carotte orange.
  otherSenses:
    - { minLevel: 3, text: "Récompense que l'on promet pour faire agir quelqu'un." }
    - { minLevel: 4, text: "Échantillon cylindrique prélevé dans le sol ou dans la glace." }
  plainEtymology: Vient de « carota », le nom latin de ce légume.
  etymology: Du latin carota, emprunté au grec καρωτόν.
  etymons: [{ dictId: latin, headword: carota, meaning: carotte }, { dictId: greek, headword: καρωτόν, meaning: carotte }]
  family: [carotène, carottage, carotter]
- headword: carré
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🟦
  levels:
    1: Forme à quatre côtés pareils et quatre coins droits, comme une case de damier.
    2: Figure qui a quatre côtés de même longueur et quatre angles droits.
    3: Quadrilatère qui est à la fois un rectangle et un losange.
    4: Quadrilatère régulier, dont la symétrie évoque la stabilité et la rigueur.
    5: Figure à côtés égaux et angles droits, puis tout objet de forme voisine. Le losange n'exige que la première condition, le rectangle que la seconde.
    6: En géométrie, polygone régulier à quatre côtés, laissé invariant par huit isométries ; ses diagonales, égales et perpendiculaires, se coupent en leur milieu.
    7: Ce quadrilatère régulier servait aux Grecs d'étalon des aires, d'où le problème de la quadrature et le nom de la puissance deux ; sa diagonale leur offrit l'exemple type de l'incommensurable.
  childExample: Je trace un carré, avec quatre côtés égaux et quatre angles droits.
  example: Chaque face d'un cube est un carré.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui a quatre côtés égaux et quatre angles droits." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Se dit d'une unité qui mesure les surfaces, comme le « mètre carré »." }
    - { minLevel: 3, text: "Produit d'un nombre par lui-même." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Franc, net et rigoureux." }
  plainEtymology: Vient d'un mot latin de la famille de « quatre ».
  etymology: Du latin quadratus, « carré », apparenté à quattuor, « quatre ».
  etymons: [{ dictId: latin, headword: quadratus, meaning: carré }, { dictId: latin, headword: quattuor, meaning: quatre }]
  family: [carreau, carrément, carrure, carrelage]
  forms: [carrée]
- headword: carrosse
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Belle voiture des rois et des reines, tirée par des chevaux.
    2: Voiture de luxe d'autrefois, couverte, à quatre roues et tirée par des chevaux.
    3: Ancienne voiture d'apparat à chevaux, fermée et suspendue.
    4: Somptueuse voiture attelée, signe éclatant du rang et de la fortune sous l'Ancien Régime.
    5: Voiture attelée de prestige et, dans les locutions, symbole d'opulence. Il est fermé, contrairement à la calèche, et fastueux, contrairement au fiacre.
    6: En histoire des transports, véhicule hippomobile dont la caisse close est suspendue par des soupentes de cuir au-dessus d'un train à flèche unique ; la berline, plus sûre, le supplanta.
    7: Venu d'Italie et d'abord féminin, le nom de cette voiture d'apparat remonte à un mot gaulois. L'objet survit dans les contes, ses dérivés dans l'industrie automobile.
  childExample: La fée change la citrouille en carrosse pour Cendrillon.
  example: Le roi se rendit au sacre dans un carrosse doré attelé de huit chevaux.
  plainEtymology: Vient d'un mot italien de la famille de « char ».
  etymology: De l'italien carrozza, dérivé de carro, du latin carrus, « chariot », d'origine gauloise.
  etymons: [{ dictId: latin, headword: carrus, meaning: chariot }]
  family: [carrosserie, carrossier, carrossable, char]
- headword: cartable
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎒
  levels:
    1: Sac où tu mets tes cahiers et ta trousse pour aller à l'école.
    2: Sac à poignée ou à bretelles dans lequel un élève transporte ses affaires.
    3: Sacoche d'écolier à rabat et à compartiments, portée à la main ou sur le dos.
    4: Sac de classe assez rigide, emblème de la rentrée et de la condition d'écolier.
    5: Sac d'écolier et, par extension, ensemble des outils scolaires, même numériques. La serviette, sans bretelles, en est le pendant chez l'adulte.
    6: En ergonomie scolaire, sac de transport des manuels et des fournitures, dont on recommande que la charge ne dépasse guère le dixième du poids de l'enfant.
    7: Le mot a désigné un registre, puis un carton à dessin, avant le sac d'écolier ; au Québec, il a pris le sens de classeur à anneaux.
  childExample: Je mets mon cartable sur le dos et je pars à l'école.
  example: Bourré de manuels, le cartable de ce collégien pèse huit kilos.
  plainEtymology: Vient d'un mot latin qui veut dire « papier ».
  etymology: D'un dérivé médiéval du latin charta, « feuille de papyrus, papier ».
  etymons: [{ dictId: latin, headword: charta, meaning: papier }]
  synonyms: [sacoche, serviette]
  childSynonyms: [sac]
  family: [carte, carton]
- headword: castor
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦫
  levels:
    1: Animal à queue plate qui coupe des arbres avec ses dents pour faire des barrages.
    2: Gros rongeur des rivières, qui construit des huttes et des barrages en branches.
    3: Mammifère rongeur semi-aquatique, à large queue écailleuse et à pattes arrière palmées.
    4: Rongeur bâtisseur des cours d'eau, modèle d'ingéniosité laborieuse et emblème du Canada.
    5: Rongeur aquatique et, par métonymie, sa fourrure. Sa queue aplatie le distingue du ragondin, qui l'a cylindrique.
    6: En écologie, rongeur cité comme type de l'espèce ingénieure ; ses barrages ralentissent l'eau, retiennent les sédiments et créent des zones humides.
    7: Le nom savant de ce rongeur a évincé « bièvre », conservé par des noms de rivières. Sa peau, recherchée des chapeliers, fut le moteur du commerce de la Nouvelle-France.
  childExample: Le castor ronge un tronc pour construire son barrage.
  example: Alerté, le castor frappa l'eau de sa queue plate et regagna sa hutte.
  plainEtymology: Les Grecs et les Romains appelaient déjà cet animal ainsi.
  etymology: Du latin castor, emprunté au grec κάστωρ.
  etymons: [{ dictId: latin, headword: castor, meaning: castor }, { dictId: greek, headword: κάστωρ, meaning: castor }]
