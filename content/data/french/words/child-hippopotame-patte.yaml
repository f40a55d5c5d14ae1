- headword: hippopotame
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦛
  levels:
    1: Très gros animal d'Afrique, à la bouche énorme, qui passe ses journées dans l'eau.
    2: Gros mammifère aux pattes courtes, qui vit dans les fleuves d'Afrique et mange de l'herbe.
    3: Mammifère herbivore semi-aquatique, au corps massif et à la peau presque nue.
    4: Herbivore massif des fleuves africains, dont l'air placide cache une redoutable agressivité.
    5: Mammifère amphibie, terme de comparaison pour la lourdeur. Malgré son nom, il est étranger à la famille du cheval, dont le rhinocéros est bien plus proche.
    6: En phylogénie, grand artiodactyle amphibie dont les données moléculaires ont fait le plus proche parent vivant des cétacés ; il en subsiste deux espèces.
    7: Le « cheval du fleuve » des Grecs, qu'Hérodote affuble d'une crinière, était pour les Égyptiens une bête ambivalente, liée au désordre avec Seth, à la maternité avec Taouret.
  childExample: Un gros hippopotame bâille, plongé dans le fleuve jusqu'aux oreilles.
  example: À la nuit tombée, un hippopotame de deux tonnes sortit du fleuve pour brouter.
  plainEtymology: Vient de deux mots grecs qui veulent dire « cheval du fleuve ».
  etymology: Du latin hippopotamus, pris au grec ἱπποπόταμος, de ἵππος, « cheval », et ποταμός, « fleuve ».
  etymons: [{ dictId: latin, headword: hippopotamus, meaning: hippopotame }, { dictId: greek, headword: ἱπποπόταμος, meaning: cheval du fleuve }, { dictId: greek, headword: ἵππος, meaning: cheval }, { dictId: greek, headword: ποταμός, meaning: fleuve }]
- headword: hirondelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petit oiseau noir et blanc à queue fourchue, qui revient au printemps.
    2: Oiseau migrateur aux ailes pointues, qui attrape les insectes en volant.
    3: Passereau insectivore à queue échancrée, qui bâtit souvent un nid de boue sous les toits.
    4: Oiseau migrateur fidèle à son nid, dont le retour annonce les beaux jours.
    5: Passereau migrateur et, proverbialement, premier signe d'un renouveau. Elle se perche sur les fils, ce que ne fait jamais le martinet, qui lui ressemble.
    6: En ornithologie, passereau hirundinidé chassant en vol ; la plupart des nicheuses d'Europe hivernent au sud du Sahara, et leur déclin suit celui des insectes.
    7: Le nom de cet oiseau du printemps a remplacé « aronde », que garde la menuiserie. Aristote dit déjà qu'une seule ne fait pas la saison, pas plus qu'un jour le bonheur.
  childExample: Revenue d'Afrique, une hirondelle construit son nid de boue sous notre toit.
  example: On reconnaît une hirondelle rustique à sa longue queue fourchue.
  plainEtymology: Vient de « hirundo », le nom de cet oiseau en latin.
  etymology: De l'ancien occitan irondela, diminutif issu du latin hirundo ; a remplacé l'ancien français aronde.
  etymons: [{ dictId: latin, headword: hirundo, meaning: hirondelle }]
  family: [hirondeau]
- headword: hiver
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⛄
  levels:
    1: Saison où il fait très froid et où il peut neiger.
    2: Saison la plus froide de l'année, entre l'automne et le printemps.
    3: Saison des jours courts, qui dure en France du solstice de décembre à l'équinoxe de mars.
    4: Saison du froid et du repos de la nature, qui évoque la rigueur autant que l'intimité du foyer.
    5: Saison froide ; au figuré, vieillesse ou période d'engourdissement. Sous les tropiques, « hivernage » désigne tout autre chose, la saison des pluies.
    6: En climatologie, saison froide due à l'inclinaison de l'axe terrestre et non à l'éloignement du Soleil, dont la Terre est au plus près début janvier.
    7: Ancien adjectif, tiré de « hibernum tempus », ce nom de la mauvaise saison a éliminé hiems. Mallarmé en fait, contre le printemps maladif, le temps lucide de l'art.
  childExample: En hiver, je fais des bonshommes de neige.
  example: Cet hiver fut si rigoureux que la Seine gela.
  plainEtymology: Vient d'une expression latine qui désignait le temps du froid.
  etymology: Du latin hibernum tempus, « saison froide », de hibernus, « hivernal », apparenté à hiems, « hiver ».
  etymons: [{ dictId: latin, headword: hibernus, meaning: hivernal }, { dictId: latin, headword: hiems, meaning: hiver }]
  family: [hivernal, hiverner, hiberner, hivernage]
- headword: igloo
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Petite maison ronde faite avec des blocs de neige.
    2: Abri arrondi que les Inuits construisent avec de la neige dure.
    3: Construction en coupole, faite de blocs de neige, traditionnelle dans l'Arctique.
    4: Abri de neige en dôme, devenu le cliché de la vie inuite, bien qu'il n'ait été qu'un logis saisonnier.
    5: Dôme de neige habitable et, par analogie, tente arrondie. Il est bâti de blocs assemblés, à la différence de l'abri simplement creusé dans une congère.
    6: En architecture vernaculaire, coupole de neige montée en spirale, sans cintre ; l'air pris dans les blocs isole, et l'entrée en contrebas piège le froid.
    7: En inuktitut, le mot désigne toute maison, quel qu'en soit le matériau ; l'emprunt l'a restreint à l'abri de neige, seul à frapper l'imagination des voyageurs.
  childExample: Nous empilons des blocs de neige pour construire un igloo.
  example: Le chasseur inuit tailla des blocs de neige et bâtit un igloo pour la nuit.
  plainEtymology: Vient d'un mot des Inuits qui veut dire « maison ».
  etymology: De l'inuktitut iglu, « maison », par l'intermédiaire de l'anglais.
  variants: [iglou]
- headword: insecte
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🪲
  levels:
    1: Petite bête à six pattes, comme la fourmi ou la mouche.
    2: Petit animal qui a six pattes, deux antennes et souvent des ailes.
    3: Invertébré à trois paires de pattes, dont le corps comprend une tête, un thorax et un abdomen.
    4: Petit animal articulé à six pattes, qui évoque le pullulement, l'étrangeté ou l'insignifiance.
    5: Arthropode à six pattes et, abusivement, toute bestiole. Ni l'araignée ni le cloporte, qui est un crustacé, n'entrent dans la catégorie.
    6: En zoologie, arthropode hexapode respirant par des trachées ; avec environ un million d'espèces décrites, la classe est la plus diversifiée du règne animal.
    7: Calque latin du grec entomon, « entaillé », le mot couvrait les petits animaux segmentés, et même le serpent chez La Fontaine, avant d'être réservé aux bêtes à six pattes.
  childExample: La mouche a six pattes, c'est donc un insecte.
  example: L'entomologiste compta les nervures sur les ailes de cet insecte inconnu.
  plainEtymology: Vient d'un mot latin qui veut dire « découpé », car son corps est en plusieurs parties.
  etymology: Du latin insectum, de insecare, « entailler », calque du grec ἔντομον.
  etymons: [{ dictId: latin, headword: insectum, meaning: insecte }, { dictId: latin, headword: insecare, meaning: entailler }, { dictId: greek, headword: ἔντομον, meaning: insecte }]
  family: [insecticide, insectivore]
- headword: jaloux
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Triste ou fâché parce qu'un autre a le jouet ou le câlin qu'on voulait.
    2: Qui supporte mal qu'un autre ait plus que lui ou soit préféré.
    3: Qui souffre des avantages d'autrui ou craint de perdre l'affection d'une personne au profit d'une autre.
    4: Tourmenté par l'idée d'un rival, réel ou imaginaire, jusqu'au soupçon et au ressentiment.
    5: Qui ne tolère ni partage ni rival. En rigueur, il craint pour ce qu'il possède, tandis que l'envieux convoite ce qu'il n'a pas.
    6: En psychologie, qualifie un sujet qui sent un lien menacé par un tiers ; Freud distingue dans cet affect trois degrés, concurrentiel, projeté et délirant.
    7: D'abord « plein de zèle », et dit du Dieu biblique qui exige un culte exclusif, l'adjectif en vint à peindre la peur du rival, dont Proust fait une passion de savoir.
  childExample: Hugo est jaloux de sa petite sœur, qui a eu plus de cadeaux que lui.
  example: Maladivement jaloux, il voyait un rival dans chaque ami de sa femme.
  otherSenses:
    - { minLevel: 5, register: formal, text: "Très attaché à un bien ou à un droit, et soucieux de le préserver." }
  plainEtymology: Vient d'un mot grec qui veut dire « ardeur » et qui a aussi donné « zèle ».
  etymology: Par l'ancien occitan, d'un dérivé populaire du latin zelus, pris au grec ζῆλος, « ardeur, rivalité ».
  etymons: [{ dictId: latin, headword: zelus, meaning: zèle }, { dictId: greek, headword: ζῆλος, meaning: ardeur }]
  synonyms: [envieux, possessif]
  family: [jalousie, jalouser, jalousement]
  forms: [jalouse]
