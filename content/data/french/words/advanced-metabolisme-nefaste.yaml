- headword: métabolisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Le travail que fait ton corps pour changer ton repas en énergie et te faire grandir.
    2: La façon dont un être vivant transforme sa nourriture pour vivre et se développer.
    3: Ensemble des réactions chimiques qui se déroulent dans un organisme et le maintiennent en vie.
    4: Activité chimique continue par laquelle les cellules obtiennent de l'énergie et fabriquent leur matière ; couramment, rythme auquel le corps dépense ses réserves.
    5: Totalité des transformations chimiques d'un vivant. La digestion ne fait que rendre les aliments absorbables ; il s'agit ici de ce que les cellules en font ensuite.
    6: En biochimie, réseau de réactions enzymatiques réparties entre le catabolisme, qui dégrade des molécules en libérant de l'énergie, et l'anabolisme, qui en consomme pour les synthèses.
    7: Forgé par la physiologie du XIXe siècle, le concept définit le vivant par le renouvellement chimique de sa matière ; l'écologie l'a étendu aux flux qui traversent les villes et les sociétés.
  childExample: Quand la marmotte hiberne, son métabolisme ralentit et elle dépense très peu d'énergie.
  example: Les hormones thyroïdiennes accélèrent le métabolisme et font brûler davantage de calories.
  plainEtymology: Vient d'un mot grec qui veut dire « changement ».
  etymology: Formé au XIXe siècle sur le grec μεταβολή, « changement ».
  etymons: [{ dictId: greek, headword: μεταβολή, meaning: changement }]
  family: [métabolique, métaboliser, métabolite]
- headword: métamorphose
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🦋
  levels:
    1: Un grand changement de forme, comme quand la chenille devient papillon.
    2: Changement si complet qu'on ne reconnaît plus l'être ou la chose d'avant.
    3: Passage d'une forme à une autre, en particulier chez certains animaux au cours de leur développement.
    4: Transformation radicale de l'apparence ou de la nature d'un être, qui étonne et paraît tenir du prodige.
    5: Au propre, changement de forme corporelle ; au figuré, renouvellement d'un caractère ou d'un lieu. Plus forte que la « modification », elle rend méconnaissable.
    6: En zoologie, remaniement du corps qui fait passer de la larve à l'adulte, déclenché par des hormones ; elle est dite complète chez les insectes qui traversent un stade de nymphe.
    7: Le mot vient du poème d'Ovide, où dieux et mortels changent de corps ; jusqu'à Kafka, ce passage d'une forme à l'autre interroge ce qui subsiste de l'identité.
  childExample: À la fin de sa métamorphose, le têtard est devenu une grenouille.
  example: La chenille achève sa métamorphose à l'abri de son cocon.
  plainEtymology: Vient d'un mot grec qui veut dire « changement de forme ».
  etymology: Par le latin metamorphosis, du grec μεταμόρφωσις, « transformation », formé sur μορφή, « forme ».
  etymons: [{ dictId: latin, headword: metamorphosis, meaning: transformation }, { dictId: greek, headword: μεταμόρφωσις, meaning: transformation }, { dictId: greek, headword: μορφή, meaning: forme }]
  synonyms: [transformation, mutation]
  childSynonyms: [changement]
  family: [métamorphoser, métamorphique, morphologie]
- headword: métaphysique
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce qu'on fait quand on se pose de très grandes questions, comme « pourquoi le monde existe-t-il ? ».
    2: Réflexion sur les grandes questions auxquelles aucune expérience ne peut répondre.
    3: Partie de la philosophie qui recherche les premières causes et la nature profonde de ce qui existe.
    4: Recherche rationnelle sur ce qui dépasse l'expérience, comme l'être, l'âme, la liberté ou Dieu ; on lui reproche parfois son abstraction.
    5: Étude des principes ultimes du réel ; par dénigrement, spéculation obscure. À la différence de la théologie révélée, elle ne prétend s'appuyer que sur la raison.
    6: Science des premiers principes, que la tradition scolaire divise en une partie générale, l'ontologie, et une partie spéciale traitant de l'âme, du monde et de Dieu ; Kant en critique les prétentions.
    7: Le titre donné aux traités d'Aristote rangés après la Physique a été compris comme désignant l'au-delà de la nature ; lui-même nommait « philosophie première » cette science de l'être en tant qu'être.
  childExample: En demandant pourquoi le monde existe, Léa fait de la métaphysique sans le savoir.
  example: L'existence de Dieu et l'immortalité de l'âme sont de vieux problèmes de métaphysique.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 5, text: "Qui concerne les questions ultimes sur l'être et le sens de l'existence." }
  plainEtymology: Vient de mots grecs qui veulent dire « après les livres sur la nature ».
  etymology: Du latin médiéval metaphysica, tiré du grec μετὰ τὰ φυσικά, « après les traités de physique », où l'on retrouve φύσις, « nature ».
  etymons: [{ dictId: latin, headword: metaphysica, meaning: philosophie première }, { dictId: greek, headword: φύσις, meaning: nature }]
  family: [métaphysicien, métaphysiquement, physique]
- headword: météorite
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: ☄️
  levels:
    1: Une pierre venue de l'espace et tombée sur la Terre.
    2: Morceau de roche ou de métal qui arrive de l'espace et atteint le sol.
    3: Fragment de corps céleste qui traverse l'atmosphère sans se détruire entièrement et tombe sur une planète.
    4: Débris rocheux ou métallique, le plus souvent détaché d'un astéroïde, parvenu au sol, où les plus gros creusent un cratère.
    5: Corps d'origine extraterrestre retrouvé après sa chute ; on le distingue du « météore », simple phénomène lumineux qui accompagne la traversée de l'atmosphère.
    6: En planétologie, échantillon tombé d'un autre corps du système solaire ; les chondrites, restées primitives, permettent de dater ce système d'environ 4,6 milliards d'années.
    7: Ces pierres tombées du ciel gardent le nom des phénomènes de l'air ; leur origine cosmique, défendue par Chladni, s'imposa après l'enquête de Biot sur la chute de L'Aigle, en 1803.
  childExample: Une météorite venue de l'espace a creusé un grand trou dans le désert.
  example: L'analyse de cette météorite ramassée en Antarctique révèle qu'elle provient de Mars.
  plainEtymology: Vient de « météore », d'un mot grec qui veut dire « haut dans les airs ».
  etymology: Dérivé de météore, qui remonte au grec μετέωρος, « élevé dans les airs ».
  etymons: [{ dictId: greek, headword: μετέωρος, meaning: élevé dans les airs }]
  synonyms: [aérolithe]
  family: [météore, météoritique, météorologie]
- headword: méticuleux
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui fait attention à chaque petit détail, comme un horloger qui répare une montre.
    2: Qui fait tout avec un très grand soin, sans rien oublier.
    3: Qui apporte une attention extrême aux moindres détails de ce qu'il fait.
    4: Qui pousse le soin jusqu'au scrupule, par souci de ne rien laisser au hasard ; l'éloge peut se teinter d'agacement.
    5: Se dit d'une personne très soigneuse, puis de son ouvrage. « Minutieux » souligne la finesse du travail ; ce mot-ci, le tempérament inquiet de bien faire.
    6: Attentif au détail, à l'ordre et à la vérification ; la psychologie clinique range ce trait, lorsqu'il devient rigide et envahissant, parmi ceux de la personnalité obsessionnelle.
    7: L'adjectif a d'abord signifié « craintif », comme en latin ; de la peur de mal faire, l'usage n'a retenu que l'effet, le soin extrême des détails.
  childExample: Très méticuleux, Hugo aligne ses timbres un par un avec une petite pince.
  example: Méticuleux jusqu'à la manie, le comptable vérifiait trois fois chaque centime.
  plainEtymology: Vient d'un mot latin qui veut dire « craintif ».
  etymology: Du latin meticulosus, « craintif », dérivé de metus, « crainte ».
  etymons: [{ dictId: latin, headword: meticulosus, meaning: craintif }, { dictId: latin, headword: metus, meaning: crainte }]
  synonyms: [minutieux, scrupuleux, soigneux]
  childSynonyms: [soigneux, appliqué]
  family: [méticuleusement, méticulosité]
  forms: [méticuleuse]
- headword: métonymie
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Une façon de parler, comme dire « finis ton assiette » alors qu'on mange ce qui est dedans.
    2: Façon de nommer une chose par une autre qui va avec elle, comme le verre pour la boisson.
    3: Figure de style qui remplace un mot par un autre qui lui est lié logiquement.
    4: Raccourci d'expression désignant le contenu par le contenant, l'œuvre par l'auteur ou l'institution par son siège, souvent sans qu'on le remarque.
    5: Transfert de nom fondé sur un voisinage réel entre deux choses, alors que la métaphore repose sur une ressemblance ; la synecdoque en est souvent tenue pour un cas particulier.
    6: En sémantique, glissement de la désignation par contiguïté, source régulière de polysémie ; ainsi « bureau » est passé d'une étoffe au meuble, puis à la pièce.
    7: Trope de la contiguïté dans l'ancienne rhétorique, elle devient chez Jakobson l'un des deux pôles du langage, face à la métaphore, et chez Lacan la figure du désir.
  childExample: Dire « boire un verre » est une métonymie, car on boit seulement ce qu'il contient.
  example: C'est par métonymie que l'on dit « l'Élysée » pour la présidence de la République.
  plainEtymology: Vient d'un mot grec qui veut dire « changement de nom ».
  etymology: Par le bas latin metonymia, du grec μετωνυμία, « changement de nom », formé sur ὄνομα, « nom ».
  etymons: [{ dictId: latin, headword: metonymia, meaning: changement de nom }, { dictId: greek, headword: μετωνυμία, meaning: changement de nom }, { dictId: greek, headword: ὄνομα, meaning: nom }]
  family: [métonymique, métonymiquement]
- headword: métropole
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🏙️
  levels:
    1: Une très grande ville, comme Lyon, où l'on vient de loin pour travailler.
    2: La ville la plus importante d'une région ou d'un pays.
    3: Grande agglomération qui concentre habitants, activités et pouvoirs, et dont l'influence s'étend sur un vaste territoire.
    4: Centre urbain qui attire et commande l'espace environnant, par son rayonnement économique et culturel plus encore que par sa taille.
    5: Ville dominante d'un territoire et, par extension, foyer principal d'une activité. Contrairement à la « capitale », elle n'abrite pas nécessairement le gouvernement.
    6: En géographie, ville dotée de fonctions de commandement et insérée dans les réseaux mondiaux ; le droit français donne aussi ce nom à un groupement de communes très intégré.
    7: La « cité mère » des colonies grecques est devenue chef-lieu de province, siège d'archevêque, puis État colonisateur ; le sens de grande ville conserve ce rapport d'un centre à ses dépendances.
  childExample: Lina a quitté son village pour une métropole de plusieurs millions d'habitants.
  example: Sans être la capitale, São Paulo est la première métropole du Brésil.
  otherSenses:
    - { minLevel: 3, text: "Territoire principal d'un État, par opposition à ses territoires d'outre-mer ou à ses colonies." }
  plainEtymology: Vient d'un mot grec qui veut dire « ville mère ».
  etymology: Par le latin metropolis, du grec μητρόπολις, de μήτηρ, « mère », et πόλις, « cité ».
  etymons: [{ dictId: latin, headword: metropolis, meaning: ville principale }, { dictId: greek, headword: μητρόπολις, meaning: cité mère }, { dictId: greek, headword: πόλις, meaning: cité }]
  family: [métropolitain, métropolisation, métro]