- headword: jaune
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🟡
  levels:
    1: De la couleur du citron et du poussin.
    2: D'une couleur claire et vive qui, mélangée au bleu, donne du vert.
    3: Dont la couleur se situe, dans l'arc-en-ciel, entre le vert et l'orangé.
    4: De la couleur du citron, lumineuse quand elle est franche, maladive ou vieillie quand elle est terne.
    5: Couleur de citron ou de paille ; dans les locutions, il marque le dépit ou la trahison, « doré » accaparant les emplois flatteurs.
    6: En colorimétrie, qualifie la sensation produite par une lumière voisine de 580 nanomètres, ou par un mélange de rouge et de vert ; c'est une primaire soustractive.
    7: La couleur de la paille, estimée à Rome, fut dépréciée au Moyen Âge, qui en vêtit Judas et en marqua les exclus ; Pastoureau lie ce déclin à la promotion de l'or.
  childExample: Le poussin est jaune comme un citron.
  example: En avril, le colza en fleur couvre la plaine d'un tapis jaune.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Couleur du citron." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Partie ronde et colorée au milieu de l'œuf." }
    - { partOfSpeech: adverb, minLevel: 3, text: "« Rire jaune » : se forcer à rire alors qu'on est vexé." }
  plainEtymology: Vient d'un mot latin qui désignait un vert très pâle.
  etymology: Du latin galbinus, « vert pâle, jaunâtre », par l'ancien français jalne.
  etymons: [{ dictId: latin, headword: galbinus, meaning: vert pâle }]
  family: [jaunir, jaunâtre, jaunisse]
- headword: joue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Côté du visage, sous l'œil, où l'on te fait des bisous.
    2: Partie du visage située entre le nez et l'oreille.
    3: Chacune des deux parties latérales et charnues du visage, qui ferment la bouche sur les côtés.
    4: Côté charnu du visage, dont le teint trahit la santé et les émotions.
    5: Paroi latérale du visage et, en technique, flanc d'une pièce. La pommette n'en est que la saillie osseuse, sous l'œil.
    6: En anatomie, paroi latérale de la cavité buccale, formée autour du muscle buccinateur ; un coussinet graisseux, la boule de Bichat, l'arrondit chez le nourrisson.
    7: Le côté du visage, au nom sans doute prélatin, est le lieu du baiser comme de l'affront ; d'où la force du précepte évangélique qui demande de tendre l'autre.
  childExample: Mamie me fait un gros bisou sur chaque joue.
  example: Une larme roula de son œil le long de sa joue.
  otherSenses:
    - { minLevel: 4, text: "« Mettre en joue » : viser avec un fusil." }
  plainEtymology: Ce mot est peut-être plus ancien que l'arrivée des Romains en Gaule.
  etymology: De l'ancien français joe, d'origine incertaine, peut-être d'une base prélatine signifiant « gosier ».
  family: [joufflu, bajoue]
- headword: jouet
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧸
  levels:
    1: Objet pour s'amuser, comme une poupée ou une petite voiture.
    2: Objet fabriqué pour amuser les enfants.
    3: Objet destiné au divertissement ou à l'éveil d'un enfant.
    4: Objet d'amusement qui reproduit souvent en miniature le monde des adultes.
    5: Objet avec lequel s'amuse un enfant ; au figuré, victime d'une force qui la dépasse. Contrairement au jeu, il n'impose aucune règle.
    6: En psychologie du développement, support matériel du jeu ; pour Vygotski, le bâton devenu cheval aide l'enfant à détacher la signification de la chose perçue.
    7: Baudelaire voyait dans cet objet d'amusement, qu'il nomme « joujou », la première initiation à l'art ; Barthes y dénonce un modèle réduit des rôles sociaux.
  childExample: Ce petit train en bois est mon jouet préféré.
  example: Ce jouet ne convient pas aux enfants de moins de trois ans.
  otherSenses:
    - { minLevel: 4, text: "Personne livrée sans défense à une volonté, à une force ou à une illusion." }
  plainEtymology: Vient du verbe « jouer ».
  etymology: Dérivé de jouer, du latin jocari, « plaisanter », de jocus, « plaisanterie ».
  etymons: [{ dictId: latin, headword: jocari, meaning: plaisanter }, { dictId: latin, headword: jocus, meaning: plaisanterie }]
  synonyms: [joujou]
  family: [jouer, jeu, joueur]
- headword: kangourou
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦘
  levels:
    1: Animal qui avance en sautant ; la maman porte son bébé dans une poche.
    2: Animal d'Australie qui fait de grands bonds sur ses pattes arrière.
    3: Mammifère marsupial herbivore, à longue queue, dont le petit grandit dans la poche ventrale de la mère.
    4: Grand marsupial sauteur, emblème de l'Australie et image de la protection maternelle.
    5: Marsupial sauteur dont le nom qualifie poches ventrales et porte-bébés. Les espèces de moindre taille sont appelées wallabys.
    6: En zoologie, marsupial macropodidé dont le petit naît à l'état quasi embryonnaire ; ses tendons, en restituant l'énergie de chaque bond, rendent sa course très économe.
    7: Noté en 1770 par l'expédition de Cook, le mot désigne bien une espèce de ce marsupial en guugu yimidhirr ; qu'il signifie « je ne comprends pas » est une légende.
  childExample: Le bébé kangourou sort la tête de la poche de sa maman.
  example: Un kangourou roux traversa la piste australienne en trois bonds.
  plainEtymology: Vient d'une langue des premiers habitants de l'Australie.
  etymology: De l'anglais kangaroo, pris à gangurru, mot d'une langue aborigène du nord-est de l'Australie.
- headword: lapin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐰
  levels:
    1: Petit animal tout doux, aux longues oreilles et à la queue ronde.
    2: Petit mammifère à longues oreilles, qui creuse des terriers ou que l'on élève.
    3: Mammifère herbivore très fécond, sauvage ou domestique, élevé pour sa chair et sa fourrure.
    4: Petit herbivore à longues oreilles, proverbial pour sa fuite rapide et sa fécondité.
    5: Herbivore des garennes et des clapiers. Il vit en terrier et naît nu, alors que le lièvre gîte à découvert et naît couvert de poils.
    6: En zoologie, lagomorphe, et non rongeur, qui réingère une partie de ses crottes ; introduit en Australie, il y devint un cas d'école d'invasion biologique.
    7: Originaire de la péninsule Ibérique et domestiqué tardivement, ce petit herbivore s'appelait « connil », du latin cuniculus ; le mot, prêtant à équivoque, fut abandonné.
  childExample: Mon lapin remue ses longues oreilles en croquant une carotte.
  example: Un lapin de garenne détala vers son terrier.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "« Poser un lapin » : ne pas venir à un rendez-vous." }
  plainEtymology: Vient de « lapereau », le nom de son petit.
  etymology: Tiré de lapereau par changement de suffixe ; le radical est peut-être d'origine ibérique.
  family: [lapereau, lapinière]
  forms: [lapine]
- headword: léger
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🪶
  levels:
    1: Très facile à soulever, comme une plume.
    2: Qui ne pèse pas beaucoup.
    3: Dont le poids est faible, en soi ou par rapport à son volume.
    4: De peu de poids, avec une impression d'aisance, de finesse ou de liberté.
    5: Qui pèse peu ; au figuré, sans gravité ou sans sérieux. Il peut louer une grâce, alors que « frivole » ne fait que blâmer.
    6: En métallurgie, qualifie les métaux et alliages de faible masse volumique, comme l'aluminium et le magnésium, recherchés pour leur rapport entre résistance et poids.
    7: Ce qui pèse peu tendait par nature vers le haut dans la physique d'Aristote ; la science moderne n'y voit qu'un moindre poids, et Calvino une valeur littéraire.
  childExample: Mon sac est vide, il est léger comme une plume.
  example: Ce vélo en carbone est si léger qu'on le soulève d'un doigt.
  otherSenses:
    - { minLevel: 2, text: "Faible, à peine sensible ou sans gravité." }
    - { minLevel: 2, text: "Peu épais, pour un vêtement ; facile à digérer, pour un repas." }
    - { minLevel: 3, text: "Qui manque de sérieux ou de prudence." }
  plainEtymology: Vient du latin « levis », qui veut dire « qui pèse peu ».
  etymology: D'un dérivé populaire du latin levis, « peu pesant ».
  etymons: [{ dictId: latin, headword: levis, meaning: peu pesant }]
  synonyms: [aérien]
  family: [légèreté, légèrement, alléger]
  forms: [légère]
- headword: légume
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥦
  levels:
    1: Plante du potager que l'on mange, comme la carotte ou le poireau.
    2: Plante cultivée dont on mange les feuilles, les racines, les graines ou les fruits.
    3: Plante potagère dont une partie sert d'aliment, généralement dans des plats salés.
    4: Végétal comestible du potager, longtemps nourriture du pauvre, aujourd'hui associé à une alimentation saine.
    5: Partie comestible d'une plante potagère. La catégorie est culinaire et s'oppose au fruit par l'usage seul, puisqu'elle accueille la tomate et la courgette.
    6: En nutrition, aliment végétal riche en eau, en fibres et en micronutriments ; ceux que l'on dit secs, plus riches en protéines et en amidon, forment un groupe distinct.
    7: Limité d'abord aux graines en gousse, sens que garde « légumineuse », le mot a gagné toutes les plantes potagères, que l'on appelait auparavant « herbes » et « racines ».
  childExample: Le poireau est un légume que l'on met dans la soupe.
  example: Ce maraîcher cultive le panais, un légume longtemps oublié.
  plainEtymology: Vient d'un mot latin qui désignait les pois, les fèves et les lentilles.
  etymology: Emprunté au latin legumen, « plante à gousse ».
  etymons: [{ dictId: latin, headword: legumen, meaning: plante à gousse }]
  family: [légumineuse, légumier]
- headword: lent
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🐌
  levels:
    1: Qui ne va pas vite, comme un escargot.
    2: Qui met beaucoup de temps à avancer ou à faire quelque chose.
    3: Qui manque de rapidité dans ses mouvements, ses réactions ou son déroulement.
    4: Qui prend du temps, par lourdeur ou par un calme qui peut avoir sa majesté.
    5: Qui se meut ou s'accomplit à faible allure. Il porte sur la vitesse, alors que « long » porte sur la durée et « tardif » sur le moment.
    6: En musique, qualifie un tempo aux pulsations espacées, tel le largo ou l'adagio ; le mouvement ainsi nommé occupe d'ordinaire le centre du concerto.
    7: Le latin signifiait d'abord « souple, visqueux » ; de cette mollesse le français n'a gardé que le défaut de vitesse, que la critique de l'accélération moderne retourne en vertu.
  childExample: L'escargot est si lent qu'il met une heure à traverser l'allée.
  example: Cet omnibus est si lent qu'on irait plus vite à vélo.
  plainEtymology: Vient d'un mot latin qui voulait d'abord dire « souple, mou ».
  etymology: Du latin lentus, « souple », puis « nonchalant, lent ».
  etymons: [{ dictId: latin, headword: lentus, meaning: souple }]
  synonyms: [lambin, traînant]
  family: [lenteur, lentement, ralentir]
  forms: [lente]
- headword: lézard
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦎
  levels:
    1: Petit animal à écailles et à longue queue, qui se chauffe au soleil sur les murs.
    2: Petit reptile à quatre pattes, dont la queue peut repousser si elle se casse.
    3: Reptile au corps allongé et écailleux, très agile, qui se nourrit surtout d'insectes.
    4: Petit reptile des pierres chaudes, dont les longues stations au soleil évoquent une paresse heureuse.
    5: Reptile à longue queue et, par métonymie, sa peau tannée. Ses écailles le distinguent de la salamandre, amphibien de silhouette voisine.
    6: En herpétologie, nom commun des squamates autres que les serpents ; beaucoup échappent aux prédateurs par autotomie, rupture réflexe de la queue, que remplace une tige de cartilage.
    7: Le nom de ce reptile des murailles a été refait avec le suffixe -ard ; son ancien féminin, « lézarde », ne désigne plus que la fissure qui en imite la forme.
  childExample: Un petit lézard se chauffe au soleil sur le mur.
  example: Le lézard s'enfuit en laissant sa queue entre les pattes du chat.
  plainEtymology: Vient de « lacertus », son nom latin.
  etymology: Du latin lacertus, avec substitution du suffixe -ard.
  etymons: [{ dictId: latin, headword: lacertus, meaning: lézard }]
  family: [lézarder, lézarde]
- headword: libellule
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Insecte long et fin, aux quatre ailes transparentes, qui vole au-dessus des étangs.
    2: Grand insecte aux gros yeux et au corps allongé, qui chasse près de l'eau.
    3: Insecte carnassier à quatre ailes nervurées, au vol rapide, dont la larve est aquatique.
    4: Insecte des eaux calmes, dont la grâce diaphane fait oublier qu'il est un redoutable chasseur.
    5: Insecte élancé des bords de l'eau. Au sens strict, elle garde les ailes étalées au repos, tandis que la demoiselle, plus frêle, les joint.
    6: En entomologie, odonate du sous-ordre des anisoptères ; la commande indépendante de ses quatre ailes lui permet le vol stationnaire et l'interception de proies en l'air.
    7: Création des naturalistes du XVIIIe siècle, le nom de cet insecte évoquerait le niveau du maçon, à cause de son vol horizontal ; il a concurrencé le populaire « demoiselle ».
  childExample: Une libellule aux longues ailes transparentes vole au-dessus de la mare.
  example: Après deux ans de vie aquatique, la larve grimpa sur un roseau et devint libellule.
  plainEtymology: Vient du nom latin du niveau des maçons, car elle vole bien à plat.
  etymology: Du latin scientifique libellula, formé sur libella, « niveau ».
  etymons: [{ dictId: latin, headword: libella, meaning: niveau }]
- headword: licorne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🦄
  levels:
    1: Cheval magique des contes, avec une longue corne sur le front.
    2: Animal imaginaire qui ressemble à un cheval blanc et porte une seule corne.
    3: Animal fabuleux à corps de cheval, dont le front est armé d'une corne torsadée.
    4: Bête fabuleuse à corne unique, symbole de pureté et de rareté insaisissable.
    5: Cheval fabuleux à une corne ; au figuré, jeune entreprise d'une réussite rarissime. Elle évoque l'introuvable, là où « chimère » évoque l'illusoire.
    6: En iconographie médiévale, bête à corne unique que seule une vierge peut capturer, lue comme une allégorie de l'Incarnation ; les dents de narval passaient pour sa corne.
    7: Décrite par Ctésias comme un âne de l'Inde et accréditée par les traductions de la Bible, la bête à une corne est devenue l'exemple favori des logiciens pour un terme sans référent.
  childExample: La licorne ressemble à un cheval blanc avec une corne sur le front.
  example: Les princes achetaient des dents de narval en croyant acquérir une corne de licorne.
  otherSenses:
    - { minLevel: 5, text: "Jeune entreprise non cotée, valorisée à plus d'un milliard de dollars." }
  plainEtymology: Vient d'un mot latin qui veut dire « à une seule corne ».
  etymology: Altération, peut-être par l'italien, du latin unicornis, de unus, « un », et cornu, « corne ».
  etymons: [{ dictId: latin, headword: unicornis, meaning: à une corne }, { dictId: latin, headword: unus, meaning: un }, { dictId: latin, headword: cornu, meaning: corne }]
  family: [corne]
- headword: lion
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦁
  levels:
    1: Grand animal à crinière, qui rugit et qu'on appelle le roi des animaux.
    2: Grand félin au pelage fauve, qui vit en groupe, surtout dans la savane d'Afrique.
    3: Mammifère carnivore d'Afrique et d'Inde, de la famille des félidés, dont le mâle porte une crinière.
    4: Grand fauve à crinière, symbole de la force, du courage et de la souveraineté.
    5: Grand félin et, au figuré, homme d'une bravoure éclatante. La langue lui prête la noblesse, réservant au tigre la cruauté.
    6: En éthologie, le plus social des grands félins ; des femelles apparentées chassent et élèvent ensemble les petits, tandis que des coalitions de mâles se succèdent auprès d'elles.
    7: Figure la plus fréquente du blason, ce fauve détrôna l'ours comme roi des animaux dans l'Europe médiévale ; Machiavel en fait la force, que le prince doit joindre à la ruse du renard.
  childExample: Le lion secoue sa crinière et rugit.
  example: Un vieux lion à crinière noire somnolait dans la savane.
  otherSenses:
    - { minLevel: 3, text: "« La part du lion » : la plus grosse part, que prend le plus fort." }
  plainEtymology: Vient de « leôn », le nom grec de cet animal.
  etymology: Du latin leo, pris au grec λέων.
  etymons: [{ dictId: latin, headword: leo, meaning: lion }, { dictId: greek, headword: λέων, meaning: lion }]
  family: [lionceau, léonin]
  forms: [lionne]
- headword: loup
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐺
  levels:
    1: Animal sauvage qui ressemble à un grand chien et hurle dans la forêt.
    2: Animal sauvage de la famille du chien, qui vit et chasse en meute.
    3: Mammifère carnivore au pelage gris ou fauve, aux oreilles droites, ancêtre du chien domestique.
    4: Carnivore sauvage vivant en meute, incarnation de la peur dans les contes et de la liberté chez les poètes.
    5: Canidé sauvage et, au figuré, homme avide ou solitaire. La fable oppose sa maigre indépendance à la servitude bien nourrie du chien.
    6: En écologie, grand prédateur social, Canis lupus, dont la meute est une famille ; éliminé de France au XXe siècle, il y est revenu d'Italie, attesté en 1992.
    7: Ce prédateur, que l'on craignait d'attirer en le nommant, figure la violence hors la loi ; Hobbes reprend à Plaute la formule qui en fait l'image de l'homme pour l'homme.
  childExample: Le loup hurle pour appeler sa meute.
  example: Depuis le retour du loup dans les Alpes, des patous gardent les troupeaux.
  otherSenses:
    - { minLevel: 3, text: "Petit masque qui ne couvre que le tour des yeux." }
    - { minLevel: 4, text: "Nom donné au bar, poisson de mer, sur les côtes de la Méditerranée." }
  plainEtymology: Vient du latin « lupus » ; on disait autrefois « leu », comme dans « à la queue leu leu ».
  etymology: Du latin lupus, par l'ancien français leu, refait d'après louve.
  etymons: [{ dictId: latin, headword: lupus, meaning: loup }]
  family: [louveteau, loup-garou, louveterie]
  forms: [louve]
- headword: lourd
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🏋️
  levels:
    1: Difficile à soulever, comme une grosse valise pleine.
    2: Qui pèse beaucoup.
    3: Dont le poids est élevé et rend le transport pénible.
    4: D'un grand poids, ressenti comme une charge qui ralentit ou accable.
    5: Qui pèse beaucoup ; au figuré, accablant ou sans finesse. Il concerne le poids total, alors que « dense » rapporte la masse au volume.
    6: En physique nucléaire, qualifie un noyau ou un isotope de masse élevée ; l'eau ainsi désignée contient du deutérium et sert de modérateur dans certains réacteurs.
    7: L'adjectif a signifié « stupide, maladroit » avant « pesant », à rebours du trajet habituel du concret vers l'abstrait ; « lourdaud » conserve cette première valeur.
  childExample: Ce carton est trop lourd, je n'arrive pas à le soulever.
  example: Le piano était si lourd qu'il fallut quatre déménageurs.
  otherSenses:
    - { minLevel: 2, text: "Chaud et orageux, en parlant du temps." }
    - { minLevel: 2, text: "Difficile à digérer." }
    - { minLevel: 3, text: "Grave ou pénible à supporter." }
    - { minLevel: 3, text: "Qui manque de finesse ou d'élégance." }
  plainEtymology: Au Moyen Âge, ce mot voulait d'abord dire « maladroit ».
  etymology: Probablement d'une altération populaire du latin luridus, « blême » ; l'évolution du sens reste mal expliquée.
  etymons: [{ dictId: latin, headword: luridus, meaning: blême }]
  synonyms: [pesant]
  family: [lourdeur, lourdement, alourdir, lourdaud]
  forms: [lourde]