- headword: microbe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🦠
  levels:
    1: Un être vivant si petit qu'on ne le voit pas, et qui peut parfois rendre malade.
    2: Être vivant invisible à l'œil nu ; certains causent des maladies, d'autres sont utiles.
    3: Organisme microscopique, tel qu'une bactérie ou une levure ; on y range couramment les virus.
    4: Nom courant de tout organisme invisible sans instrument ; il évoque la contagion, bien que la plupart soient inoffensifs.
    5: Être microscopique, envisagé surtout comme agent d'infection ou de fermentation. « Micro-organisme » est plus neutre, « germe » insiste sur la maladie qui peut en naître.
    6: Organisme défini par sa seule petitesse, sans unité de classification ; la microbiologie réunit sous ce nom bactéries, archées, protistes et champignons, dont les communautés forment des microbiotes.
    7: Proposé en 1878 par le chirurgien Sédillot et adopté par Pasteur, le mot permettait de nommer les êtres microscopiques sans décider s'ils étaient animaux ou végétaux.
  childExample: Lave-toi bien les mains pour ne pas attraper de microbe.
  example: En 1894, Yersin isola le microbe responsable de la peste.
  plainEtymology: Vient de deux mots grecs qui veulent dire « petit » et « vie ».
  etymology: Créé en 1878 à partir du grec μικρός, « petit », et βίος, « vie ».
  etymons: [{ dictId: greek, headword: μικρός, meaning: petit }, { dictId: greek, headword: βίος, meaning: vie }]
  synonyms: [micro-organisme, germe]
  family: [microbien, microbiologie, microbiote]
- headword: microscope
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🔬
  levels:
    1: Un appareil où l'on met l'œil pour voir en très gros des choses minuscules.
    2: Instrument qui permet d'observer ce qui est trop petit pour nos yeux.
    3: Instrument d'optique dont les lentilles donnent une image très agrandie d'objets invisibles à l'œil nu.
    4: Appareil qui révèle la structure fine des corps grâce à la lumière ou à des électrons ; il symbolise l'examen auquel rien n'échappe.
    5: Instrument grossissant qui, à la différence de la loupe, combine un objectif et un oculaire ; au figuré, « passer au microscope » signifie étudier dans le moindre détail.
    6: Dispositif d'imagerie du très petit, dont la qualité tient au pouvoir de résolution ; la diffraction limite celui-ci à environ 0,2 micromètre en optique classique.
    7: Nommé au XVIIe siècle sur le modèle du télescope, cet instrument grossissant ouvrit un second infini ; Hooke y vit dans le liège les cavités qu'il appela cellules.
  childExample: Au microscope, on voit de minuscules bêtes nager dans une goutte d'eau.
  example: La biologiste place la lame sous le microscope pour compter les cellules.
  plainEtymology: Vient de deux mots grecs qui veulent dire « petit » et « regarder ».
  etymology: Formé au XVIIe siècle sur le grec μικρός, « petit », et σκοπέω, « observer ».
  etymons: [{ dictId: greek, headword: μικρός, meaning: petit }, { dictId: greek, headword: σκοπέω, meaning: observer }]
  family: [microscopique, microscopie]