- headword: lutin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Tout petit bonhomme des contes, au bonnet pointu, qui aime faire des farces.
    2: Petit personnage imaginaire, vif et malicieux.
    3: Petit génie des légendes, qui se manifeste la nuit pour jouer des tours ou rendre service.
    4: Petit être surnaturel, plus taquin que méchant, qui personnifie l'espièglerie.
    5: Petit esprit farceur et, au figuré, enfant vif. Il hante maisons et étables, alors que le gnome garde les trésors souterrains.
    6: En ethnologie, génie domestique ambivalent, qui soigne les chevaux ou emmêle leurs crins selon qu'on le ménage ; le brownie écossais et le tomte suédois lui répondent.
    7: Le nom de cet esprit follet continue celui de Neptune, déchu en démon par la christianisation, puis déformé sous l'influence de « nuit » et de « lutter ».
  childExample: Un lutin au bonnet pointu aide le père Noël à emballer les jouets.
  example: Les paysans accusaient un lutin farceur d'emmêler la nuit la crinière des chevaux.
  plainEtymology: Vient du nom de Neptune, le dieu romain de la mer, très déformé avec le temps.
  etymology: De l'ancien français netun, devenu nuiton puis luiton, issu du latin Neptunus, dieu de la mer.
  etymons: [{ dictId: latin, headword: Neptunus, meaning: Neptune }]
  synonyms: [farfadet, korrigan]
  forms: [lutine]
- headword: manchot
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐧
  levels:
    1: Oiseau noir et blanc qui marche debout sur la glace et ne sait pas voler.
    2: Oiseau des mers du Sud, incapable de voler, dont les ailes servent à nager.
    3: Oiseau marin de l'hémisphère Sud, aux ailes transformées en nageoires, qui niche en colonies.
    4: Oiseau austral inapte au vol, aussi gauche à terre qu'agile sous l'eau.
    5: Oiseau plongeur des mers australes. On le confond, sous l'influence de l'anglais penguin, avec le pingouin, qui habite l'hémisphère Nord et sait voler.
    6: En écophysiologie, oiseau plongeur de la famille des sphéniscidés ; chez l'empereur, les mâles couvent à jeun pendant l'hiver antarctique, serrés en groupes pour économiser leur chaleur.
    7: L'adjectif désignant une personne privée d'une main fut appliqué par Brisson, en 1760, à cet oiseau austral, dont les ailes semblaient des moignons.
  childExample: Sur la banquise, le manchot empereur garde son œuf sur ses pattes.
  example: Contrairement au pingouin, le manchot est incapable de voler.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est privé d'une main ou d'un bras." }
  plainEtymology: Vient d'un mot latin qui veut dire « privé d'une main », à cause de ses ailes très courtes.
  etymology: Dérivé de l'ancien français manc, du latin mancus, « estropié ».
  etymons: [{ dictId: latin, headword: mancus, meaning: estropié }]
  family: [manchotière]
  forms: [manchote]
- headword: manège
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎠
  levels:
    1: Grand jeu qui tourne en musique, avec des chevaux de bois où l'on monte.
    2: Attraction de fête foraine qui fait tourner des animaux ou des véhicules.
    3: Installation foraine où des sièges de formes diverses sont entraînés dans un mouvement circulaire.
    4: Attraction tournante, qui évoque l'enfance, l'étourdissement et le retour sans fin des mêmes choses.
    5: Attraction tournante et, par extension, toute machine foraine. « Carrousel » se dit surtout du modèle ancien, à chevaux de bois.
    6: Dans l'histoire des arts forains, plateau tournant à sujets sculptés, issu des jeux de bague équestres ; la vapeur lui donna son ampleur à la fin du XIXe siècle.
    7: Terme italien du dressage, il a nommé la piste où tournent les chevaux, la machine qu'ils actionnent, puis l'attraction foraine ; la langue classique en tira le sens d'intrigue.
  childExample: Je fais un tour de manège sur un cheval de bois.
  example: Le forain agitait le pompon au-dessus du manège en marche.
  otherSenses:
    - { minLevel: 2, text: "Lieu où l'on dresse les chevaux et où l'on apprend à monter." }
    - { minLevel: 3, text: "Façon d'agir habile et détournée pour obtenir quelque chose." }
  plainEtymology: Vient d'un mot italien qui désignait le dressage des chevaux.
  etymology: De l'italien maneggio, de maneggiare, « manier », qui remonte au latin manus, « main ».
  etymons: [{ dictId: latin, headword: manus, meaning: main }]
  synonyms: [carrousel]
- headword: manteau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧥
  levels:
    1: Habit chaud que tu mets par-dessus les autres pour sortir.
    2: Vêtement à manches longues que l'on porte dehors contre le froid.
    3: Vêtement de dessus, fermé devant, qui descend au-dessous des hanches.
    4: Vêtement ample qui enveloppe le corps, et suggère la protection, la dignité ou la dissimulation.
    5: Vêtement de dessus ; au figuré, ce qui recouvre ou cache. Il est plus long que la veste et plus chaud que l'imperméable.
    6: En histoire du costume, vêtement de dessus longtemps drapé et sans manches, retenu par une agrafe ; celui du sacre, doublé d'hermine, compte parmi les insignes royaux.
    7: Vêtement que partage saint Martin et que la Vierge étend sur les fidèles, il dit l'abri comme le secret ; son sens ancien de rempart survit dans « démanteler ».
  childExample: Boutonne bien ton manteau avant de sortir dans le froid.
  example: Elle laissa au vestiaire son long manteau d'hiver.
  otherSenses:
    - { minLevel: 3, text: "Couche de la Terre située entre la croûte et le noyau." }
    - { minLevel: 4, text: "« Sous le manteau » : en cachette, clandestinement." }
  plainEtymology: Vient d'un mot latin qui désignait un voile, une couverture.
  etymology: Du latin mantellum, « voile, manteau », par l'ancien français mantel.
  etymons: [{ dictId: latin, headword: mantellum, meaning: voile }]
  synonyms: [pardessus, paletot]
  family: [portemanteau, mantelet, démanteler]
  forms: [manteaux]
- headword: marelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Jeu où l'on saute à cloche-pied dans des cases dessinées par terre.
    2: Jeu où l'on lance un caillou dans des cases numérotées, avant de les parcourir en sautant.
    3: Jeu d'adresse consistant à suivre à cloche-pied un parcours de cases tracé au sol ; ce tracé.
    4: Jeu de cases menant de la « terre » au « ciel », emblème des cours d'école.
    5: Jeu de saut et, par métonymie, figure à la craie où il se joue. Le mot a aussi nommé un jeu de pions à aligner.
    6: En ethnologie de l'enfance, jeu de parcours à cloche-pied, transmis entre pairs, dont les tracés, en croix ou en escargot, varient selon les lieux.
    7: Du nom médiéval du jeton, le mot est passé à un jeu de pions, puis au jeu de saut ; Cortázar en a fait le modèle d'un roman à lire par bonds.
  childExample: Dans la cour, nous sautons à cloche-pied sur la marelle.
  example: La pluie effaçait les cases d'une marelle tracée à la craie sur le trottoir.
  plainEtymology: Vient d'un vieux mot qui désignait un jeton ou un petit caillou.
  etymology: De l'ancien français merel, « jeton, palet », sans doute d'un radical préroman signifiant « pierre ».
- headword: marguerite
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🌼
  levels:
    1: Fleur des prés aux pétales blancs et au cœur jaune.
    2: Fleur blanche à cœur jaune, qui ressemble à une grande pâquerette.
    3: Plante vivace des prairies, à longue tige, dont la fleur a un centre jaune entouré de languettes blanches.
    4: Fleur blanche des prés, symbole de simplicité, que les amoureux effeuillent pour interroger le sort.
    5: Fleur champêtre à rayons blancs, dont le nom s'étend à des objets en rosace. Elle se dresse haut, quand la pâquerette reste au ras du gazon.
    6: En botanique, astéracée du genre Leucanthemum ; sa fleur apparente est un capitule réunissant des fleurons jaunes en tube et des fleurs blanches ligulées.
    7: Le mot a signifié « perle », comme en latin, avant de passer à la fleur blanche des prés ; les anciennes versions de l'Évangile défendaient d'en jeter aux pourceaux.
  childExample: J'enlève un à un les pétales blancs de la marguerite.
  example: Il effeuillait une marguerite en murmurant « un peu, beaucoup, passionnément ».
  plainEtymology: Vient d'un mot latin qui veut dire « perle ».
  etymology: Du latin margarita, pris au grec μαργαρίτης, « perle ».
  etymons: [{ dictId: latin, headword: margarita, meaning: perle }, { dictId: greek, headword: μαργαρίτης, meaning: perle }]
  family: [reine-marguerite]
- headword: marionnette
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Poupée que l'on fait bouger avec la main ou avec des fils.
    2: Petit personnage de bois ou de tissu que l'on anime pour jouer un spectacle.
    3: Figurine de théâtre actionnée à la main, par des fils ou par des tiges.
    4: Figurine à laquelle un manipulateur, souvent caché, prête une apparence de vie.
    5: Figurine animée ; au figuré, personne manœuvrée par d'autres. Le mot insiste sur la dépendance, « pantin » sur le ridicule.
    6: Dans les arts de la scène, objet animé en direct pour figurer un personnage, à gaine comme Guignol ou porté à vue comme dans le bunraku japonais.
    7: Diminutif de Marie, sans doute appliqué d'abord à des statuettes de la Vierge, le mot nomme la figurine animée, à laquelle Kleist prête une grâce que la conscience refuse à l'homme.
  childExample: Je tire sur les fils pour faire danser ma marionnette.
  example: Guignol est une marionnette à gaine née à Lyon.
  otherSenses:
    - { minLevel: 3, text: "Personne sans volonté, à qui l'on fait faire ce que l'on veut." }
  plainEtymology: Veut dire « petite Marion », c'est-à-dire « petite Marie ».
  etymology: Diminutif de Marion, lui-même diminutif du prénom Marie.
  synonyms: [pantin, fantoche]
  childSynonyms: [pantin]
  family: [marionnettiste]
- headword: marmotte
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Animal dodu des montagnes, qui siffle et dort tout l'hiver.
    2: Gros rongeur des montagnes, qui passe l'hiver endormi dans son terrier.
    3: Mammifère rongeur à fourrure épaisse, qui vit en famille dans les alpages et hiberne environ six mois.
    4: Rongeur des alpages, dont le long engourdissement hivernal a fait le type du grand dormeur.
    5: Rongeur hibernant et, par comparaison, personne qui dort beaucoup. Elle partage cette réputation avec le loir, bien plus petit et arboricole.
    6: En physiologie, gros sciuridé fouisseur, modèle de l'hibernation ; sa température tombe vers cinq degrés, lors de torpeurs entrecoupées de brefs réveils coûteux en graisse.
    7: Ce rongeur, le « rat des Alpes » de Pline, fut connu des villes grâce aux petits Savoyards qui le montraient dans une boîte, comme sur un tableau de Watteau.
  childExample: Dans la montagne, la marmotte dort tout l'hiver au fond de son terrier.
  example: À l'approche de l'aigle, une marmotte siffla et tout l'alpage se vida.
  plainEtymology: Son nom vient peut-être du verbe « marmotter », ou de mots qui veulent dire « rat de montagne ».
  etymology: Origine discutée ; on y voit soit le radical expressif de marmotter, soit l'altération d'une expression latine signifiant « rat de montagne ».
- headword: marteau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🔨
  levels:
    1: Outil qui sert à taper sur les clous pour les enfoncer.
    2: Outil fait d'un manche et d'une tête en métal, qui sert à frapper.
    3: Outil de percussion composé d'une masse d'acier fixée au bout d'un manche.
    4: Outil à frapper, emblème du forgeron et, plus largement, du travail ouvrier.
    5: Outil de frappe et, par analogie, pièce qui percute. Sa tête est de métal, celle du maillet de bois ou de caoutchouc.
    6: En technologie, outil de percussion lancée, dont le manche accroît la vitesse de la tête ; celle-ci présente une face plate, la table, et une extrémité amincie, la panne.
    7: Attribut de Vulcain et de Thor, l'outil à frapper sert à Nietzsche pour ausculter les idoles, et à Heidegger pour montrer que l'ustensile s'efface dans l'usage.
  childExample: Maman enfonce un clou avec un marteau.
  example: Le marteau du forgeron résonnait sur l'enclume.
  otherSenses:
    - { minLevel: 3, text: "Pièce d'un piano qui frappe les cordes." }
    - { minLevel: 3, text: "Boule de métal fixée à un câble, que lancent les athlètes." }
    - { minLevel: 4, text: "L'un des trois osselets de l'oreille." }
  plainEtymology: Vient du latin « martellus » ; on disait autrefois « martel ».
  etymology: Du latin tardif martellus, par l'ancien français martel.
  etymons: [{ dictId: latin, headword: martellus, meaning: marteau }]
  family: [marteler, martèlement, marteau-piqueur]
  forms: [marteaux]
- headword: masque
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎭
  levels:
    1: Faux visage que tu mets sur le tien pour te déguiser.
    2: Objet que l'on porte sur le visage pour le cacher ou le transformer.
    3: Figure de carton, de bois ou de tissu dont on se couvre la face pour une fête, un spectacle ou un rite.
    4: Faux visage qui dissimule une identité tout en en affichant une autre.
    5: Faux visage ; au figuré, apparence trompeuse. Il substitue une figure à une autre, alors que le voile se borne à cacher.
    6: En anthropologie, face rituelle qui rend présent un esprit ou un ancêtre ; le terme englobe souvent le costume, la danse et le porteur lui-même.
    7: Venu d'Italie avec ses fêtes, le nom du faux visage remonte à un mot désignant le spectre ou la sorcière ; son équivalent latin classique, persona, a donné « personne ».
  childExample: Pour le carnaval, je cache mon visage sous un masque de tigre.
  example: Arlequin porte un masque de cuir noir qui lui couvre le haut du visage.
  otherSenses:
    - { minLevel: 1, text: "Objet qui protège les yeux, le nez ou la bouche, comme celui du plongeur ou du médecin." }
    - { minLevel: 3, text: "Crème de soin qu'on laisse agir sur le visage." }
    - { minLevel: 4, text: "Apparence trompeuse sous laquelle on cache ses sentiments." }
  plainEtymology: Vient d'un mot italien qui veut dire « faux visage ».
  etymology: De l'italien maschera, d'un radical préroman que l'on retrouve dans le latin tardif masca, « sorcière, spectre ».
  etymons: [{ dictId: latin, headword: masca, meaning: sorcière }]
  family: [masquer, démasquer, mascarade]
- headword: méduse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🪼
  levels:
    1: Animal de la mer, mou et transparent, qui brûle la peau quand on le touche.
    2: Animal marin en forme de parapluie, dont les longs filaments piquent.
    3: Invertébré marin gélatineux, formé d'une ombrelle bordée de tentacules urticants.
    4: Animal translucide qui dérive au gré des courants, à la fois gracieux et redouté des baigneurs.
    5: Animal gélatineux en ombrelle. Elle nage librement, bouche en bas, alors que l'anémone de mer, sa parente, vit fixée, bouche en haut.
    6: En zoologie, forme libre et sexuée de nombreux cnidaires, qui alterne avec un polype fixé ; ses cellules urticantes projettent un filament venimeux au moindre contact.
    7: Linné donna à cet animal marin, l'ancienne « ortie de mer », le nom de la Gorgone aux cheveux de serpents, dont le regard pétrifiant survit dans le verbe « méduser ».
  childExample: Une méduse transparente m'a piqué pendant que je nageais.
  example: Une méduse échouée étalait sur le sable son ombrelle gélatineuse.
  plainEtymology: Vient du nom d'un monstre des légendes grecques, qui avait des serpents pour cheveux.
  etymology: Du latin Medusa, en grec Μέδουσα, nom d'une Gorgone dont la chevelure de serpents rappelle les tentacules.
  etymons: [{ dictId: latin, headword: Medusa, meaning: Méduse }, { dictId: greek, headword: Μέδουσα, meaning: Méduse }]
  family: [méduser]
- headword: miauler
  partOfSpeech: verb
  minLevel: 2
  emoji: 🐈
  levels:
    1: Faire « miaou », comme le chat qui a faim.
    2: Pousser son cri, quand il s'agit du chat.
    3: Émettre le cri modulé propre au chat et à certains autres félins.
    4: Crier, en parlant du chat, sur un ton qui paraît plaintif ou impérieux.
    5: Pousser le cri du chat et, par analogie, rendre un son aigu et traînant. « Feuler » exprime la menace, « ronronner » d'ordinaire le bien-être.
    6: En éthologie, produire une vocalisation par ouverture puis fermeture de la bouche ; le chaton l'adresse à sa mère, le chat adulte surtout aux humains.
    7: Ce verbe du cri du chat ressemble à l'italien miagolare et à l'allemand miauen sans qu'il faille supposer d'emprunt, chaque langue ayant pu imiter le même son.
  childExample: Mon chat se met à miauler devant sa gamelle vide.
  example: Enfermée dehors, la chatte n'a cessé de miauler pour qu'on lui ouvre.
  plainEtymology: Ce verbe imite le « miaou » du chat.
  etymology: Formé sur l'onomatopée qui rend le cri du chat.
  family: [miaulement, miaou]
- headword: miel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍯
  levels:
    1: Sirop doré et très sucré que fabriquent les abeilles.
    2: Aliment sucré que les abeilles font avec le nectar des fleurs.
    3: Substance sucrée et visqueuse que les abeilles élaborent et mettent en réserve dans leurs rayons.
    4: Produit sucré de la ruche, symbole de douceur et d'abondance.
    5: Substance sucrée des abeilles ; au figuré, douceur, parfois feinte. Il est élaboré par l'insecte, alors que le nectar est sécrété par la fleur.
    6: En science des aliments, solution sursaturée de fructose et de glucose que l'abeille tire du nectar ou du miellat ; pauvre en eau et acide, il se conserve longtemps.
    7: Principal édulcorant avant le sucre, le produit des abeilles figure la parole poétique ; de Sénèque à Montaigne, il représente le savoir que l'on fait sien en transformant ses lectures.
  childExample: Les abeilles fabriquent du miel avec le nectar des fleurs.
  example: Cet apiculteur récolte un miel de lavande très parfumé.
  otherSenses:
    - { minLevel: 3, text: "« Lune de miel » : premiers temps du mariage." }
  plainEtymology: Vient du latin « mel », qui avait le même sens.
  etymology: Du latin mel, « miel », vieux mot indo-européen.
  etymons: [{ dictId: latin, headword: mel, meaning: miel }]
  family: [mielleux, miellat, mellifère]
- headword: moineau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🐦
  levels:
    1: Petit oiseau brun qui sautille et picore les miettes dans la rue.
    2: Petit oiseau brun et gris, très courant dans les villes et les villages.
    3: Passereau trapu à bec conique, mangeur de graines, qui vit près des habitations.
    4: Petit oiseau des rues, familier et effronté, image de ce qui est menu et sans apprêt.
    5: Passereau commun qui sert, dans les locutions, de mesure à un petit appétit ou à une petite cervelle. « Piaf » en est le nom populaire.
    6: En écologie urbaine, passereau du genre Passer, commensal de l'homme, qui s'est répandu avec l'agriculture ; ses effectifs ont chuté dans plusieurs capitales européennes.
    7: Sans doute « petit moine », pour sa robe brune, cet oiseau familier a pris la place de « passereau », héritier du passer que pleure Catulle et devenu nom de tout un groupe.
  childExample: Un petit moineau brun picore les miettes sous le banc.
  example: À la terrasse du café, un moineau effronté vint picorer mon croissant.
  plainEtymology: Veut sans doute dire « petit moine », car ses plumes sont brunes comme l'habit des moines.
  etymology: Probablement dérivé de moine, du latin tardif monachus, par allusion à la couleur du plumage.
  etymons: [{ dictId: latin, headword: monachus, meaning: moine }]
  synonyms: [piaf, pierrot]
  family: [moine]
  forms: [moineaux]