- headword: migration
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Un grand voyage pour aller vivre ailleurs, comme celui des hirondelles avant l'hiver.
    2: Déplacement de personnes ou d'animaux qui quittent une région pour vivre dans une autre.
    3: Déplacement, saisonnier ou définitif, d'une population humaine ou animale d'un territoire vers un autre.
    4: Changement de lieu de vie, cyclique chez beaucoup d'animaux, choisi ou contraint chez les humains, considéré comme un mouvement collectif.
    5: Passage d'une population d'un lieu à un autre. Le terme embrasse tout le trajet, qu'« émigration » regarde depuis le départ et « immigration » depuis l'arrivée.
    6: En démographie, changement de résidence habituelle franchissant une limite administrative ; le solde des entrées et des sorties s'ajoute au solde naturel pour expliquer l'évolution d'une population.
    7: Dit d'abord des peuples qui changent de pays, puis des animaux, le mot concurrence chez les historiens de l'Antiquité tardive celui d'« invasions », qui adoptait le point de vue romain.
  childExample: En automne, les cigognes commencent leur migration vers l'Afrique.
  example: Des balises permettent de suivre la migration annuelle des baleines vers les eaux chaudes.
  otherSenses:
    - { minLevel: 4, text: "Transfert de données ou de logiciels d'un système informatique vers un autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « départ pour un autre lieu ».
  etymology: Du latin migratio, « changement de séjour », de migrare, « s'en aller ailleurs ».
  etymons: [{ dictId: latin, headword: migratio, meaning: changement de séjour }, { dictId: latin, headword: migrare, meaning: s'en aller ailleurs }]
  synonyms: [déplacement, exode]
  childSynonyms: [voyage]
  family: [migrer, migrant, migrateur, immigration]
- headword: mimèsis
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Ce que fait un artiste quand il peint une pomme qui ressemble à une vraie.
    2: Le fait d'imiter la vie réelle dans un tableau, une histoire ou un spectacle.
    3: Imitation ou représentation de la réalité par l'art et la littérature.
    4: Principe selon lequel une œuvre représente le monde, moins en le copiant qu'en le recomposant de façon vraisemblable.
    5: Représentation artistique du réel et des actions humaines. Plus large que le « réalisme », qui est un parti pris d'école, elle englobe la fiction et le jeu de l'acteur.
    6: En poétique, mode de représentation qui montre les personnages parlant et agissant eux-mêmes, par opposition à la diégèsis, où un narrateur raconte en son nom.
    7: Imitation que Platon déprécie comme copie de copie et qu'Aristote réhabilite comme source de plaisir et de connaissance ; Ricœur y lit la mise en intrigue de l'expérience temporelle.
  childExample: Les Grecs appelaient mimèsis l'art d'imiter la vie au théâtre.
  example: Pour Aristote, la tragédie relève de la mimèsis, puisqu'elle imite des hommes en action.
  plainEtymology: C'est un mot grec qui veut dire « imitation ».
  etymology: Emprunt au grec μίμησις, « imitation », de μιμέομαι, « imiter ».
  etymons: [{ dictId: greek, headword: μίμησις, meaning: imitation }, { dictId: greek, headword: μιμέομαι, meaning: imiter }]
  synonyms: [imitation, représentation]
  family: [mimétique, mimétisme, mime]
- headword: mince
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui n'est pas épais, comme une feuille de papier.
    2: Qui a très peu d'épaisseur.
    3: Dont l'épaisseur est faible par rapport aux autres dimensions.
    4: De faible épaisseur, ce qui suggère selon les cas la légèreté, l'élégance ou la fragilité.
    5: Peu épais et, au figuré, de peu de poids, comme un prétexte. « Fin » y ajoute la délicatesse ; « maigre », appliqué au corps, signale un manque.
    6: Se dit en physique d'un objet d'épaisseur très faible ou négligeable ; une lentille ainsi qualifiée se traite comme un simple plan dans les calculs d'optique.
    7: Tiré d'un ancien verbe signifiant « couper menu », l'adjectif dit la faible épaisseur comme le résultat d'une découpe ; la cuisine en garde la mémoire dans « émincer ».
  childExample: Ne marche pas sur le lac gelé, la couche de glace est trop mince.
  example: La cloison était si mince qu'on entendait les voisins chuchoter.
  otherSenses:
    - { minLevel: 1, text: "Qui a le corps fin, qui n'est pas gros." }
    - { minLevel: 3, text: "Qui a peu d'importance ou de valeur ; insuffisant." }
    - { partOfSpeech: interjection, register: familiar, minLevel: 1, text: "Mot que l'on dit quand on est surpris ou embêté." }
  plainEtymology: Vient d'un vieux verbe français qui voulait dire « couper en petits morceaux ».
  etymology: De l'ancien verbe mincier, « couper menu », qui remonte au latin minutus, « petit ».
  etymons: [{ dictId: latin, headword: minutus, meaning: petit }]
  synonyms: [fin, ténu]
  childSynonyms: [fin]
  family: [minceur, mincir, amincir, émincer]
- headword: minéral
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 💎
  levels:
    1: Une matière qui n'est pas vivante et qui forme les pierres, comme le cristal de roche.
    2: Matière naturelle, solide et non vivante, dont sont faites les roches.
    3: Solide naturel de composition chimique définie, qui entre dans la constitution des roches.
    4: Corps inorganique, généralement cristallisé, que l'on reconnaît à sa dureté, à son éclat et à sa forme.
    5: Constituant élémentaire des roches, tel le quartz dans le granite. On le distingue du « minerai », roche définie par l'intérêt économique de ce qu'on en extrait.
    6: En géologie, espèce naturelle caractérisée par sa formule et sa structure cristalline ; le diamant et le graphite, faits du même carbone, en constituent ainsi deux différentes.
    7: D'abord tout corps tiré des mines, il a donné son nom au troisième règne de l'histoire naturelle, avant que la cristallographie d'Haüy ne définisse ce solide par sa géométrie interne.
  childExample: Le quartz est un minéral que l'on trouve dans beaucoup de roches.
  example: Le talc est le minéral le plus tendre de l'échelle de Mohs.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est fait de matière non vivante, ou qui en contient à l'état dissous, comme certaines eaux." }
  plainEtymology: Vient d'un mot latin du Moyen Âge qui veut dire « tiré de la mine ».
  etymology: Du latin médiéval mineralis, « des mines », dérivé de minera, « mine ».
  etymons: [{ dictId: latin, headword: mineralis, meaning: des mines }]
  family: [mine, minerai, minéralogie, minéraliser]
  forms: [minérale, minéraux]
- headword: minuscule
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🐜
  levels:
    1: Tout petit, comme une fourmi ou un grain de sable.
    2: Qui est si petit qu'on le remarque à peine.
    3: Dont les dimensions sont extrêmement réduites.
    4: D'une petitesse frappante au regard de ce qu'on attendait, qui attendrit ou paraît dérisoire.
    5: Très petit par la taille et, au figuré, par l'importance. Se dit plutôt de ce qui se voit encore, « infime » convenant aux quantités et aux degrés.
    6: De très petite taille ; en paléographie, qualifie une écriture dont les hastes et les jambages dépassent le corps des lettres, telle la caroline.
    7: Le diminutif latin signifiait seulement « assez petit » ; entré en français comme terme d'écriture, face à « majuscule », le mot a pris ensuite la valeur d'un superlatif de petitesse.
  childExample: À côté de l'éléphant, la souris paraît minuscule.
  example: Il louait sous les toits une chambre minuscule, où le lit tenait à peine.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 1, text: "Petite lettre, comme a ou b, qui n'est pas une majuscule." }
  plainEtymology: Vient d'un mot latin qui veut dire « un peu plus petit ».
  etymology: Du latin minusculus, « assez petit », diminutif de minor, « plus petit ».
  etymons: [{ dictId: latin, headword: minusculus, meaning: assez petit }, { dictId: latin, headword: minor, meaning: plus petit }]
  synonyms: [infime, microscopique, lilliputien]
  childSynonyms: [tout petit]
  family: [mineur, minime, moins]
- headword: minutieux
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui soigne chaque petit détail, comme quand on colle une à une les pièces d'une maquette.
    2: Qui s'occupe des plus petits détails, ou qui est fait avec beaucoup de soin.
    3: Qui s'attache aux moindres détails ; se dit d'une personne ou de son travail.
    4: Qui procède avec une attention patiente, point par point, quitte à y passer beaucoup de temps.
    5: Attentif au détail, ou qui exige cette attention. Il qualifie volontiers un examen ou une tâche, sans le reproche que porte « tatillon ».
    6: Qui n'omet aucun détail ; l'histoire de l'art le dit de la facture des primitifs flamands, chez qui l'huile permet de rendre chaque fil d'une étoffe.
    7: Formé sur « minutie », qui désignait une bagatelle, l'adjectif blâmait d'abord l'attachement aux petites choses ; il loue aujourd'hui l'exactitude dans le détail.
  childExample: Construire un bateau en allumettes est un travail long et minutieux.
  example: Un examen minutieux du tapis, fibre par fibre, livra enfin un indice.
  plainEtymology: Vient de « minutie », d'un mot latin qui veut dire « tout petit morceau ».
  etymology: Dérivé de minutie, du latin minutia, « parcelle », de minutus, « menu ».
  etymons: [{ dictId: latin, headword: minutia, meaning: parcelle }, { dictId: latin, headword: minutus, meaning: menu }]
  synonyms: [méticuleux, soigneux, scrupuleux]
  childSynonyms: [soigneux, précis]
  family: [minutie, minutieusement]
  forms: [minutieuse]
- headword: mirage
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🏜️
  levels:
    1: De l'eau qu'on croit voir au loin quand il fait très chaud, mais qui n'existe pas.
    2: Image trompeuse qui apparaît au loin, dans le désert ou sur une route brûlante.
    3: Phénomène optique dû à la déviation de la lumière dans des couches d'air de températures différentes.
    4: Apparence produite par l'air inégalement chauffé, qui déplace l'image des objets lointains et se dérobe quand on approche.
    5: Image déplacée par la réfraction et, au figuré, promesse séduisante mais vaine. Contrairement à l'hallucination, il a une cause extérieure et peut se photographier.
    6: En optique, image due à la courbure des rayons dans un gradient d'indice ; il est dit inférieur sur un sol chaud, supérieur sur une mer froide.
    7: Cette fausse image, que Monge expliqua lors de l'expédition d'Égypte, a fourni au XIXe siècle une figure du désir, dont l'objet recule à mesure qu'on avance.
  childExample: Le voyageur croyait voir un lac dans le désert, mais c'était un mirage.
  example: Sur l'asphalte surchauffé, un mirage dessinait des flaques qui fuyaient devant la voiture.
  otherSenses:
    - { minLevel: 4, text: "Espoir séduisant mais trompeur." }
  plainEtymology: Vient du verbe « mirer », qui voulait dire « regarder », comme dans « miroir ».
  etymology: Dérivé de mirer, du latin mirari, « s'étonner, admirer ».
  etymons: [{ dictId: latin, headword: mirari, meaning: s'étonner }]
  synonyms: [illusion]
  family: [mirer, miroir, miroiter]
- headword: mirobolant
  partOfSpeech: adjective
  register: familiar
  minLevel: 4
  levels:
    1: Trop beau pour être vrai, comme la promesse d'une montagne de bonbons.
    2: Si magnifique qu'on a du mal à y croire.
    3: Extraordinaire au point de paraître irréalisable ; se dit d'une promesse, d'un projet ou d'un gain.
    4: Qui éblouit par des avantages démesurés ; le mot laisse entendre, avec ironie, qu'il faut s'en méfier.
    5: Merveilleux jusqu'à l'invraisemblance. Là où « fabuleux » peut admirer sincèrement, il trahit le scepticisme ; à la forme négative, il qualifie par litote un résultat médiocre.
    6: Incroyablement avantageux ; dans la presse financière, l'épithète signale les rendements sans rapport avec le risque annoncé, appât ordinaire des escroqueries pyramidales.
    7: Tiré par plaisanterie du myrobolan, fruit séché des apothicaires, l'adjectif doit sans doute à l'écho de « mirer » et de « mirifique » son sens de merveille peu croyable.
  childExample: Le pirate promet un trésor mirobolant, mais personne ne le croit.
  example: L'escroc faisait espérer un rendement mirobolant de trente pour cent par mois.
  plainEtymology: Vient, pour rire, du nom d'un fruit séché qui servait de remède.
  etymology: Tiré plaisamment de myrobolan, fruit employé en pharmacie, du latin myrobalanum, lui-même du grec μυροβάλανος, « gland à parfum ».
  etymons: [{ dictId: latin, headword: myrobalanum, meaning: noix à parfum }, { dictId: greek, headword: μυροβάλανος, meaning: gland à parfum }]
  synonyms: [mirifique, fabuleux, faramineux]
  childSynonyms: [incroyable, extraordinaire]
  forms: [mirobolante]
- headword: misanthrope
  partOfSpeech: noun
  gender: both
  minLevel: 5
  levels:
    1: Une personne qui n'aime pas les gens et reste seule, porte fermée.
    2: Personne qui n'aime pas les autres et évite leur compagnie.
    3: Personne qui éprouve de l'aversion pour le genre humain et fuit la société.
    4: Personne que les défauts des hommes ont rendue amère et qui les condamne en bloc, souvent par exigence déçue.
    5: Ennemi du genre humain et, par affaiblissement, personne peu sociable. Le « solitaire » aime être seul ; lui se retire parce qu'il juge ses semblables.
    6: Type littéraire de l'homme qui hait ses semblables, du Timon de Shakespeare à l'Alceste de Molière, dont la sincérité intraitable est à la fois admirable et comique.
    7: Celui qui hait les hommes l'est devenu, selon le Phédon, pour s'être fié à eux sans discernement ; Rousseau, défendant Alceste, ne verra en lui que l'ennemi de leurs vices.
  childExample: Ce vieux misanthrope déteste tout le monde et vit seul au fond des bois.
  example: Dégoûté du genre humain, il finit ses jours en misanthrope.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 5, text: "D'un caractère sombre et hostile à la compagnie des autres." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « détester » et « être humain ».
  etymology: Du grec μισάνθρωπος, de μισέω, « haïr », et ἄνθρωπος, « être humain ».
  etymons: [{ dictId: greek, headword: μισάνθρωπος, meaning: qui hait les hommes }, { dictId: greek, headword: μισέω, meaning: haïr }, { dictId: greek, headword: ἄνθρωπος, meaning: être humain }]
  synonyms: [ours, sauvage]
  family: [misanthropie, misanthropique, philanthrope]
- headword: modeste
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui ne se vante pas, même après avoir gagné la course.
    2: Qui ne cherche pas à se faire admirer pour ses qualités ou ses réussites.
    3: Qui a une opinion mesurée de son propre mérite et ne se met pas en avant.
    4: Qui parle de soi avec retenue, par simplicité sincère ou par sens des convenances.
    5: Sans vanité, en parlant des personnes ; sans éclat, en parlant des choses. L'homme « humble » s'abaisse ; celui-ci se borne à ne pas s'élever.
    6: Qui prétend à peu ; passé du caractère à la condition, le mot sert en statistique sociale à désigner les ménages du bas de l'échelle sans les dire pauvres.
    7: Le latin qualifiait ainsi qui garde la mesure ; la langue classique y entendait aussi la décence du maintien, avant que ne domine l'absence de prétention.
  childExample: Inès gagne tous les concours, mais elle reste modeste et ne se vante jamais.
  example: Trop modeste pour accepter les éloges, elle attribua la découverte à son équipe.
  otherSenses:
    - { minLevel: 2, text: "Simple, sans luxe ; qui dispose de peu d'argent." }
    - { minLevel: 3, text: "Peu important, en parlant d'une somme ou d'un résultat." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui garde la mesure ».
  etymology: Du latin modestus, « mesuré », de modus, « mesure ».
  etymons: [{ dictId: latin, headword: modestus, meaning: mesuré }, { dictId: latin, headword: modus, meaning: mesure }]
  synonyms: [humble, simple, effacé]
  family: [modestie, modestement, immodeste]
- headword: modestie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La qualité de celui qui gagne sans crier « c'est moi le meilleur ! ».
    2: Qualité d'une personne qui ne se vante pas.
    3: Retenue dans la manière de se juger et de parler de ses mérites.
    4: Réserve qui fait taire ses propres succès ; on la dit fausse quand elle ne vise qu'à attirer les compliments.
    5: Modération dans l'estime de soi et, par extension, faible importance d'une chose. Vertu surtout sociale, elle règle les manières, tandis que l'« humilité » engage l'être intérieur.
    6: Discrétion sur sa propre valeur ; la rhétorique en fait un lieu commun de l'exorde, où l'orateur se déclare inférieur à son sujet pour gagner la bienveillance.
    7: Sens de la mesure chez les Latins, puis pudeur longtemps prescrite aux femmes, elle s'est restreinte à l'absence de vanité, vertu paradoxale qu'on ne peut revendiquer sans la perdre.
  childExample: Par modestie, Sami n'a dit à personne qu'il avait eu la meilleure note.
  example: Le lauréat assura, sans fausse modestie, qu'il devait beaucoup à la chance.
  otherSenses:
    - { minLevel: 4, text: "Caractère de ce qui est simple ou peu important, comme un logement ou un revenu." }
  plainEtymology: Vient d'un mot latin qui veut dire « sens de la mesure ».
  etymology: Du latin modestia, « modération », qui remonte à modus, « mesure ».
  etymons: [{ dictId: latin, headword: modestia, meaning: modération }, { dictId: latin, headword: modus, meaning: mesure }]
  synonyms: [humilité, simplicité, réserve]
  family: [modeste, modestement, immodestie]
- headword: molécule
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Un morceau de matière bien trop petit pour être vu ; une goutte d'eau en contient des milliards.
    2: Minuscule groupe d'atomes attachés ensemble, comme ceux qui forment l'eau ou le sucre.
    3: Assemblage d'atomes liés entre eux, représenté par une formule chimique.
    4: Plus petite unité d'un corps comme l'eau qui en garde la composition ; une réaction chimique en redistribue les atomes.
    5: Édifice d'atomes électriquement neutre, ce qui le distingue de l'ion ; par métonymie, les pharmaciens nomment ainsi la substance active d'un médicament.
    6: En chimie, entité d'au moins deux atomes unis par des liaisons covalentes, dont les propriétés dépendent de la géométrie autant que de la formule, comme le montrent les isomères.
    7: Simple parcelle de matière au XVIIe siècle, elle ne fut nettement distinguée de l'atome, comme groupement défini, qu'au XIXe, grâce à l'hypothèse d'Avogadro reprise par Cannizzaro.
  childExample: Une molécule d'eau est faite de trois atomes attachés ensemble.
  example: La molécule de méthane compte un atome de carbone et quatre d'hydrogène.
  plainEtymology: Vient d'un mot latin qui veut dire « toute petite masse ».
  etymology: Du latin savant molecula, diminutif de moles, « masse ».
  etymons: [{ dictId: latin, headword: molecula, meaning: petite masse }, { dictId: latin, headword: moles, meaning: masse }]
  family: [moléculaire, macromolécule, mole]
- headword: monade
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Pour certains penseurs, une sorte de point invisible, impossible à couper, qui reflète le monde entier.
    2: Élément tout simple, sans morceaux, dont toutes choses seraient faites selon certains philosophes.
    3: En philosophie, substance simple et indivisible qui entre dans la composition de tous les êtres.
    4: Unité immatérielle, fermée sur elle-même, qui selon Leibniz exprime l'univers entier de son propre point de vue.
    5: Substance sans parties et, au figuré, individu clos sur soi. Contrairement à l'atome, elle n'a pas d'étendue et ne ressemble exactement à aucune autre.
    6: Dans le système leibnizien, substance simple douée de perception et d'appétition ; dépourvue de fenêtres, elle ne s'accorde aux autres que par l'harmonie préétablie.
    7: Unité génératrice des nombres chez les pythagoriciens, elle devient substance individuelle avec Leibniz, puis désigne chez Husserl l'ego pris dans sa plénitude concrète.
  childExample: Ce philosophe imagine que chaque monade est un minuscule miroir du monde.
  example: Selon Leibniz, la monade n'a pas de fenêtres et reflète pourtant tout l'univers.
  plainEtymology: Vient d'un mot grec qui veut dire « unité ».
  etymology: Par le bas latin monas, du grec μονάς, « unité », de μόνος, « seul ».
  etymons: [{ dictId: latin, headword: monas, meaning: unité }, { dictId: greek, headword: μονάς, meaning: unité }, { dictId: greek, headword: μόνος, meaning: seul }]
  family: [monadologie, monadique, monisme]
- headword: monarchie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 👑
  levels:
    1: Un pays qui a un roi ou une reine à sa tête.
    2: Façon d'organiser un pays où le chef est un roi, une reine ou un empereur.
    3: Régime politique dans lequel le chef de l'État est un souverain, le plus souvent héréditaire.
    4: Régime où règne une seule personne, avec un pouvoir tantôt absolu, tantôt limité par une constitution jusqu'à devenir symbolique.
    5: Gouvernement d'un seul et, par métonymie, État ainsi gouverné. « Royauté » nomme plutôt la dignité du roi ; « tyrannie », un pouvoir personnel sans légitimité.
    6: En droit constitutionnel, régime dont le chef tient sa charge à vie, d'ordinaire par succession ; sous sa forme parlementaire, les ministres gouvernent et répondent devant les élus.
    7: Pouvoir d'un seul dans la classification grecque des régimes, elle se distingue chez Montesquieu du despotisme par des lois fixes, des corps intermédiaires et un ressort propre, l'honneur.
  childExample: L'Espagne est une monarchie, car elle a un roi.
  example: Louis XIV porta la monarchie absolue à son apogée.
  plainEtymology: Vient d'un mot grec qui veut dire « commandement d'un seul ».
  etymology: Par le latin monarchia, du grec μοναρχία, de μόνος, « seul », et ἄρχω, « commander ».
  etymons: [{ dictId: latin, headword: monarchia, meaning: pouvoir d'un seul }, { dictId: greek, headword: μοναρχία, meaning: pouvoir d'un seul }, { dictId: greek, headword: ἄρχω, meaning: commander }]
  synonyms: [royauté, couronne]
  family: [monarque, monarchique, monarchiste]
- headword: mondialisation
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🌐
  levels:
    1: Quand les pays échangent tant de choses que tes jouets et tes habits viennent de partout.
    2: Le fait que les pays de toute la Terre échangent toujours plus de produits et d'idées.
    3: Mise en relation des différentes parties de la planète par la multiplication des échanges.
    4: Processus qui rend les économies et les cultures interdépendantes, salué comme une ouverture ou dénoncé comme une source d'inégalités.
    5: Extension des échanges à l'échelle planétaire. L'« internationalisation » relie des nations restées distinctes ; il s'agit ici de la formation d'un espace commun qui déborde les États.
    6: En économie, intégration des marchés de biens et de capitaux, portée par la baisse des coûts de transport et marquée par la fragmentation des chaînes de valeur.
    7: Banalisé à la fin du XXe siècle, le mot nomme une interconnexion planétaire que les historiens font remonter aux empires ibériques, ou aux décennies précédant 1914.
  childExample: Avec la mondialisation, on trouve les mêmes jouets à Paris, à Tokyo et à Mexico.
  example: Le porte-conteneurs est devenu le symbole de la mondialisation des échanges.
  plainEtymology: Vient de « mondial », qui vient de « monde ».
  etymology: Dérivé de mondialiser, formé sur mondial, qui remonte au latin mundus, « monde ».
  etymons: [{ dictId: latin, headword: mundus, meaning: monde }]
  synonyms: [globalisation, planétarisation]
  family: [monde, mondial, mondialiser, altermondialiste]
- headword: monisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  levels:
    1: L'idée que tout, les pierres, les gens et les pensées, est fait d'une seule et même chose.
    2: Idée selon laquelle tout ce qui existe est d'une seule et même nature.
    3: Doctrine philosophique qui ramène toute la réalité à un principe unique.
    4: Conception qui refuse de séparer l'esprit et la matière et voit dans la diversité des choses les aspects d'une même réalité.
    5: Thèse de l'unité fondamentale du réel, opposée au dualisme et au pluralisme ; elle peut être matérialiste, idéaliste ou neutre selon le principe retenu.
    6: Position qui n'admet qu'un ordre de réalité ; en droit, elle soutient, avec Kelsen, que normes internes et normes internationales forment un seul système.
    7: Le terme remonte à Wolff, qui classait ainsi les philosophes n'admettant qu'un genre de substance ; on l'applique rétrospectivement à Parménide et à Spinoza, et Haeckel en fit son drapeau.
  childExample: Selon le monisme, le corps et l'esprit sont faits d'une seule et même chose.
  example: Au dualisme de Descartes, on oppose le monisme de Spinoza et sa substance unique.
  plainEtymology: Vient d'un mot grec qui veut dire « seul ».
  etymology: De l'allemand Monismus, formé sur le grec μόνος, « seul ».
  etymons: [{ dictId: greek, headword: μόνος, meaning: seul }]
  family: [moniste, monade]
- headword: monologue
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le moment où un acteur parle tout seul sur la scène.
    2: Paroles qu'un personnage se dit à lui-même, à voix haute.
    3: Discours qu'un personnage de théâtre prononce lorsqu'il est seul ou croit l'être.
    4: Convention théâtrale par laquelle un personnage isolé pense tout haut et livre au public ses doutes ou ses projets.
    5: Parole sans interlocuteur et, par ironie, discours qui ne laisse pas répondre. La « tirade » s'adresse à un partenaire ; l'« aparté » se glisse brièvement à son insu.
    6: En dramaturgie, discours solitaire à fonction informative, lyrique ou délibérative ; les stances de Rodrigue, dans Le Cid, conduisent ainsi du déchirement à la décision.
    7: Formé sur « dialogue », le nom du discours solitaire passe de la scène au roman ; dit intérieur, il transcrit chez Dujardin, puis chez Joyce, la pensée à l'état naissant.
  childExample: Seul sur la scène, l'acteur récite un long monologue.
  example: Resté seul, Harpagon pleure sa cassette dans un monologue célèbre.
  otherSenses:
    - { minLevel: 3, text: "Long discours d'une personne qui ne laisse pas parler les autres." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « seul » et « parole ».
  etymology: Formé sur le modèle de dialogue, avec le grec μόνος, « seul », et λόγος, « parole ».
  etymons: [{ dictId: greek, headword: μόνος, meaning: seul }, { dictId: greek, headword: λόγος, meaning: parole }]
  synonyms: [soliloque]
  family: [monologuer, dialogue]
- headword: monopole
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Quand un marchand est le seul à vendre quelque chose, comme l'unique glacier de la plage.
    2: Situation d'une entreprise qui est la seule à vendre un produit.
    3: Situation dans laquelle un vendeur unique fournit un bien ou un service, sans concurrent.
    4: Maîtrise exclusive d'un marché, accordée par la loi ou acquise de fait, qui permet d'imposer ses prix.
    5: Exclusivité de vente et, au figuré, possession qu'on refuse de partager. Dans l'« oligopole », quelques vendeurs subsistent ; ici, l'acheteur n'a plus aucun choix.
    6: En microéconomie, marché à offreur unique, capable de fixer un prix supérieur au coût marginal ; il est dit naturel lorsqu'une seule firme produit à moindre coût que plusieurs.
    7: Aristote illustre déjà la vente exclusive par Thalès louant tous les pressoirs à huile ; Weber transpose la notion à l'État, seul détenteur de la violence physique légitime.
  childExample: Seul boulanger de l'île, il a le monopole du pain.
  example: L'ouverture à la concurrence a mis fin au monopole de l'opérateur historique.
  otherSenses:
    - { minLevel: 4, text: "Possession exclusive d'une qualité ou d'un droit, que l'on prétend ne partager avec personne." }
  plainEtymology: Vient de deux mots grecs qui veulent dire « seul » et « vendre ».
  etymology: Par le latin monopolium, du grec μονοπώλιον, de μόνος, « seul », et πωλέω, « vendre ».
  etymons: [{ dictId: latin, headword: monopolium, meaning: vente exclusive }, { dictId: greek, headword: μόνος, meaning: seul }, { dictId: greek, headword: πωλέω, meaning: vendre }]
  synonyms: [exclusivité]
  family: [monopoliser, monopolisation, monopolistique]
- headword: monotone
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Toujours pareil et un peu ennuyeux, comme le tic-tac d'une horloge.
    2: Qui ennuie parce que rien ne change.
    3: Qui reste sur le même ton ou qui lasse par son manque de variété.
    4: Dont la régularité sans surprise engourdit l'attention et inspire l'ennui, parfois une douce mélancolie.
    5: Au propre, dit ou chanté sur un seul ton ; par extension, sans variété. « Uniforme » se contente de constater ce que cet adjectif fait ressentir comme lassant.
    6: Qui ne varie pas dans son allure ; en analyse mathématique, se dit d'une fonction toujours croissante ou toujours décroissante sur un intervalle.
    7: Parti de la voix tenue sur un seul ton, le mot a gagné tout ce qui se répète ; Verlaine unit les deux valeurs, sonore et morale, dans sa Chanson d'automne.
  childExample: Il lit d'une voix monotone, toujours sur le même ton, et tout le monde s'endort.
  example: Rien ne venait rompre le défilé monotone de champs tous semblables.
  plainEtymology: Vient d'un mot grec qui veut dire « sur un seul ton ».
  etymology: Du grec μονότονος, de μόνος, « seul », et τόνος, « tension, ton ».
  etymons: [{ dictId: greek, headword: μονότονος, meaning: d'un seul ton }, { dictId: greek, headword: τόνος, meaning: tension }]
  synonyms: [uniforme, monocorde, répétitif]
  childSynonyms: [ennuyeux]
  family: [monotonie, ton]
- headword: monument
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🏛️
  levels:
    1: Une grande construction que l'on vient admirer, comme la tour Eiffel.
    2: Construction remarquable par sa beauté, sa taille ou son histoire.
    3: Édifice qui présente un intérêt artistique ou historique particulier.
    4: Ouvrage imposant qu'une société conserve parce qu'elle y reconnaît un témoin de son passé ou de sa grandeur.
    5: Édifice digne de mémoire et, au figuré, œuvre d'une ampleur exceptionnelle. Un « bâtiment » se définit par son usage ; lui, par ce qu'il rappelle.
    6: En droit du patrimoine, on le dit historique quand, immeuble ou objet, il est classé ou inscrit pour son intérêt d'histoire ou d'art, ce qui soumet les travaux à contrôle.
    7: D'abord tombeau ou tout témoignage du passé, même écrit, il est devenu édifice mémorable ; Riegl distingue celui qu'on élève pour commémorer de celui que la postérité institue après coup.
  childExample: La tour Eiffel est le monument le plus célèbre de Paris.
  example: L'abbaye a été classée monument historique avant d'être restaurée.
  otherSenses:
    - { minLevel: 2, text: "Statue ou construction élevée en souvenir d'une personne ou d'un événement." }
    - { minLevel: 4, text: "Œuvre imposante, destinée à durer." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui fait se souvenir ».
  etymology: Du latin monumentum, « ce qui rappelle le souvenir », de monere, « faire penser, avertir ».
  etymons: [{ dictId: latin, headword: monumentum, meaning: marque de souvenir }, { dictId: latin, headword: monere, meaning: avertir }]
  synonyms: [édifice]
  family: [monumental, monumentalité]
- headword: morale
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Les règles qui disent ce qui est bien ou mal, comme ne pas mentir.
    2: Ensemble des règles qui aident à distinguer le bien du mal et à bien agir.
    3: Ensemble des principes de conduite qu'une personne ou une société tient pour bons.
    4: Système de devoirs et de valeurs qui oblige la conscience, même en l'absence de loi ou de témoin.
    5: Doctrine du bien et du devoir. Le droit contraint du dehors, elle oblige du dedans ; on réserve souvent « éthique » à la réflexion sur ses fondements.
    6: Théorie de l'action bonne, que la philosophie fonde sur le devoir avec Kant, sur les conséquences avec les utilitaristes ou sur les vertus avec Aristote.
    7: Cicéron forgea l'adjectif latin pour traduire le mot grec désignant l'étude des mœurs ; devenue science du devoir, elle est à son tour soumise par Nietzsche à une généalogie.
  childExample: La morale nous apprend qu'il est mal de voler, même si personne ne nous voit.
  example: Ce procédé est peut-être légal, mais la morale le réprouve.
  otherSenses:
    - { minLevel: 2, text: "Leçon que l'on tire d'une fable ou d'une histoire." }
    - { minLevel: 2, text: "« Faire la morale », c'est reprocher à quelqu'un sa conduite en lui disant comment agir." }
  plainEtymology: Vient d'un mot latin qui veut dire « manière de se conduire ».
  etymology: Féminin substantivé de moral, du latin moralis, « relatif aux mœurs », de mos, « coutume ».
  etymons: [{ dictId: latin, headword: moralis, meaning: relatif aux mœurs }, { dictId: latin, headword: mos, meaning: coutume }]
  synonyms: [éthique, moralité]
  family: [moral, moralité, moraliste, immoral]
- headword: morigéner
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Gronder quelqu'un en lui expliquant longuement comment il doit se tenir.
    2: Faire des reproches à quelqu'un en lui faisant la leçon.
    3: Réprimander une personne pour corriger sa conduite.
    4: Reprendre quelqu'un d'un ton sentencieux, comme un maître parle à un enfant.
    5: Adresser des remontrances morales. Moins vif que « tancer », plus littéraire que « sermonner », le verbe suppose une supériorité dont le narrateur sourit souvent.
    6: Réprimander au nom des bonnes mœurs ; dans la comédie classique, c'est l'office des pères et des tuteurs, tel Dom Louis face à Dom Juan.
    7: Le verbe a signifié « former les mœurs, élever », et l'on disait un enfant bien ou mal morigéné ; de toute l'éducation, il n'a conservé que la réprimande.
  childExample: Le roi fait venir le prince désobéissant pour le morigéner pendant une heure.
  example: Le vieil oncle ne cessait de morigéner son neveu sur ses dettes et ses fréquentations.
  plainEtymology: Vient d'un mot latin qui veut dire « docile, bien élevé ».
  etymology: Du latin médiéval morigenatus, « bien élevé », altération du participe de morigerari, « être complaisant », formé sur mos, « coutume ».
  etymons: [{ dictId: latin, headword: morigerari, meaning: être complaisant }, { dictId: latin, headword: mos, meaning: coutume }]
  synonyms: [sermonner, réprimander, admonester, tancer]
  childSynonyms: [gronder]
  family: [mœurs, moral]
- headword: morne
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Triste et sans vie, comme une rue vide un jour de pluie.
    2: Qui est triste et ennuyeux, sans rien de gai.
    3: Qui exprime l'abattement ou qui porte à la tristesse par son manque d'éclat.
    4: Empreint d'une tristesse éteinte et silencieuse, où il n'entre plus ni révolte ni attente.
    5: Abattu, en parlant d'un être ; terne et désolant, en parlant d'un lieu ou d'une durée. « Morose » implique une mauvaise humeur qui est ici absente.
    6: D'une tristesse sans relief ; épithète chère aux romantiques, elle projette l'accablement sur le paysage, comme chez Hugo apostrophant la plaine de Waterloo.
    7: Parent de l'anglais « to mourn », porter le deuil, l'adjectif disait l'affliction des personnes ; en s'étendant aux choses, il a glissé vers la tristesse de l'ennui.
  childExample: Sans fleurs ni oiseaux, sous le ciel gris, le jardin paraît bien morne.
  example: Le train traversait une morne plaine, grise et vide jusqu'à l'horizon.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Aux Antilles et dans l'océan Indien, colline ou petite montagne isolée." }
  plainEtymology: Vient sans doute d'un mot des Francs qui voulait dire « être triste ».
  etymology: Probablement de l'ancien verbe morner, « être triste », d'origine francique.
  synonyms: [triste, terne, maussade]
  childSynonyms: [triste]
- headword: morose
  partOfSpeech: adjective
  minLevel: 3
  emoji: 😒
  levels:
    1: Triste et grognon, comme quand on n'a envie de jouer à rien.
    2: Qui est d'humeur triste et que rien n'amuse.
    3: Qui montre une humeur sombre et chagrine, difficile à égayer.
    4: Enfermé dans une tristesse mêlée de mécontentement, durable et souvent sans cause précise.
    5: D'humeur chagrine et, par extension, sans entrain, en parlant d'une ambiance. Le « mélancolique » trouve une douceur à sa peine ; celui-ci la remâche.
    6: Sombre et sans élan ; le commentaire économique l'applique à une conjoncture où la confiance et l'activité languissent sans qu'il y ait de crise ouverte.
    7: L'adjectif de l'humeur chagrine vient d'un mot latin signifiant « difficile à contenter » ; la « délectation morose » des théologiens relève d'un homonyme, tiré de mora, le retard.
  childExample: Depuis que son ami a déménagé, Tom est morose et rien ne le fait rire.
  example: D'humeur morose, il remâchait son échec sans adresser la parole à personne.
  plainEtymology: Vient d'un mot latin qui veut dire « difficile à contenter ».
  etymology: Du latin morosus, « d'humeur difficile », de mos, « manière d'être ».
  etymons: [{ dictId: latin, headword: morosus, meaning: d'humeur difficile }, { dictId: latin, headword: mos, meaning: manière d'être }]
  synonyms: [maussade, sombre, renfrogné]
  childSynonyms: [triste, grognon]
  family: [morosité]
- headword: mosaïque
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Un dessin fait de tout petits carreaux de couleur collés côte à côte.
    2: Décor formé de petits morceaux de pierre ou de verre assemblés.
    3: Assemblage de petits cubes colorés, fixés dans un mortier, qui orne un sol ou un mur.
    4: Art de composer avec des fragments une image durable, dont l'unité n'apparaît qu'à distance.
    5: Décor de fragments juxtaposés et, au figuré, ensemble composite. À l'inverse du « mélange », chaque élément y demeure distinct.
    6: En archéologie, revêtement de tesselles scellées dans un mortier ; surtout pavement à Rome, il couvre à Byzance murs et coupoles de verre à fond d'or.
    7: Ce décor de menus cubes devrait son nom aux grottes consacrées aux Muses qu'il ornait ; il n'a aucun rapport avec l'adjectif homonyme qualifiant la loi de Moïse.
  childExample: Nous avons collé des centaines de petits carreaux pour faire une mosaïque.
  example: Les fouilles ont dégagé une mosaïque romaine à laquelle ne manque aucune tesselle.
  otherSenses:
    - { minLevel: 3, text: "Ensemble fait d'éléments nombreux et variés placés côte à côte." }
  plainEtymology: Vient d'un mot italien qui remonte au nom des Muses, les déesses des arts.
  etymology: De l'italien mosaico, du latin médiéval musaicum, altération de musivum, que l'on rattache à Musa, « Muse ».
  etymons: [{ dictId: latin, headword: musivum, meaning: ouvrage de mosaïque }, { dictId: latin, headword: Musa, meaning: Muse }]
  family: [mosaïste]
- headword: multiplier
  partOfSpeech: verb
  minLevel: 2
  emoji: ✖️
  levels:
    1: Compter plusieurs fois le même nombre, comme trois paquets de quatre billes, qui font douze.
    2: Faire l'opération qui remplace plusieurs additions du même nombre.
    3: Calculer le produit d'un nombre par un autre.
    4: Appliquer un facteur à une quantité, ce qui, malgré l'intuition, la diminue quand ce facteur est compris entre zéro et un.
    5: Former un produit et, par extension, rendre bien plus nombreux. « Augmenter » vaut pour tout accroissement ; ce verbe suppose répétition ou changement d'échelle.
    6: En algèbre, composer deux éléments par la loi produit, distributive sur l'addition ; l'ordre des facteurs, indifférent pour les réels, compte pour les matrices.
    7: Littéralement « faire beaucoup de plis », le verbe a toujours joint le calcul du produit à l'accroissement ; son emploi intransitif survit dans le biblique « croissez et multipliez ».
  childExample: Pour trouver le double de six, il faut le multiplier par deux.
  example: Il suffit de multiplier la longueur par la largeur pour obtenir l'aire du rectangle.
  otherSenses:
    - { minLevel: 2, text: "Faire quelque chose un grand nombre de fois ; rendre plus nombreux." }
    - { minLevel: 2, text: "« Se multiplier », c'est devenir de plus en plus nombreux ou se reproduire." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre nombreux ».
  etymology: Du latin multiplicare, « accroître », de multiplex, « aux nombreux plis ».
  etymons: [{ dictId: latin, headword: multiplicare, meaning: accroître }, { dictId: latin, headword: multiplex, meaning: aux nombreux plis }]
  family: [multiplication, multiple, multiplicateur, démultiplier]
- headword: munificence
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: La très grande générosité d'un roi qui offre des trésors à tous ses invités.
    2: Qualité d'une personne qui fait d'énormes cadeaux.
    3: Disposition à donner avec une générosité grandiose.
    4: Générosité éclatante, propre aux puissants, qui honore celui qui donne autant qu'elle comble celui qui reçoit.
    5: Grandeur dans le don. On la confond souvent avec la « magnificence », qui est l'éclat de la dépense, même faite pour soi seul.
    6: Libéralité fastueuse ; l'épigraphie romaine en loue les notables qui offraient à leur cité jeux, thermes ou banquets, pratique que les historiens nomment évergétisme.
    7: Cette largesse tient son nom du latin munus, à la fois présent et charge publique ; le don princier y apparaît comme une obligation du rang, qui oblige en retour.
  childExample: Dans sa munificence, la reine offrit un sac d'or à chaque habitant.
  example: La ville doit son hôpital et son théâtre à la munificence d'un seul donateur.
  plainEtymology: Vient de deux mots latins qui veulent dire « faire un cadeau ».
  etymology: Du latin munificentia, « générosité », de munus, « présent », et facere, « faire ».
  etymons: [{ dictId: latin, headword: munificentia, meaning: générosité }, { dictId: latin, headword: munus, meaning: présent }]
  synonyms: [largesse, libéralité, générosité]
  childSynonyms: [générosité]
  family: [munificent, rémunérer]
- headword: mûrir
  partOfSpeech: verb
  minLevel: 2
  emoji: 🍅
  levels:
    1: Devenir bon à manger, comme une fraise verte qui rougit au soleil.
    2: Pour un fruit ou une graine, devenir peu à peu prêt à être cueilli.
    3: Parvenir à son complet développement, en parlant des fruits et des grains.
    4: Atteindre son plein épanouissement par une lente évolution intérieure, qu'on ne gagne rien à brusquer.
    5: Venir à maturité, qu'il s'agisse d'un fruit, d'un projet ou d'un esprit. « Vieillir » ne dit que le temps écoulé ; ce verbe en dit le profit.
    6: En physiologie végétale, subir les changements qui rendent un fruit tendre, sucré et coloré ; la banane ou la tomate continuent de le faire après récolte, sous l'effet de l'éthylène.
    7: Le circonflexe rappelle l'ancienne forme « meürir » ; le verbe, qui dit l'arrivée du fruit à son terme, prête depuis longtemps à la réflexion le modèle d'un temps qui accomplit.
  childExample: Ces tomates sont encore vertes, laisse-les mûrir au soleil.
  example: Un automne chaud a permis au raisin de mûrir avant les vendanges.
  otherSenses:
    - { minLevel: 3, text: "Devenir plus réfléchi avec l'âge et l'expérience." }
    - { minLevel: 4, text: "Préparer longuement un projet ou une décision en y réfléchissant." }
  plainEtymology: Vient de « mûr », d'un mot latin qui veut dire « à point ».
  etymology: Dérivé de mûr, du latin maturus, « à point » ; il a remplacé un ancien verbe issu de maturare.
  etymons: [{ dictId: latin, headword: maturus, meaning: mûr }, { dictId: latin, headword: maturare, meaning: faire mûrir }]
  family: [mûr, mûrement, mûrissement, maturité]
- headword: murmurer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤫
  levels:
    1: Parler tout bas, comme pour dire un secret à l'oreille.
    2: Dire quelque chose d'une voix très basse et douce.
    3: Prononcer des paroles à mi-voix, de façon à peine distincte.
    4: Parler dans un souffle, par tendresse, par timidité ou par souci de discrétion.
    5: Dire à voix basse et, par analogie, bruire comme une source. « Chuchoter » suppose un souffle sans timbre ; ici la voix vibre encore faiblement.
    6: Parler sourdement ; dans la Bible et les règles monastiques, le verbe désigne la plainte étouffée contre l'autorité, celle des Hébreux au désert.
    7: Issu d'une onomatopée latine à redoublement qui valait aussi pour un grondement, le verbe a d'abord exprimé le mécontentement, avant de s'adoucir en parole dite tout bas.
  childExample: Maman vient me murmurer « bonne nuit » à l'oreille.
  example: À bout de forces, le blessé ne put que murmurer un nom, presque inaudible.
  otherSenses:
    - { minLevel: 3, text: "Faire un bruit léger et continu, en parlant de l'eau ou du vent." }
    - { minLevel: 4, text: "Se plaindre sourdement, sans oser protester tout haut." }
  plainEtymology: Vient d'un mot latin qui imite un bruit sourd.
  etymology: Du latin murmurare, « gronder sourdement », de murmur, mot imitatif.
  etymons: [{ dictId: latin, headword: murmurare, meaning: gronder sourdement }, { dictId: latin, headword: murmur, meaning: bruit sourd }]
  synonyms: [chuchoter, susurrer, souffler]
  family: [murmure, murmurant]
- headword: musée
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🖼️
  levels:
    1: Un endroit où l'on va regarder des tableaux, des statues ou des squelettes de dinosaures.
    2: Lieu où des œuvres et des objets intéressants sont gardés et montrés à tous.
    3: Établissement qui conserve et expose des collections d'intérêt artistique, historique ou scientifique.
    4: Institution qui retire des objets de l'usage pour les étudier et les transmettre ; le mot évoque parfois un passé figé.
    5: Lieu de conservation ouvert au public et, au figuré, endroit où plus rien ne change. À la différence de la galerie d'art, il n'expose pas pour vendre.
    6: En droit français, collection permanente d'intérêt public organisée pour la connaissance et le plaisir des visiteurs ; les œuvres des collections publiques sont en principe inaliénables.
    7: Sanctuaire des Muses, puis communauté savante d'Alexandrie, il prend au XVIIIe siècle le sens de collection publique, que consacre l'ouverture du Louvre en 1793.
  childExample: Au musée, nous avons vu des momies et de très vieux tableaux.
  example: Le conservateur du musée a sorti des réserves une centaine de toiles.
  plainEtymology: Vient d'un mot grec qui désignait le temple des Muses, les déesses des arts.
  etymology: Par le latin museum, du grec Μουσεῖον, « sanctuaire des Muses », de Μοῦσα, « Muse ».
  etymons: [{ dictId: latin, headword: museum, meaning: lieu consacré aux Muses }, { dictId: greek, headword: Μουσεῖον, meaning: sanctuaire des Muses }, { dictId: greek, headword: Μοῦσα, meaning: Muse }]
  synonyms: [muséum, galerie]
  family: [muse, muséum, muséologie, muséal]
- headword: mutation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Un grand changement qui dure, comme quand un village devient une ville.
    2: Changement profond après lequel les choses ne sont plus comme avant.
    3: Transformation profonde et durable d'une société, d'une activité ou d'un être.
    4: Changement de nature et non de simple degré, ressenti comme le passage sans retour à un état nouveau.
    5: Transformation qui atteint les structures. Plus tranchée que l'« évolution », elle n'implique ni la violence ni le projet d'une « révolution ».
    6: Changement durable ; en génétique, modification de la séquence de l'ADN, spontanée ou induite, qui fournit à la sélection naturelle sa matière première.
    7: Vieux nom de tout changement, notamment de propriétaire, le mot reçoit de Hugo de Vries, vers 1900, le sens de variation héréditaire brusque, qui colore depuis ses emplois sociaux.
  childExample: Avec ses nouveaux quartiers et son tramway, notre ville est en pleine mutation.
  example: Bouleversée par le numérique, la presse est un secteur en pleine mutation.
  otherSenses:
    - { minLevel: 3, text: "Changement de poste ou de lieu de travail d'un employé." }
    - { minLevel: 3, text: "Modification d'un gène, parfois transmise aux descendants." }
    - { minLevel: 5, text: "En droit, transfert d'un bien d'un propriétaire à un autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « changement ».
  etymology: Du latin mutatio, « changement », de mutare, « changer ».
  etymons: [{ dictId: latin, headword: mutatio, meaning: changement }, { dictId: latin, headword: mutare, meaning: changer }]
  synonyms: [transformation, métamorphose, changement]
  family: [muter, mutant, muer, immuable]
- headword: mystère
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une chose que personne n'arrive à expliquer, comme un gâteau disparu d'une boîte fermée.
    2: Ce qui reste caché ou impossible à comprendre.
    3: Fait dont la cause ou la nature échappe à la connaissance.
    4: Part d'inconnu qui résiste à l'explication et qui, pour cette raison même, attire ou inquiète.
    5: Réalité cachée ou incompréhensible. L'« énigme » attend sa solution et le « secret » est connu de quelqu'un ; lui peut rester impénétrable à tous.
    6: Ce qui dépasse la compréhension ; en théologie chrétienne, vérité que la raison ne peut atteindre seule et qui est reçue par révélation, telle la Trinité.
    7: Rite réservé aux initiés, comme à Éleusis, puis vérité de foi, il désigne enfin toute chose inexpliquée ; Gabriel Marcel l'oppose au problème, parce que celui qui interroge y est engagé.
  childExample: Personne ne sait où est passé le hamster, c'est un vrai mystère.
  example: Les enquêteurs n'ont jamais percé le mystère de cette disparition.
  otherSenses:
    - { minLevel: 3, text: "Précautions que l'on prend pour tenir une chose cachée." }
    - { minLevel: 4, text: "Au Moyen Âge, grande pièce de théâtre à sujet religieux." }
  plainEtymology: Vient d'un mot grec qui désignait une cérémonie secrète.
  etymology: Par le latin mysterium, du grec μυστήριον, « rite secret », de μύστης, « initié ».
  etymons: [{ dictId: latin, headword: mysterium, meaning: rite secret }, { dictId: greek, headword: μυστήριον, meaning: rite secret }]
  synonyms: [énigme, secret]
  family: [mystérieux, mystérieusement, mystique]
- headword: mystérieux
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qu'on n'arrive pas à expliquer, comme un bruit dans un grenier vide.
    2: Qui est difficile à comprendre et semble cacher un secret.
    3: Dont la cause, le sens ou l'identité demeurent inconnus.
    4: Qui intrigue en laissant deviner quelque chose de caché, avec un charme mêlé d'inquiétude.
    5: Qui recèle un secret ou affecte d'en détenir un. « Étrange » note un écart avec l'habitude, « obscur » un défaut de clarté ; ce mot promet une révélation.
    6: Qui demeure inexpliqué ; le roman policier finit par réduire un tel fait à des causes ordinaires, tandis que le récit fantastique maintient l'hésitation.
    7: D'abord appliqué à ce qui enferme un sens sacré, l'adjectif s'est étendu à tout ce qui se dérobe à l'explication ; le symbolisme en a fait une valeur poétique.
  childExample: Un mystérieux inconnu a laissé un message codé devant la porte.
  example: Ce manuscrit, que nul n'a su déchiffrer, reste aussi mystérieux qu'au premier jour.
  otherSenses:
    - { minLevel: 2, text: "Qui garde ses secrets et ne veut pas dire ce qu'il sait." }
  plainEtymology: Vient de « mystère », d'un mot grec qui désignait une cérémonie secrète.
  etymology: Dérivé de mystère, du latin mysterium, emprunté au grec μυστήριον, « rite secret ».
  etymons: [{ dictId: latin, headword: mysterium, meaning: rite secret }, { dictId: greek, headword: μυστήριον, meaning: rite secret }]
  synonyms: [énigmatique, inexplicable, secret]
  childSynonyms: [étrange, secret]
  family: [mystère, mystérieusement]
  forms: [mystérieuse]
- headword: mythe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Une très vieille histoire avec des dieux et des héros, comme celle d'Hercule.
    2: Histoire très ancienne qui explique le monde par les aventures de dieux ou de héros.
    3: Récit traditionnel mettant en scène des êtres surnaturels et rendant compte de l'origine des choses.
    4: Récit fondateur, sans auteur connu, où un peuple exprime par des symboles sa vision de la condition humaine.
    5: Récit sacré des origines et, par extension, croyance sans fondement. La « légende » brode sur un fait historique ; lui se situe dans un temps antérieur à l'histoire.
    6: En anthropologie, récit collectif des origines tenu pour vrai ; Lévi-Strauss le définit par l'ensemble de ses versions et y voit un outil logique pour surmonter des contradictions.
    7: Simple parole chez Homère, le terme grec en vint à désigner le récit fabuleux par opposition au logos, sans que Platon renonce à en forger là où la démonstration s'arrête.
  childExample: Le mythe d'Icare raconte l'histoire d'un garçon qui vola trop près du soleil.
  example: Les Grecs expliquaient le retour des saisons par le mythe de Perséphone.
  otherSenses:
    - { minLevel: 3, text: "Idée fausse à laquelle beaucoup de gens croient." }
    - { minLevel: 4, text: "Personne ou chose que l'admiration collective a transformée en symbole." }
  plainEtymology: Vient d'un mot grec qui veut dire « récit ».
  etymology: Du grec μῦθος, « parole, récit », puis « fable », par l'intermédiaire du bas latin.
  etymons: [{ dictId: greek, headword: μῦθος, meaning: récit }]
  synonyms: [légende, fable]
  family: [mythique, mythologie, mythomane]
- headword: mythologie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🔱
  levels:
    1: Toutes les histoires de dieux et de héros d'un peuple, comme celles de Zeus et d'Hercule.
    2: Ensemble des récits qu'un peuple raconte sur ses dieux et ses héros.
    3: Ensemble des mythes propres à une civilisation ou à une religion.
    4: Fonds de récits sacrés liés par des généalogies divines, où les arts continuent de puiser quand la croyance a disparu.
    5: Corps des mythes d'un peuple et, par extension, imaginaire entourant un objet. Elle ne se confond pas avec la « religion », qui comprend aussi rites et institutions.
    6: Corpus de mythes, et science qui les étudie ; sous sa forme comparée, elle permit à Dumézil de dégager trois fonctions communes aux récits indo-européens.
    7: Cet ensemble de récits divins, que l'âge classique nommait la Fable, prête son nom, avec Barthes, aux représentations par lesquelles une société fait passer son histoire pour nature.
  childExample: Dans la mythologie grecque, Poséidon est le dieu de la mer.
  example: Odin, Thor et Loki sont les grandes figures de la mythologie scandinave.
  plainEtymology: Vient d'un mot grec qui veut dire « récit de légendes ».
  etymology: Par le bas latin mythologia, du grec μυθολογία, de μῦθος, « récit », et λόγος, « discours ».
  etymons: [{ dictId: latin, headword: mythologia, meaning: récit de fables }, { dictId: greek, headword: μυθολογία, meaning: récit de fables }, { dictId: greek, headword: μῦθος, meaning: récit }]
  family: [mythe, mythologique, mythologue]
- headword: naïf
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui croit tout ce qu'on lui dit, même que les vaches marron donnent du chocolat.
    2: Qui fait trop facilement confiance et se laisse tromper.
    3: Qui est d'une confiance excessive, par manque d'expérience ou de jugement.
    4: Qui ne soupçonne ni le mal ni la ruse, avec une simplicité tantôt touchante, tantôt ridicule.
    5: Confiant par inexpérience. « Crédule » ne vise que la facilité à croire, « candide » la pureté du cœur ; ce mot tient des deux.
    6: Qui s'en tient aux apparences ; la philosophie qualifie ainsi le réalisme spontané, pour lequel les choses sont exactement telles que nous les percevons.
    7: Doublet populaire de « natif », il louait encore à l'âge classique le naturel sans artifice ; le soupçon de sottise l'a emporté, d'où le sens de trop confiant.
  childExample: Le corbeau est bien naïf de croire les compliments du renard.
  example: Il fallait être naïf pour confier ses économies à un inconnu.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'un art d'autodidactes, aux formes simples et aux couleurs franches." }
  plainEtymology: Vient d'un mot latin qui veut dire « comme à la naissance ».
  etymology: Du latin nativus, « inné, naturel », de nasci, « naître ».
  etymons: [{ dictId: latin, headword: nativus, meaning: inné }, { dictId: latin, headword: nasci, meaning: naître }]
  synonyms: [crédule, candide, ingénu]
  childSynonyms: [innocent]
  family: [naïveté, naïvement, natif]
  forms: [naïve]
- headword: naïveté
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Le défaut de celui qui croit tout, comme le Petit Chaperon rouge devant le loup.
    2: Caractère d'une personne qui fait confiance trop facilement.
    3: Excès de confiance dû à l'ignorance ou à l'inexpérience.
    4: Simplicité d'un esprit sans méfiance, qu'on trouve charmante chez l'enfant et qu'on reproche à l'adulte.
    5: Confiance irréfléchie et, par métonymie, propos qui la trahit. Contrairement à la « sottise », elle n'exclut pas l'intelligence et se corrige par l'expérience.
    6: Absence de soupçon ; feinte, elle devient en littérature un ressort de l'ironie, le regard du Persan ou de Candide dévoilant l'absurdité des usages.
    7: Avant de signifier crédulité, le mot nommait la vérité sans apprêt qu'on admirait chez La Fontaine ; Schiller oppose encore cet accord spontané avec la nature à la poésie sentimentale.
  childExample: Le loup profite de la naïveté de la fillette, qui croit tout ce qu'il dit.
  example: J'ai eu la naïveté de croire que cet escroc me rembourserait.
  plainEtymology: Vient de « naïf », d'un mot latin qui veut dire « naturel ».
  etymology: Dérivé de naïf, du latin nativus, « inné, naturel ».
  etymons: [{ dictId: latin, headword: nativus, meaning: inné }]
  synonyms: [crédulité, candeur, ingénuité]
  childSynonyms: [innocence]
  family: [naïf, naïvement]
- headword: narcissisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  emoji: 🪞
  levels:
    1: Le défaut de celui qui s'admire sans arrêt dans le miroir et ne pense qu'à lui.
    2: Admiration exagérée qu'une personne a pour elle-même.
    3: Amour excessif de sa propre personne et de son image.
    4: Attention exclusive portée à soi, qui réclame l'admiration des autres et cache souvent une grande fragilité.
    5: Complaisance envers sa propre image. L'« égoïsme » recherche son intérêt ; il s'agit ici de se contempler, autrui ne servant que de miroir.
    6: En psychanalyse, investissement de la libido sur le moi ; Freud y reconnaît en 1914 une composante normale du développement, et non une simple anomalie.
    7: Tiré de la fable de Narcisse par les psychiatres de la fin du XIXe siècle, ce nom de l'amour de soi est devenu, avec Christopher Lasch, un diagnostic porté sur toute une culture.
  childExample: Par narcissisme, la reine passe ses journées à s'admirer dans son miroir.
  example: Son narcissisme est tel qu'il a couvert ses murs de ses propres portraits.
  plainEtymology: Vient de Narcisse, un jeune homme des légendes grecques tombé amoureux de son reflet.
  etymology: Dérivé du nom de Narcisse, en grec Νάρκισσος, qui s'éprit de son image dans l'eau.
  etymons: [{ dictId: greek, headword: Νάρκισσος, meaning: Narcisse }]
  synonyms: [égotisme, égocentrisme]
  childSynonyms: [vanité]
  family: [narcissique, narcisse]
- headword: narquois
  partOfSpeech: adjective
  minLevel: 5
  emoji: 😏
  levels:
    1: Qui se moque sans rien dire, avec un petit sourire en coin.
    2: Qui se moque des autres d'un air malin.
    3: Qui exprime une moquerie fine et malicieuse.
    4: Qui raille à demi-mot, avec l'air satisfait de celui qui en sait plus qu'il ne dit.
    5: Moqueur avec ruse ; se dit surtout d'un sourire ou d'un ton. Plus discret que « goguenard », il n'a pas la dureté de « sarcastique ».
    6: D'une malice retenue ; la critique littéraire le dit d'un narrateur qui, tel celui des contes de Voltaire, laisse ses personnages se ridiculiser sans les condamner.
    7: Venu de l'argot, où il désignait un soldat vagabond vivant de filouterie, le mot a signifié « rusé » avant de se fixer sur la moquerie malicieuse.
  childExample: Avec un sourire narquois, le lièvre demande à la tortue si elle compte gagner.
  example: Il me regardait m'empêtrer dans mes excuses, un sourire narquois au coin des lèvres.
  plainEtymology: Vient d'un vieux mot d'argot qui désignait un soldat vagabond et rusé.
  etymology: Ancien mot d'argot désignant un soldat maraudeur, d'origine discutée ; son sens a subi l'influence de narguer.
  synonyms: [moqueur, railleur, goguenard, ironique]
  childSynonyms: [moqueur]
  family: [narquoisement]
  forms: [narquoise]
- headword: narrateur
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Celui qui raconte l'histoire et qui dit « il était une fois ».
    2: Personne ou personnage qui raconte une histoire.
    3: Celui qui prend en charge un récit, à la première ou à la troisième personne.
    4: Voix qui raconte et choisit ce que le lecteur saura, distincte de l'écrivain dans une fiction.
    5: Instance qui énonce le récit. L'« auteur » existe hors du livre ; lui n'existe que par le texte, et peut se tromper ou mentir.
    6: En narratologie, source du discours narratif ; Genette le dit homodiégétique s'il figure dans l'histoire qu'il raconte, hétérodiégétique s'il en est absent.
    7: Longtemps simple nom de celui qui relate, le terme s'est séparé de l'auteur dans la critique du XXe siècle ; pour Lejeune, leur identité avec le personnage définit l'autobiographie.
  childExample: Dans ce livre, le narrateur est un chat qui raconte sa propre vie.
  example: Le narrateur, qui dit « je » dans ce roman, ne doit pas être confondu avec l'auteur.
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui raconte ».
  etymology: Du latin narrator, de narrare, « raconter ».
  etymons: [{ dictId: latin, headword: narrator, meaning: celui qui raconte }, { dictId: latin, headword: narrare, meaning: raconter }]
  synonyms: [conteur, récitant]
  family: [narrer, narration, narratif]
  forms: [narratrice]
- headword: nation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tous les gens d'un pays, qui ont le même drapeau et la même histoire.
    2: Grand groupe de personnes unies par une histoire et par l'envie de vivre ensemble.
    3: Communauté humaine consciente de son unité historique ou culturelle, généralement établie sur un territoire.
    4: Peuple qui se reconnaît un passé et un destin communs, et qui entend se gouverner lui-même.
    5: Communauté politique fondée sur un sentiment d'appartenance. L'« État » en est l'appareil juridique, la « patrie » le visage affectif ; elle peut exister sans le premier.
    6: En droit constitutionnel français, être collectif indivisible, distinct des individus qui le composent, en qui la Déclaration de 1789 place le principe de toute souveraineté.
    7: Groupe de même naissance en latin, elle devient corps souverain à la Révolution ; Renan la fonde sur le consentement, et Benedict Anderson y voit une communauté imaginée.
  childExample: Aux Jeux olympiques, chaque nation défile derrière son drapeau.
  example: Le président s'est adressé à la nation pour appeler tous les citoyens à l'unité.
  plainEtymology: Vient d'un mot latin qui veut dire « naissance ».
  etymology: Du latin natio, « naissance », puis « peuple », de nasci, « naître ».
  etymons: [{ dictId: latin, headword: natio, meaning: peuple }, { dictId: latin, headword: nasci, meaning: naître }]
  synonyms: [peuple, pays]
  family: [national, nationalité, nationalisme, international]
- headword: naturalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Une façon d'écrire des histoires qui montre la vraie vie, même très dure, comme celle des mineurs.
    2: Manière d'écrire des romans en observant la vie des gens comme le ferait un savant.
    3: Mouvement littéraire de la fin du XIXe siècle qui veut peindre la société avec une exactitude scientifique.
    4: École menée par Zola, qui explique les personnages par leur hérédité et leur milieu, sans reculer devant la misère.
    5: Esthétique romanesque fondée sur l'enquête et le document. Elle prolonge le « réalisme », mais y ajoute une thèse déterministe empruntée à la physiologie.
    6: En histoire littéraire, doctrine exposée dans Le Roman expérimental, où Zola, s'inspirant de Claude Bernard, traite l'intrigue comme une expérience menée sur des tempéraments.
    7: Le mot désigna d'abord la philosophie qui n'admet rien hors de la nature, puis passa par la critique d'art avant de nommer le roman à ambition scientifique.
  childExample: Zola, le maître du naturalisme, est descendu dans une mine avant d'écrire son roman.
  example: Par le rôle qu'il donne à l'hérédité et au milieu, L'Assommoir illustre le naturalisme.
  otherSenses:
    - { minLevel: 6, text: "Doctrine philosophique selon laquelle rien n'existe en dehors de la nature et de ses lois." }
  plainEtymology: Vient d'un mot latin qui veut dire « naturel ».
  etymology: Formé sur le latin naturalis, « naturel », de natura, « nature ».
  etymons: [{ dictId: latin, headword: naturalis, meaning: naturel }, { dictId: latin, headword: natura, meaning: nature }]
  family: [naturaliste, nature, naturel]
- headword: naufrage
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: L'accident d'un bateau qui coule dans la mer.
    2: Perte d'un bateau qui coule ou se brise sur des rochers.
    3: Destruction ou engloutissement d'un navire à la suite d'un accident de navigation.
    4: Catastrophe où un bâtiment sombre, livrant ses occupants aux flots ; elle est l'image même du désastre sans remède.
    5: Perte d'un navire et, au figuré, ruine complète d'une entreprise ou d'une vie. L'« échouement » ne fait qu'immobiliser le bateau sur un fond.
    6: En droit maritime, perte du navire par submersion ou bris, comptée parmi les fortunes de mer ; tout capitaine doit secours aux personnes qu'elle met en danger.
    7: Littéralement « bris de navire », il fournit depuis Lucrèce, qui regarde du rivage la détresse des marins, une métaphore de l'existence dont Blumenberg a retracé l'histoire.
  childExample: Après le naufrage de son bateau, Robinson nage jusqu'à une île déserte.
  example: Le naufrage du Titanic fit environ mille cinq cents victimes.
  otherSenses:
    - { minLevel: 4, text: "Échec total, ruine complète." }
  plainEtymology: Vient de deux mots latins qui veulent dire « bateau » et « briser ».
  etymology: Du latin naufragium, de navis, « navire », et frangere, « briser ».
  etymons: [{ dictId: latin, headword: naufragium, meaning: bris de navire }, { dictId: latin, headword: navis, meaning: navire }, { dictId: latin, headword: frangere, meaning: briser }]
  synonyms: [perte, engloutissement]
  family: [naufragé, naufrageur]
- headword: naviguer
  partOfSpeech: verb
  minLevel: 2
  emoji: ⛵
  levels:
    1: Voyager sur l'eau dans un bateau.
    2: Se déplacer sur la mer, un lac ou un fleuve, ou y conduire un bateau.
    3: Faire route sur l'eau, en parlant d'un navire, de son équipage ou de ses passagers.
    4: Mener un bâtiment d'un point à un autre, ce qui demande de composer avec les vents et les courants.
    5: Aller sur l'eau et, au figuré, manœuvrer entre les difficultés. « Voguer », poétique, évoque le glissement ; ce verbe suppose une route et un savoir-faire.
    6: Dans la marine et l'aviation, déterminer sa position et tenir une route, à vue, à l'estime, d'après les astres ou par satellite.
    7: Emprunt savant pour « aller en bateau », il a pris la place de son doublet populaire « nager », issu du même verbe latin et passé au mouvement du corps dans l'eau.
  childExample: Mon grand-père m'apprend à naviguer sur son petit voilier.
  example: Les péniches ne peuvent plus naviguer lorsque le fleuve est en crue.
  otherSenses:
    - { minLevel: 2, text: "Passer d'une page à une autre sur Internet." }
  plainEtymology: Vient d'un mot latin qui veut dire « aller en bateau ».
  etymology: Du latin navigare, « voyager sur l'eau », de navis, « navire ».
  etymons: [{ dictId: latin, headword: navigare, meaning: voyager sur l'eau }, { dictId: latin, headword: navis, meaning: navire }]
  synonyms: [voguer, cingler]
  childSynonyms: [voguer]
  family: [navigation, navigateur, navigable, navire]
- headword: néant
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce qui resterait si tout disparaissait, la Terre, le ciel et les étoiles ; rien du tout.
    2: Ce qui n'existe pas, l'absence de toute chose.
    3: État de ce qui n'existe pas encore ou n'existe plus.
    4: Absence absolue d'être, dont l'idée donne le vertige et s'associe à celle de la mort.
    5: Non-être et, au figuré, nullité de ce qui ne vaut rien. Le « vide » suppose encore un espace ; ici, l'espace lui-même fait défaut.
    6: En philosophie, négation de l'être ; Bergson y dénonce une pseudo-idée, tandis que Sartre le fait venir au monde par la conscience, dont il fonde la liberté.
    7: Simple mot négatif de l'ancienne langue, encore lisible sur les formulaires, il est devenu le nom du non-être ; Pascal situe l'homme entre lui et l'infini.
  childExample: Dans cette légende, avant le début du monde, il n'y avait rien, seulement le néant.
  example: L'incendie a réduit à néant vingt années de travail.
  otherSenses:
    - { minLevel: 3, text: "Sur un formulaire, mention qui signifie « rien à signaler »." }
  plainEtymology: Vient peut-être de mots latins qui voulaient dire « pas une seule personne ».
  etymology: De l'ancien français nient, d'origine discutée ; peut-être d'une locution du latin populaire signifiant « pas un être vivant ».
  synonyms: [non-être, rien, vide]
  childSynonyms: [rien]
  family: [anéantir, anéantissement, néanmoins]
- headword: néfaste
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui fait du mal, comme la fumée pour les poumons.
    2: Qui a de très mauvaises conséquences.
    3: Qui cause du tort ou entraîne des malheurs.
    4: Dont l'influence se révèle désastreuse, souvent à la longue et comme par fatalité.
    5: Qui porte malheur et, couramment, qui nuit gravement. Plus fort que « nuisible », il n'évoque pas la mort aussi directement que « funeste ».
    6: Aujourd'hui synonyme de dommageable, il qualifie en histoire romaine les jours où la religion interdisait au préteur de rendre la justice.
    7: De l'interdit sacré pesant sur certains jours, on est passé au mauvais augure, puis au simple effet nuisible ; une notion rituelle s'est ainsi changée en jugement causal.
  childExample: Le manque de sommeil a un effet néfaste sur la santé.
  example: Ce conseiller exerça sur le roi une influence néfaste, qui mena le pays à la ruine.
  plainEtymology: Vient d'un mot latin qui veut dire « interdit par les dieux ».
  etymology: Du latin nefastus, « interdit par la loi divine », de nefas, « sacrilège ».
  etymons: [{ dictId: latin, headword: nefastus, meaning: interdit par les dieux }, { dictId: latin, headword: nefas, meaning: sacrilège }]
  synonyms: [nuisible, funeste, nocif, désastreux]
  childSynonyms: [mauvais]
  family: [faste]