- headword: mouette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Oiseau blanc et gris qui vole en criant au bord de la mer.
    2: Oiseau aux pattes palmées et aux longues ailes, qui vit près de la mer ou des fleuves.
    3: Oiseau palmipède des côtes et des eaux intérieures, au plumage clair et au cri perçant.
    4: Oiseau blanc des rivages, dont le vol et le cri évoquent les ports et l'appel du large.
    5: Palmipède des rivages, plus petit et plus fin que le goéland, auquel l'usage courant donne souvent le même nom.
    6: En ornithologie, nom vernaculaire des petits laridés ; l'espèce dite rieuse, qui porte un capuchon brun en période nuptiale, niche surtout sur les étangs de l'intérieur.
    7: Le français doit au normand le nom de cet oiseau de mer, et au breton celui du goéland. Chez Tchekhov, abattue par désœuvrement, elle figure une jeunesse brisée.
  childExample: Une mouette blanche suit le bateau de pêche en criant.
  example: Plus petite que le goéland, la mouette rieuse a le bec rouge.
  plainEtymology: Vient d'un vieux mot de Normandie qui désignait déjà cet oiseau.
  etymology: Diminutif de l'ancien normand maoue ou mave, d'origine germanique, apparenté à l'allemand Möwe.
- headword: moulin
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Maison avec de grandes ailes ou une roue, où l'on écrase le blé en farine.
    2: Bâtiment où l'on moud le grain grâce à la force du vent ou de l'eau.
    3: Machine à broyer les céréales entre des meules ; édifice qui l'abrite.
    4: Installation à moudre, mue par l'eau ou le vent, emblème de la campagne d'autrefois.
    5: Machine à moudre et, au figuré, ce qui tourne ou débite sans arrêt. À l'échelle industrielle, on parle de minoterie.
    6: En histoire médiévale, machine hydraulique ou éolienne à moudre, adaptée aussi au foulage et à la forge ; banal, il était imposé par le seigneur contre redevance.
    7: Cette machine à meules, que décrit déjà Vitruve, a prêté son nom à toute usine mue par l'eau ; depuis Don Quichotte, ses ailes figurent l'ennemi imaginaire.
  childExample: Le vent fait tourner les ailes du moulin.
  example: Le meunier ouvrit la vanne et la roue du moulin se mit à tourner.
  otherSenses:
    - { minLevel: 2, text: "Petit appareil qui sert à moudre le poivre ou le café." }
    - { minLevel: 3, register: familiar, text: "« Moulin à paroles » : personne qui parle sans arrêt." }
  plainEtymology: Vient du nom latin de la meule, la grosse pierre qui écrase le grain.
  etymology: Du bas latin molinum, dérivé de mola, « meule ».
  etymons: [{ dictId: latin, headword: molinum, meaning: moulin }, { dictId: latin, headword: mola, meaning: meule }]
  synonyms: [minoterie]
  family: [moudre, meunier, mouliner, moulinet]
- headword: mouton
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐑
  levels:
    1: Animal couvert de laine frisée, qui fait « bêê ».
    2: Animal que l'on élève en troupeau pour sa laine, sa viande et son lait.
    3: Mammifère ruminant à toison épaisse, dont le mâle est le bélier et la femelle la brebis.
    4: Ruminant à laine, que son instinct de troupeau a rendu synonyme de docilité.
    5: Ovin domestique et, au figuré, personne qui suit sans réfléchir. Le mot nomme l'espèce, quand « brebis » porte les valeurs religieuses du fidèle.
    6: En zootechnie, ovin issu du mouflon d'Asie, dont la toison à pousse continue résulte de la sélection ; au sens strict des éleveurs, mâle châtré.
    7: Ce nom gaulois du mâle s'est étendu à toute l'espèce ovine aux dépens d'« ouaille » ; Saussure oppose sa valeur à celle de l'anglais sheep, que limite mutton.
  childExample: Le berger tond le mouton pour avoir sa laine.
  example: Un mouton mérinos donne plusieurs kilos de laine par an.
  otherSenses:
    - { minLevel: 2, text: "Viande de cet animal." }
    - { minLevel: 3, text: "Personne qui imite les autres sans réfléchir." }
    - { minLevel: 3, text: "Petit amas de poussière, ou écume au sommet d'une vague." }
  plainEtymology: Vient d'un mot gaulois qui désignait le bélier.
  etymology: D'un mot gaulois désignant le mâle, apparenté au breton maout, « bélier ».
  synonyms: [ovin]
  family: [moutonner, moutonnier, saute-mouton]
- headword: museau
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Bout de la tête du chien ou du renard, avec le nez et la bouche.
    2: Partie avant, souvent allongée, de la tête de certains animaux.
    3: Partie saillante de la face de nombreux mammifères et poissons, comprenant le nez et les mâchoires.
    4: Avant de la tête d'une bête, qui flaire et fouille ; appliqué à un enfant, le mot est affectueux.
    5: Face saillante d'un animal et, familièrement, visage. On dit « groin » pour le porc, « mufle » pour le bœuf ; la truffe n'en est que le bout.
    6: En anatomie comparée, région faciale projetée en avant des orbites ; sa réduction chez de nombreux primates accompagne le recul de l'odorat au profit de la vue.
    7: L'ancien « mus », qui nommait la face des bêtes, n'a survécu que dans ses dérivés, celui-ci et « muser », rester le nez en l'air, d'où vient « amuser ».
  childExample: Le chien pose son museau humide sur mes genoux.
  example: Le renard se reconnaît à son museau pointu, terminé par une truffe noire.
  plainEtymology: Vient de « mus », un vieux mot qui désignait déjà le nez des bêtes.
  etymology: Dérivé de l'ancien français mus, d'un mot du latin populaire d'origine obscure.
  synonyms: [mufle]
  family: [muselière, museler, muser]
  forms: [museaux]
- headword: nager
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏊
  levels:
    1: Avancer dans l'eau en bougeant les bras et les jambes.
    2: Se déplacer dans l'eau grâce aux mouvements de son corps.
    3: Se soutenir et progresser sur l'eau ou sous l'eau par des mouvements appropriés.
    4: Se mouvoir dans l'eau par ses propres forces, en s'appuyant sur l'élément qui pourrait engloutir.
    5: Avancer dans l'eau ; au figuré, baigner dans un état ou s'y perdre. Il suppose une action, tandis que « flotter » est passif.
    6: En biomécanique, se propulser dans l'eau en la repoussant ; chez l'humain, c'est un geste appris, que Mauss prend pour exemple des techniques du corps.
    7: Doublet populaire de « naviguer », il signifiait « ramer », comme encore chez les marins, avant de remplacer l'ancien « nouer » pour le déplacement du corps dans l'eau.
  childExample: À la piscine, j'apprends à nager sans bouée.
  example: Elle peut nager le crawl pendant une heure sans s'arrêter.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Être dans un vêtement beaucoup trop grand." }
    - { minLevel: 3, register: familiar, text: "Ne rien comprendre, être dépassé." }
    - { minLevel: 3, text: "Être plongé dans un sentiment, comme le bonheur." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller en bateau ».
  etymology: Du latin navigare, « naviguer », dérivé de navis, « navire ».
  etymons: [{ dictId: latin, headword: navigare, meaning: naviguer }, { dictId: latin, headword: navis, meaning: navire }]
  family: [nage, nageur, nageoire, surnager]
- headword: neige
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌨️
  levels:
    1: Flocons blancs et froids qui tombent du ciel en hiver.
    2: Eau gelée qui tombe des nuages en flocons et recouvre le sol.
    3: Précipitation formée de cristaux de glace agglomérés ; couche qu'ils forment au sol.
    4: Eau cristallisée qui blanchit et assourdit le paysage, symbole de pureté et de silence.
    5: Précipitation en flocons et, par image, blancheur parfaite. Elle tombe du ciel, tandis que le givre se forme sur place.
    6: En nivologie, matériau poreux fait de glace et d'air, en constante métamorphose ; une couche fragile enfouie dans le manteau suffit à préparer une avalanche de plaque.
    7: Tiré de « neiger », ce nom de l'eau tombée en flocons a évincé l'ancien « noif » ; Villon a fait de celles d'antan l'emblème de ce qui ne revient pas.
  childExample: Nous faisons un bonhomme de neige dans le jardin.
  example: Il est tombé cinquante centimètres de neige poudreuse sur les pistes.
  otherSenses:
    - { minLevel: 2, text: "« Blancs en neige » : blancs d'œufs battus en une mousse ferme." }
  plainEtymology: Vient du verbe « neiger », formé sur le mot latin « nix ».
  etymology: Tiré de neiger, issu d'un dérivé populaire du latin nix, « neige ».
  etymons: [{ dictId: latin, headword: nix, meaning: neige }]
  family: [neiger, neigeux, enneigé, déneiger]
- headword: nid
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪺
  levels:
    1: Petite maison de brindilles où l'oiseau pond ses œufs.
    2: Abri que les oiseaux construisent pour couver et élever leurs petits.
    3: Construction où un oiseau, ou un autre animal, dépose ses œufs et protège sa progéniture.
    4: Abri de la couvée, image d'un foyer chaud et protecteur qu'il faudra quitter.
    5: Abri de ponte ; au figuré, logis douillet ou repaire. Terme général, il cède la place à « aire » pour les grands rapaces.
    6: En éthologie, structure bâtie pour la reproduction selon un plan propre à l'espèce ; il relève de ce que Dawkins appelle le phénotype étendu.
    7: Le nom de l'abri des oiseaux remonte à un composé indo-européen signifiant « lieu où l'on se pose », d'où vient aussi l'anglais nest.
  childExample: Il y a trois œufs dans le nid du merle.
  example: La mésange tapisse son nid de mousse avant de pondre.
  otherSenses:
    - { minLevel: 2, text: "Abri de certains animaux, comme les guêpes ou les souris." }
    - { minLevel: 3, text: "Logement confortable et intime." }
  plainEtymology: Vient du latin « nidus », dont il a gardé le d muet.
  etymology: Du latin nidus, « nid, nichée ».
  etymons: [{ dictId: latin, headword: nidus, meaning: nid }]
  family: [nicher, nichée, nichoir, dénicher]
- headword: noisette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petit fruit rond à coque dure, que les écureuils adorent.
    2: Petit fruit brun clair dont on casse la coque pour manger l'intérieur.
    3: Fruit sec du coudrier, à coque lisse, contenant une amande riche en huile.
    4: Petit fruit à coque des haies, dont la saveur douce sert de référence aux cuisiniers.
    5: Petit fruit à coque et, par analogie, couleur ou menue quantité. Dans les recettes, elle mesure moins de beurre que la noix.
    6: En botanique, akène ligneux de Corylus avellana, enchâssé dans une enveloppe de bractées ; il provient de fleurs que le vent pollinise en plein hiver.
    7: Diminutif de « noix », le nom de ce fruit a fait reculer « aveline », et son dérivé « noisetier » a relégué « coudrier » à la poésie et aux sourciers.
  childExample: L'écureuil casse une petite noisette ronde avec ses dents.
  example: La noisette du Piémont donne son goût au gianduja.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "D'un brun clair, surtout en parlant des yeux." }
    - { minLevel: 3, text: "Petite quantité de beurre ou de crème." }
  plainEtymology: Veut dire « petite noix ».
  etymology: Diminutif de noix, du latin nux.
  etymons: [{ dictId: latin, headword: nux, meaning: noix }]
  synonyms: [aveline]
  family: [noisetier, noix, casse-noisette]
- headword: nuage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☁️
  levels:
    1: Grosse forme blanche ou grise qui flotte dans le ciel et apporte la pluie.
    2: Masse de minuscules gouttes d'eau qui flotte dans le ciel.
    3: Amas visible de gouttelettes d'eau ou de cristaux de glace en suspension dans l'atmosphère.
    4: Masse flottante aux formes changeantes, qui invite à la rêverie ou annonce une menace.
    5: Amas de gouttelettes dans le ciel ; au figuré, souci qui assombrit. « Nuée », littéraire, suggère plus d'ampleur.
    6: En météorologie, ensemble de particules d'eau liquide ou solide, condensées sur des aérosols quand l'air se refroidit ; la classification internationale en reconnaît dix genres.
    7: Ce dérivé a supplanté « nue » pour nommer les masses d'eau du ciel, type même de l'informe jusqu'à la nomenclature de Luke Howard, publiée en 1803 et saluée par Goethe.
  childExample: Un gros nuage gris cache le soleil.
  example: Le cumulonimbus est le nuage qui produit les orages.
  otherSenses:
    - { minLevel: 2, text: "Masse de fumée, de poussière ou d'insectes dans l'air." }
    - { minLevel: 2, text: "« Être dans les nuages » : être distrait." }
  plainEtymology: Vient de « nue », un vieux mot qui avait le même sens.
  etymology: Dérivé de nue, issu d'une forme populaire du latin nubes, « nuage ».
  etymons: [{ dictId: latin, headword: nubes, meaning: nuage }]
  synonyms: [nuée]
  family: [nuageux, nuée, nuance]
- headword: ogre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👹
  levels:
    1: Méchant géant des contes, qui veut manger les enfants.
    2: Personnage imaginaire, énorme et toujours affamé, qui dévore les humains.
    3: Géant des contes de fées, avide de chair fraîche.
    4: Géant mangeur d'enfants, figure d'un appétit sans limite, aussi terrible que facile à duper.
    5: Géant dévorateur ; au figuré, gros mangeur ou puissance insatiable. Il appartient au merveilleux, alors que « cannibale » décrit une pratique humaine.
    6: Dans la lecture psychanalytique des contes, géant dévorant où se projettent l'angoisse orale de l'enfant et la face menaçante des parents, sur le modèle de Cronos.
    7: Sans doute héritier d'Orcus, dieu des Enfers, ce mangeur d'enfants doit sa fortune à Perrault ; les royalistes en firent un surnom de Napoléon, dévoreur de conscrits.
  childExample: Le Petit Poucet vole les bottes d'un ogre qui mange les enfants.
  example: Dans ce conte, un ogre rentre chez lui et flaire la chair fraîche.
  plainEtymology: Vient sans doute d'Orcus, le nom d'un dieu romain des morts.
  etymology: Probablement du latin Orcus, nom d'une divinité infernale.
  etymons: [{ dictId: latin, headword: Orcus, meaning: dieu des Enfers }]
  forms: [ogresse]
- headword: orage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⛈️
  levels:
    1: Mauvais temps avec des éclairs, du tonnerre et une grosse pluie.
    2: Moment de temps violent où il y a des éclairs et du tonnerre.
    3: Perturbation atmosphérique marquée par des décharges électriques, souvent accompagnée d'averses, de grêle et de rafales.
    4: Déchaînement de foudre et de pluie, qui couve longtemps, éclate, puis laisse l'air apaisé.
    5: Perturbation à éclairs ; au figuré, explosion de colère ou de passion. Il se définit par la foudre, la tempête par le vent.
    6: En météorologie, phénomène convectif lié au cumulonimbus, né d'un air humide et instable ; les chocs entre particules de glace y séparent les charges électriques.
    7: D'abord simple souffle du vent, même favorable, le mot s'est assombri jusqu'à nommer le temps de foudre, que le René de Chateaubriand appelle de ses vœux.
  childExample: J'entends le tonnerre, un orage approche.
  example: La foudre est tombée sur le clocher au cours d'un violent orage.
  otherSenses:
    - { minLevel: 3, text: "Dispute ou colère qui éclate." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit vent ».
  etymology: Dérivé de l'ancien français ore, « vent », du latin aura, « brise ».
  etymons: [{ dictId: latin, headword: aura, meaning: brise }]
  family: [orageux]
- headword: orange
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍊
  levels:
    1: Fruit rond à grosse peau, que l'on presse pour faire du jus.
    2: Fruit rond et juteux, divisé en quartiers, plus gros que la clémentine.
    3: Agrume à écorce épaisse, d'une couleur entre le jaune et le rouge, à pulpe sucrée et acidulée.
    4: Agrume doré des pays de soleil, qui fut longtemps le précieux cadeau de Noël des familles modestes.
    5: Agrume et, par métonymie, sa couleur. Sans précision, le mot désigne le fruit doux, la variété amère s'appelant bigarade.
    6: En botanique, baie cloisonnée, ou hespéride, d'un hybride ancien du mandarinier et du pamplemoussier ; son écorce ne perd sa teinte verte que si les nuits sont fraîches.
    7: Le nom de cet agrume a voyagé du sanskrit au persan et à l'arabe, perdant en Europe son n initial ; il ne désigne une couleur que depuis la Renaissance.
  childExample: Je presse une orange pour boire son jus au petit déjeuner.
  example: Elle pela une orange sanguine et en détacha les quartiers.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "De la couleur de la carotte." }
    - { gender: masculine, minLevel: 1, text: "Couleur que l'on obtient en mélangeant du jaune et du rouge." }
  plainEtymology: Ce mot a voyagé depuis l'Inde, en passant par le persan, l'arabe et l'italien.
  etymology: De l'arabe narandj, pris au persan, lui-même du sanskrit, par l'intermédiaire de l'italien.
  family: [oranger, orangé, orangeade, orangerie]
- headword: oreiller
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Coussin tout mou où tu poses ta tête pour dormir.
    2: Coussin que l'on met dans un lit, sous la tête.
    3: Pièce de literie rembourrée, carrée ou rectangulaire, qui soutient la tête du dormeur.
    4: Coussin de lit, associé au repos, aux chagrins secrets et aux confidences.
    5: Coussin de tête et, au figuré, ce qui procure la tranquillité. Il est individuel, tandis que le traversin occupe toute la largeur du lit.
    6: En ergonomie du sommeil, support qui maintient la tête dans l'axe de la colonne ; il doit être plus épais pour qui dort sur le côté.
    7: Nommé d'après l'oreille qui s'y pose, ce coussin a pris un sens moral à la suite de Montaigne, qui trouvait dans l'ignorance et l'incuriosité un doux chevet.
  childExample: Dans mon lit, je pose la tête sur mon oreiller.
  example: Elle changea les draps et la taie de son oreiller.
  plainEtymology: Vient du mot « oreille », car on pose l'oreille dessus.
  etymology: Dérivé d'oreille, du latin auricula, diminutif de auris.
  etymons: [{ dictId: latin, headword: auricula, meaning: petite oreille }, { dictId: latin, headword: auris, meaning: oreille }]
  synonyms: [coussin]
  family: [oreille, oreillette, oreillons]
- headword: ours
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐻
  levels:
    1: Gros animal à l'épaisse fourrure, qui aime le miel et dort l'hiver dans sa tanière.
    2: Grand mammifère brun, noir ou blanc, aux fortes griffes, qui peut se dresser sur ses pattes.
    3: Mammifère au corps massif, généralement omnivore, qui marche sur la plante des pieds.
    4: Grand plantigrade solitaire, à la fois fauve redouté et compagnon en peluche de l'enfance.
    5: Grand plantigrade et, au figuré, homme bourru. Celui-ci fuit la société par humeur, quand le misanthrope la condamne par principe.
    6: En physiologie, grand carnivore ursidé dont plusieurs espèces hivernent des mois sans manger ni uriner, avec une faible baisse de température et peu de fonte musculaire.
    7: Le français garde le nom indo-européen de ce fauve, que Germains et Slaves ont remplacé, sans doute par tabou, par des périphrases comme « le mangeur de miel ».
  childExample: Un gros ours brun cherche du miel dans la forêt.
  example: Un ours polaire guettait un phoque sur la banquise.
  otherSenses:
    - { minLevel: 1, text: "Jouet en peluche qui a la forme de cet animal." }
    - { minLevel: 3, text: "Personne bourrue qui fuit la compagnie." }
  plainEtymology: Vient de « ursus », son nom latin.
  etymology: Du latin ursus, « ours ».
  etymons: [{ dictId: latin, headword: ursus, meaning: ours }]
  family: [ourson, nounours]
  forms: [ourse]
- headword: panier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧺
  levels:
    1: Objet tressé, avec une anse, pour porter des fruits ou des provisions.
    2: Récipient, souvent en osier, qui sert à transporter ou à ranger des choses.
    3: Récipient ajouré ou tressé, muni d'une ou de deux anses, destiné au transport de denrées.
    4: Récipient de vannerie à anse, qui évoque le marché, la cueillette et les repas champêtres.
    5: Récipient à anse et, par métonymie, ensemble d'achats. Il sert à porter, alors que la corbeille, généralement sans anse, sert à présenter.
    6: En vannerie, contenant formé de brins souples entrelacés sur des montants ; l'économie lui emprunte le nom de l'assortiment de biens qui sert à mesurer les prix.
    7: D'abord corbeille à pain, il a perdu tout lien avec son contenu pour nommer tout récipient tressé, et jusqu'à l'armature des robes du XVIIIe siècle.
  childExample: Le Petit Chaperon rouge porte une galette dans son panier.
  example: Elle revint du marché, un panier d'osier au bras.
  otherSenses:
    - { minLevel: 1, text: "Au basket, cercle avec un filet où l'on lance le ballon ; tir réussi." }
    - { minLevel: 3, text: "Liste des articles choisis sur un site marchand." }
  plainEtymology: Vient d'un mot latin qui veut dire « corbeille à pain ».
  etymology: Du latin panarium, « corbeille à pain », de panis, « pain ».
  etymons: [{ dictId: latin, headword: panarium, meaning: corbeille à pain }, { dictId: latin, headword: panis, meaning: pain }]
  synonyms: [corbeille, cabas]
  family: [panière, pain]
- headword: paon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🦚
  levels:
    1: Grand oiseau bleu et vert qui ouvre ses longues plumes en éventail.
    2: Grand oiseau dont le mâle fait la roue avec ses plumes colorées.
    3: Oiseau originaire d'Asie, voisin du faisan, dont le mâle porte une longue traîne semée de taches en forme d'yeux.
    4: Oiseau d'ornement au plumage somptueux, devenu le symbole de la vanité.
    5: Oiseau qui fait la roue et, au figuré, homme vaniteux. Il veut être admiré, là où le coq veut dominer.
    6: En biologie évolutive, phasianidé dont la traîne encombrante est l'exemple canonique de la sélection sexuelle ; ses reflets proviennent de la microstructure des plumes.
    7: Oiseau de Junon, qui sema sur ses plumes les yeux d'Argus, il signifia l'immortalité dans le premier art chrétien avant que les moralistes n'en fissent l'orgueil.
  childExample: Le paon fait la roue avec ses plumes bleues et vertes.
  example: Dans le parc du château, un paon déployait sa traîne ocellée.
  plainEtymology: Vient de « pavo », le nom latin de cet oiseau.
  etymology: Du latin pavo, à l'accusatif pavonem.
  etymons: [{ dictId: latin, headword: pavo, meaning: paon }]
  family: [paonneau]
  forms: [paonne]
- headword: papillon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦋
  levels:
    1: Insecte aux grandes ailes colorées, qui était d'abord une chenille.
    2: Insecte à quatre grandes ailes, qui aspire le nectar des fleurs avec sa trompe.
    3: Insecte aux ailes couvertes de fines écailles, forme adulte de la chenille après sa métamorphose.
    4: Insecte aux ailes chatoyantes, image d'une beauté légère et passagère.
    5: Insecte ailé et, au figuré, esprit volage. Il va de fleur en fleur comme l'abeille, mais figure l'inconstance là où elle figure le travail.
    6: En entomologie, imago des lépidoptères, à ailes écailleuses et le plus souvent à trompe spiralée ; les espèces nocturnes sont de loin les plus nombreuses.
    7: Le grec donnait à cet insecte le nom de l'âme, psukhê ; son nom latin, appliqué par analogie à la tente, a produit le doublet « pavillon ».
  childExample: La chenille est devenue un beau papillon.
  example: À peine sorti de sa chrysalide, le papillon déplie ses ailes.
  otherSenses:
    - { minLevel: 2, text: "Nage où l'on lance les deux bras ensemble hors de l'eau." }
    - { minLevel: 2, text: "« Nœud papillon » : petite cravate nouée en forme d'ailes." }
  plainEtymology: Vient de « papilio », son nom chez les Romains.
  etymology: Du latin papilio, qui a aussi donné pavillon.
  etymons: [{ dictId: latin, headword: papilio, meaning: papillon }]
  synonyms: [lépidoptère]
  family: [papillonner, papillote]
- headword: parapluie
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☂️
  levels:
    1: Objet que tu ouvres au-dessus de ta tête pour ne pas être mouillé.
    2: Toile tendue au bout d'un manche, qui protège de la pluie.
    3: Abri portatif et pliant, formé d'une étoffe imperméable montée sur des baleines.
    4: Accessoire pliant contre l'averse, attribut de la personne prévoyante.
    5: Abri portatif contre la pluie ; au figuré, protection dont on se couvre. L'ombrelle, de même forme, ne garantit que du soleil.
    6: En histoire de la culture matérielle, abri portatif dérivé du parasol ; Jean Marius en lança un modèle pliant à Paris au début du XVIIIe siècle.
    7: Formé sur le modèle de « parasol », le nom de cet abri portatif devint sous Louis-Philippe un emblème bourgeois ; Lautréamont lui fit rencontrer une machine à coudre.
  childExample: Il commence à pleuvoir, j'ouvre mon parapluie.
  example: En pleine averse, une rafale retourna son parapluie.
  plainEtymology: Est fait de « para », qui veut dire « qui protège de », et de « pluie ».
  etymology: Composé de para-, tiré de parasol, et de pluie, du latin pluvia.
  etymons: [{ dictId: latin, headword: pluvia, meaning: pluie }]
  synonyms: [pépin]
  family: [pluie, porte-parapluie]
- headword: paresseux
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦥
  levels:
    1: Qui préfère rester au lit ou sur le canapé plutôt que de travailler.
    2: Qui n'aime pas faire des efforts.
    3: Qui évite habituellement le travail et se plaît à ne rien faire.
    4: Qui répugne à l'effort ; le mot peut blâmer ou évoquer une agréable nonchalance.
    5: Qui fuit l'effort et, pour une chose, qui agit lentement. Il désigne un penchant, alors qu'« oisif » constate seulement l'absence d'occupation.
    6: Se dit de qui s'épargne l'effort ; l'informatique qualifie ainsi un mode d'évaluation qui ne calcule une valeur qu'au moment où elle devient nécessaire.
    7: Coupable d'un péché capital hérité de l'acédie des moines, celui qui fuit le travail devient un fautif économique à l'âge industriel, avant que Lafargue ne revendique son droit en 1880.
  childExample: Mon frère est trop paresseux pour se lever et ranger sa chambre.
  example: Doué mais paresseux, cet élève ne fournit jamais le moindre effort.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Mammifère très lent d'Amérique tropicale, qui vit suspendu aux arbres." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui n'aime pas travailler." }
  plainEtymology: Vient de « paresse », d'un mot latin qui veut dire « lenteur ».
  etymology: Dérivé de paresse, du latin pigritia, de piger, « lent, indolent ».
  etymons: [{ dictId: latin, headword: pigritia, meaning: paresse }, { dictId: latin, headword: piger, meaning: indolent }]
  synonyms: [fainéant, indolent, flemmard]
  childSynonyms: [fainéant]
  family: [paresse, paresser, paresseusement]
  forms: [paresseuse]
- headword: patte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐾
  levels:
    1: Jambe d'un animal ; le chien en a quatre et l'oiseau en a deux.
    2: Partie du corps qui sert à un animal pour marcher, sauter ou grimper.
    3: Membre ou appendice qui soutient le corps d'un animal et assure son déplacement.
    4: Membre d'un animal ; appliqué à l'être humain, le mot devient familier ou moqueur.
    5: Membre animal et, au figuré, tour de main d'un artiste. Les cavaliers le refusent au cheval, à qui ils donnent des jambes.
    6: En zoologie, appendice locomoteur ; celle de l'insecte enchaîne hanche, trochanter, fémur, tibia et tarse, noms pris aux vertébrés sans qu'il y ait homologie.
    7: Ce nom du membre des bêtes, peut-être imitatif d'un bruit de pas, a éliminé l'ancien français « poe », que l'anglais conserve sous la forme paw.
  childExample: Mon chien boite, il a mal à une patte.
  example: Le flamant rose dort debout sur une seule patte.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Jambe ou main d'une personne." }
    - { minLevel: 3, text: "Languette de tissu, de cuir ou de métal qui sert à fermer ou à fixer." }
    - { minLevel: 4, text: "Style reconnaissable d'un artiste." }
  plainEtymology: Ce mot imite peut-être le bruit des pas d'un animal.
  etymology: Origine discutée, onomatopéique ou germanique.
  family: [mille-pattes, patauger, pataud, patin]
