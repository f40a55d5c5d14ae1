- headword: sauterelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦗
  levels:
    1: Insecte vert qui fait de grands bonds dans l'herbe.
    2: Insecte aux longues antennes, qui saute grâce à ses grandes pattes arrière.
    3: Insecte sauteur, vert ou brun, dont le mâle chante en frottant ses ailes l'une contre l'autre.
    4: Insecte bondissant des prés, dont le nom évoque aussi les nuées qui ravagent les récoltes.
    5: Insecte sauteur à longues antennes. L'usage la confond avec le criquet, à antennes courtes, véritable auteur des invasions qu'on lui impute.
    6: En entomologie, orthoptère ensifère, souvent omnivore, dont la femelle porte un organe de ponte en sabre ; ses tympans se trouvent sur les pattes antérieures.
    7: Formé sur « sauter », le nom de cet insecte traduit dans la Bible la huitième plaie d'Égypte ; le latin locusta, qu'il a remplacé, survit dans « langouste ».
  childExample: Une sauterelle verte bondit dans les hautes herbes.
  example: La sauterelle se distingue du criquet par ses très longues antennes.
  plainEtymology: Vient du verbe « sauter ».
  etymology: Dérivé de sauter, du latin saltare, « danser ».
  etymons: [{ dictId: latin, headword: saltare, meaning: danser }]
  family: [sauter, saut, sautiller]
- headword: savon
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧼
  levels:
    1: Produit qui mousse avec l'eau et qui sert à te laver.
    2: Produit solide ou liquide qui enlève la saleté de la peau ou du linge.
    3: Produit de lavage obtenu par l'action de la soude ou de la potasse sur un corps gras.
    4: Produit moussant, emblème de la propreté, dont les bulles figurent ce qui brille et ne dure pas.
    5: Produit lavant et, familièrement, réprimande. Il provient de graisses saponifiées, à la différence des détergents de synthèse ; parfumé et petit, c'est une savonnette.
    6: En chimie, sel alcalin d'acide gras ; ses molécules, à tête hydrophile et à chaîne hydrophobe, forment des micelles qui dispersent les graisses dans l'eau.
    7: Pline attribue aux Gaulois cette pâte de suif et de cendre, qui servait à roussir les cheveux ; devenue produit de lavage, elle fit la fortune de Marseille.
  childExample: Je me lave les mains avec de l'eau et du savon.
  example: Elle frotta la tache avec un cube de savon de Marseille.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "« Passer un savon » : gronder sévèrement." }
  plainEtymology: Vient d'un mot que les Romains ont pris aux peuples du Nord.
  etymology: Du latin sapo, d'origine germanique.
  etymons: [{ dictId: latin, headword: sapo, meaning: savon }]
  family: [savonner, savonnette, savonneux, savonnerie]
- headword: sel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧂
  levels:
    1: Petits grains blancs venus de la mer, que l'on met sur les frites.
    2: Matière blanche, tirée de la mer ou du sol, qui donne du goût aux aliments.
    3: Substance cristallisée, soluble dans l'eau, qui sert à assaisonner et à conserver la nourriture.
    4: Condiment indispensable, qui relève et préserve, longtemps symbole d'hospitalité et d'alliance.
    5: Condiment minéral ; au figuré, ce qui donne du piquant à un propos. Contrairement aux épices, il ne provient pas d'une plante.
    6: En chimie, le chlorure de sodium des cuisines, et plus généralement tout composé ionique tel qu'en produit la réaction d'un acide sur une base.
    7: Principal conservateur des sociétés anciennes, ce condiment fut taxé par la gabelle. Il disait déjà l'esprit en latin, et « salaire » en dérive par un chemin mal connu.
  childExample: L'eau de mer a un drôle de goût, car elle contient du sel.
  example: Les paludiers récoltent le sel dans les marais de Guérande.
  otherSenses:
    - { minLevel: 3, text: "« Sels minéraux » : substances minérales nécessaires aux êtres vivants." }
    - { minLevel: 4, text: "Ce qui rend un récit ou une situation piquants." }
  plainEtymology: Vient du latin « sal », que l'on retrouve dans « salé ».
  etymology: Du latin sal, « sel », et au figuré « esprit ».
  etymons: [{ dictId: latin, headword: sal, meaning: sel }]
  family: [saler, salière, salin, salade]
- headword: serpent
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐍
  levels:
    1: Animal très long et sans pattes, qui avance en rampant.
    2: Reptile sans pattes, au corps couvert d'écailles, dont la morsure est parfois venimeuse.
    3: Reptile carnivore au corps cylindrique, dépourvu de membres, qui se déplace par ondulations.
    4: Reptile rampant qui fascine et effraie, associé à la traîtrise et à la tentation.
    5: Reptile sans membres et, au figuré, personne perfide. Il n'a pas de paupières mobiles, contrairement à l'orvet, qui est un lézard.
    6: En herpétologie, squamate apode au crâne très mobile, capable d'avaler des proies plus larges que sa tête ; sa langue bifide porte les odeurs à l'organe voméronasal.
    7: Nommé par détour « le rampant », ce reptile est le tentateur de la Genèse, mais aussi le guérisseur d'Asclépios, sa mue promettant le renouvellement.
  childExample: Le serpent rampe en sortant sa langue fourchue.
  example: La vipère aspic est un serpent venimeux.
  otherSenses:
    - { minLevel: 4, text: "« Serpent de mer » : sujet qui revient sans cesse sans jamais aboutir." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui rampe ».
  etymology: Du latin serpens, participe présent de serpere, « ramper ».
  etymons: [{ dictId: latin, headword: serpens, meaning: serpent }, { dictId: latin, headword: serpere, meaning: ramper }]
  synonyms: [ophidien]
  family: [serpenter, serpentin]
- headword: siffler
  partOfSpeech: verb
  minLevel: 2
  emoji: 😗
  levels:
    1: Faire un son aigu en soufflant avec la bouche en rond.
    2: Produire un son aigu en soufflant entre ses lèvres ou dans un petit instrument.
    3: Émettre un son perçant en chassant l'air par une ouverture étroite.
    4: Produire du souffle un son aigu, pour appeler, par insouciance ou par hostilité.
    5: Émettre un son aigu, en parlant d'une personne, d'un merle ou du vent. Il peut valoir signal ou blâme, quand « siffloter » ne dit que la désinvolture.
    6: En acoustique, produire un son presque pur en excitant par un jet d'air la cavité buccale, dont la langue règle la résonance ; à La Gomera, on transpose ainsi la parole.
    7: Issu d'une variante populaire de sibilare, ce verbe du son aigu servait déjà à Rome pour les huées ; Racine en tire l'allitération des serpents d'Andromaque.
  childExample: J'arrondis les lèvres et je souffle pour apprendre à siffler.
  example: Le berger mit deux doigts dans sa bouche pour siffler son chien.
  otherSenses:
    - { minLevel: 2, text: "Signaler une faute ou la fin d'un match, en parlant de l'arbitre." }
    - { minLevel: 3, text: "Huer un artiste ou un orateur par des sons aigus." }
  plainEtymology: Vient d'un verbe latin qui imitait ce bruit.
  etymology: D'une variante populaire du latin sibilare, d'origine imitative.
  etymons: [{ dictId: latin, headword: sibilare, meaning: siffler }]
  family: [sifflet, sifflement, siffloter, persifler]
- headword: singe
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐒
  levels:
    1: Animal poilu qui a des mains, grimpe aux arbres et fait des grimaces.
    2: Animal agile et intelligent, proche de l'être humain, comme le chimpanzé ou le babouin.
    3: Mammifère primate à face souvent nue, au cerveau développé et aux mains capables de saisir.
    4: Primate dont la ressemblance avec l'homme amuse ou dérange, et qui passe pour un imitateur né.
    5: Primate et, au figuré, imitateur ou malin. Le français réunit sous ce mot ce que l'anglais sépare en monkey et ape, mais en exclut les lémuriens.
    6: En primatologie, membre des simiiformes, répartis entre Ancien et Nouveau Monde ; le groupe n'est naturel que si l'on y inclut l'être humain.
    7: Caricature de l'homme pour les Anciens, figure du diable contrefaisant Dieu au Moyen Âge, ce primate devient avec Darwin un parent, et la ressemblance un indice de filiation commune.
  childExample: Le singe se balance de branche en branche, une banane à la main.
  example: Le ouistiti est un tout petit singe d'Amérique du Sud.
  otherSenses:
    - { minLevel: 2, text: "« Faire le singe » : faire des grimaces et des pitreries." }
  plainEtymology: Vient de « simius », le nom latin de cet animal.
  etymology: Du latin simius, variante de simia, « singe ».
  etymons: [{ dictId: latin, headword: simius, meaning: singe }, { dictId: latin, headword: simia, meaning: singe }]
  family: [singer, singerie, simiesque]
- headword: sirène
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🧜‍♀️
  levels:
    1: Femme des contes qui vit dans la mer et a une queue de poisson.
    2: Être imaginaire, moitié femme et moitié poisson, dont le chant attire les marins.
    3: Créature fabuleuse à buste de femme, dont la voix entraîne les navigateurs vers les écueils.
    4: Créature marine au chant irrésistible, image d'une séduction qui mène à la perte.
    5: Enchanteresse des mers ; au pluriel, promesses trompeuses. Elle hante les eaux salées, l'ondine les sources et les rivières.
    6: En iconographie, démon chanteur que les Grecs figurent en oiseau à tête de femme ; la forme à queue de poisson ne l'emporte qu'au Moyen Âge.
    7: Les chanteuses fatales de l'Odyssée promettaient le savoir ; Cagniard de La Tour donna leur nom, en 1819, à un appareil capable de sonner sous l'eau, ancêtre de nos avertisseurs.
  childExample: La petite sirène a une queue de poisson à la place des jambes.
  example: La légende veut qu'une sirène ait attiré ces marins sur les récifs par son chant.
  otherSenses:
    - { minLevel: 1, text: "Appareil qui fait un bruit très fort pour avertir, comme sur un camion de pompiers." }
  plainEtymology: Vient du nom de créatures des légendes grecques, qui charmaient les marins en chantant.
  etymology: Du latin Siren, pris au grec Σειρήν.
  etymons: [{ dictId: latin, headword: Siren, meaning: sirène }, { dictId: greek, headword: Σειρήν, meaning: sirène }]
  family: [sirénien]
- headword: souffler
  partOfSpeech: verb
  minLevel: 1
  emoji: 🌬️
  levels:
    1: Faire sortir de l'air par la bouche, comme pour éteindre des bougies.
    2: Envoyer de l'air par la bouche ou par le nez.
    3: Chasser volontairement l'air de ses poumons, avec une certaine force.
    4: Expulser de l'air en le dirigeant, geste qui peut aussi bien éteindre une flamme que la ranimer.
    5: Chasser de l'air ; au figuré, suggérer à voix basse. Il suppose une force et une direction, alors qu'« expirer » nomme un simple temps de la respiration.
    6: En pneumologie, expirer de manière forcée en contractant les muscles abdominaux ; le volume chassé pendant la première seconde mesure l'obstruction des bronches.
    7: Le verbe de l'air expulsé a servi aux verriers, aux alchimistes et au théâtre. « Souffler le chaud et le froid », marque de duplicité, vient d'une fable d'Ésope.
  childExample: Je gonfle les joues pour souffler sur mes bougies.
  example: Il dut souffler longtemps sur les braises pour ranimer le feu.
  otherSenses:
    - { minLevel: 1, text: "Se déplacer, en parlant du vent." }
    - { minLevel: 2, text: "Dire tout bas une réponse à quelqu'un." }
    - { minLevel: 2, text: "S'arrêter un moment pour se reposer." }
    - { minLevel: 4, text: "Détruire par le déplacement d'air d'une explosion." }
  plainEtymology: Vient du verbe latin « sufflare », qui avait le même sens.
  etymology: Du latin sufflare, composé de flare, « souffler ».
  etymons: [{ dictId: latin, headword: sufflare, meaning: souffler sur }, { dictId: latin, headword: flare, meaning: souffler }]
  synonyms: [expirer]
  family: [souffle, soufflet, essouffler, soufflerie]
- headword: soupe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍲
  levels:
    1: Plat liquide et chaud, fait avec des légumes, qu'on mange à la cuillère.
    2: Aliment liquide préparé en faisant cuire des légumes, de la viande ou du poisson dans l'eau.
    3: Bouillon plus ou moins épaissi de légumes, de pain ou de pâtes, servi en début de repas.
    4: Plat liquide simple et nourrissant, qui évoque le repas du soir et la table familiale.
    5: Mets liquide et, par métonymie, repas ou subsistance. Elle est plus rustique que le potage, et plus épaisse que le bouillon.
    6: En histoire de l'alimentation, bouillon versé sur du pain, base des repas paysans ; distribuée aux indigents, elle devint la forme élémentaire de l'assistance.
    7: Le mot désignait la tranche de pain que l'on arrose, d'où « trempé comme une soupe » ; il est passé par métonymie au liquide lui-même.
  childExample: Je souffle sur ma cuillère, car la soupe est trop chaude.
  example: Elle servit à la louche une soupe à l'oignon gratinée.
  plainEtymology: Ce mot désignait autrefois la tranche de pain trempée dans le bouillon.
  etymology: Du bas latin suppa, « pain trempé », d'origine germanique.
  etymons: [{ dictId: latin, headword: suppa, meaning: pain trempé }]
  synonyms: [potage, velouté]
  family: [soupière, souper]
- headword: souris
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐭
  levels:
    1: Tout petit animal gris à longue queue, que le chat aime attraper.
    2: Petit rongeur au museau pointu et aux oreilles rondes, qui vit souvent dans les maisons.
    3: Petit mammifère rongeur très fécond, à longue queue fine, qui vit au voisinage de l'homme.
    4: Menu rongeur des maisons, nuisible dans la réalité, mais discret et sympathique dans l'imaginaire.
    5: Petit rongeur et, par analogie, boîtier de pointage d'un ordinateur. Elle n'est pas la femelle du rat, espèce distincte et bien plus grosse.
    6: En biologie, petit muridé, Mus musculus, principal mammifère de laboratoire ; ses lignées consanguines et l'inactivation ciblée de ses gènes servent à modéliser les maladies humaines.
    7: Le latin sorex, qui désignait aussi la musaraigne, a évincé mus pour nommer ce rongeur, celui dont accouche la montagne chez Horace et La Fontaine.
  childExample: Le chat guette la petite souris cachée dans son trou.
  example: Une souris a grignoté le fromage sans déclencher la tapette.
  otherSenses:
    - { minLevel: 1, text: "Petit appareil que l'on bouge avec la main pour déplacer la flèche sur l'écran." }
    - { minLevel: 4, text: "Morceau charnu situé au bout du gigot." }
  plainEtymology: Vient de « sorex », un nom latin de ce petit animal.
  etymology: D'une forme populaire du latin sorex, « souris, musaraigne ». Le sens informatique traduit l'anglais mouse.
  etymons: [{ dictId: latin, headword: sorex, meaning: souris }]
  family: [souriceau, souricière, chauve-souris]
- headword: soustraction
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ➖
  levels:
    1: Calcul où l'on enlève un nombre, comme cinq bonbons moins deux bonbons.
    2: Opération qui consiste à retirer un nombre d'un autre pour savoir ce qui reste.
    3: Opération inverse de l'addition, notée par le signe moins, dont le résultat est la différence.
    4: Opération qui retranche une quantité d'une autre, pour mesurer un reste, un manque ou un écart.
    5: Opération qui retranche et, plus largement, action d'ôter. Le mot désigne le calcul, « différence » ce que l'on obtient.
    6: En algèbre, addition de l'opposé, ni commutative ni associative ; c'est pour la rendre toujours possible que l'on étend les entiers naturels aux entiers relatifs.
    7: Proprement action de « tirer par-dessous », le mot nomme le retranchement arithmétique, mais garde son sens furtif en droit pénal, où la soustraction frauduleuse définit le vol.
  childExample: Pour calculer 42 moins 15, je pose une soustraction.
  example: Une simple soustraction donne la différence entre les deux prix.
  otherSenses:
    - { minLevel: 5, text: "En droit, fait de s'emparer d'une chose ou de la retirer à celui qui la détient." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tirer par-dessous, retirer ».
  etymology: Du bas latin subtractio, de subtrahere, « retirer », refait d'après soustraire.
  etymons: [{ dictId: latin, headword: subtractio, meaning: retrait }, { dictId: latin, headword: subtrahere, meaning: retirer }]
  synonyms: [retranchement, déduction]
  family: [soustraire, soustractif]
- headword: squelette
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🩻
  levels:
    1: Tous les os de ton corps, de la tête aux pieds.
    2: Ensemble des os qui soutiennent le corps d'une personne ou d'un animal.
    3: Charpente osseuse des vertébrés, qui porte le corps, protège les organes et donne appui aux muscles.
    4: Charpente d'os qui subsiste après la mort et lui sert, pour cette raison, de personnification.
    5: Charpente osseuse ; au figuré, plan réduit à l'essentiel. Il suggère le dépouillement, là où « ossature » suggère la solidité.
    6: En anatomie, système de soutien comptant environ deux cent six os chez l'adulte, partagé en parties axiale et appendiculaire ; tissu vivant, il se remodèle sans cesse.
    7: Le grec désignait un corps desséché, une momie ; les anatomistes de la Renaissance appliquèrent le mot à l'assemblage des os, masculin malgré sa finale en -ette.
  childExample: Au musée, j'ai vu tous les os d'un squelette de dinosaure.
  example: Le squelette humain compte un peu plus de deux cents os.
  otherSenses:
    - { minLevel: 4, text: "Structure ou plan général d'une construction, d'un texte." }
  plainEtymology: Vient d'un mot grec qui veut dire « desséché ».
  etymology: Du grec σκελετός, « desséché », d'où « momie ».
  etymons: [{ dictId: greek, headword: σκελετός, meaning: desséché }]
  synonyms: [ossature, carcasse]
  family: [squelettique, exosquelette]
- headword: sucre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Poudre blanche au goût très doux, que l'on met dans les gâteaux et les yaourts.
    2: Aliment au goût doux, en poudre ou en morceaux, tiré de la betterave ou de la canne.
    3: Substance cristallisée de saveur douce, soluble dans l'eau, extraite de certains végétaux.
    4: Substance douce associée au plaisir et à la récompense, aujourd'hui suspecte pour la santé.
    5: Substance douce et, par métonymie, morceau de celle-ci. Il apporte de l'énergie, à la différence des édulcorants intenses, qui n'en ont que le goût.
    6: En biochimie, le saccharose, formé d'un glucose et d'un fructose liés ; au pluriel, le terme couvre l'ensemble des glucides simples.
    7: Épice et remède venu d'Inde par les Arabes, cette substance douce devint denrée de masse au prix de l'esclavage des plantations ; le Blocus continental lança la betterave.
  childExample: Je mets une cuillère de sucre en poudre dans mon yaourt.
  example: Chauffé à sec dans la casserole, le sucre se change en caramel.
  plainEtymology: Ce mot est venu de l'Inde, en passant par l'arabe et l'italien.
  etymology: De l'italien zucchero, pris à l'arabe sukkar, qui remonte par le persan à un mot sanskrit signifiant « gravier ».
  synonyms: [saccharose]
  family: [sucré, sucrer, sucrerie, sucrier]
- headword: tableau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🖼️
  levels:
    1: Image faite par un peintre, que l'on accroche au mur dans un cadre.
    2: Peinture réalisée sur une toile ou sur un panneau de bois.
    3: Œuvre peinte sur un support indépendant, que l'on peut déplacer et exposer.
    4: Œuvre peinte formant un tout composé, que son cadre isole et offre à la contemplation.
    5: Peinture mobile ; au figuré, scène frappante ou description d'ensemble. Il se décroche, alors que la fresque fait corps avec le mur.
    6: En histoire de l'art, peinture de chevalet, autonome et transportable, dont l'essor accompagne celui des collections et du marché ; Alberti la compare à une fenêtre ouverte.
    7: De la « petite table » de bois viennent le panneau peint, le panneau à écrire et la grille de données ; Diderot porte la notion à la scène, contre le coup de théâtre.
  childExample: Au musée, j'ai vu un tableau dans un grand cadre doré.
  example: La Joconde est le tableau le plus célèbre du Louvre.
  otherSenses:
    - { minLevel: 1, text: "Grand panneau sur lequel on écrit en classe." }
    - { minLevel: 2, text: "Ensemble d'informations rangées en lignes et en colonnes." }
    - { minLevel: 2, text: "« Tableau de bord » : panneau qui réunit les cadrans d'un véhicule." }
    - { minLevel: 4, text: "Description d'ensemble d'une situation." }
  plainEtymology: Vient de « table », qui voulait d'abord dire « planche ».
  etymology: Diminutif de table, du latin tabula, « planche ».
  etymons: [{ dictId: latin, headword: tabula, meaning: planche }]
  synonyms: [peinture, toile]
  family: [table, tablette, tableur]
  forms: [tableaux]
- headword: tambour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥁
  levels:
    1: Instrument de musique rond sur lequel on tape avec des baguettes.
    2: Instrument fait d'une caisse ronde fermée par une peau tendue, que l'on frappe.
    3: Instrument à percussion formé d'un fût et d'une ou deux membranes, battu à la main ou aux baguettes.
    4: Instrument à peau tendue, dont le roulement règle la marche, rassemble ou annonce.
    5: Instrument à membrane, puis celui qui en joue et tout objet cylindrique. Il ne donne d'ordinaire pas de note précise, contrairement à la timbale.
    6: En organologie, membranophone frappé ; en Afrique de l'Ouest, certains modèles à tension variable reproduisent les tons de la langue et transmettent de véritables énoncés.
    7: Cet instrument à peau résonne du côté sarrasin dans la Chanson de Roland ; son ancien nom, « tabour », a donné « tabouret » par analogie de forme.
  childExample: Ran-tan-plan ! Je tape sur mon tambour avec deux baguettes.
  example: Un roulement de tambour précéda le saut de la trapéziste.
  otherSenses:
    - { minLevel: 3, text: "Personne qui joue de cet instrument." }
    - { minLevel: 3, text: "Cylindre qui tourne dans une machine, comme un lave-linge." }
  plainEtymology: Vient sans doute du nom persan ou arabe d'un instrument de musique.
  etymology: De l'ancien français tabour, peut-être du persan tabir, avec l'influence d'un nom d'instrument arabe.
  family: [tambourin, tambouriner, tabouret]
- headword: tarte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🥧
  levels:
    1: Gâteau plat fait d'une pâte couverte de fruits.
    2: Fond de pâte garni de fruits, de crème ou de légumes, et cuit au four.
    3: Préparation sucrée ou salée, formée d'une pâte à rebord dont la garniture reste découverte.
    4: Pâtisserie plate à garniture apparente, type du dessert familial et de saison.
    5: Pâte garnie et, familièrement, gifle. Elle reste ouverte, alors que la tourte est couverte d'une seconde abaisse.
    6: En pâtisserie, abaisse foncée dans un cercle, puis garnie ; on la cuit d'abord à blanc lorsque la garniture risque de détremper la pâte.
    7: Sans doute variante de « tourte », cette pâtisserie nomme, quand elle est à la crème, le lieu commun rebattu, depuis la querelle de L'École des femmes.
  childExample: Je range les tranches de pomme sur la pâte pour faire une tarte.
  example: Le dessert du jour est une tarte au citron meringuée.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Gifle." }
  plainEtymology: C'est sans doute une autre forme du mot « tourte », qui désignait un pain rond.
  etymology: Probablement variante de tourte, du bas latin torta, « pain rond ».
  etymons: [{ dictId: latin, headword: torta, meaning: pain rond }]
  family: [tartelette, tartine, tartiner]
- headword: taupe
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Petit animal noir qui voit très mal et creuse des tunnels sous la terre.
    2: Petit mammifère presque aveugle, qui vit sous terre et mange des vers.
    3: Mammifère fouisseur au pelage velouté, dont les pattes avant ont la forme de pelles.
    4: Petit fouisseur qui ne se signale que par ses monticules, image de la myopie et du travail caché.
    5: Mammifère souterrain et, au figuré, espion infiltré. Carnivore, elle ne ronge pas les racines, contrairement au campagnol.
    6: En zoologie, talpidé adapté à la vie souterraine, aux yeux réduits et à la main élargie par un os en faucille ; ses galeries fonctionnent comme un piège à lombrics.
    7: L'animal fouisseur figure, de Hamlet à Hegel et à Marx, ce qui chemine sous terre avant de surgir ; John le Carré a popularisé le sens d'agent infiltré.
  childExample: Une taupe a creusé des galeries et fait des tas de terre dans la pelouse.
  example: Presque aveugle, la taupe repère les vers dans ses galeries grâce au toucher.
  otherSenses:
    - { minLevel: 4, register: familiar, text: "Espion infiltré dans une organisation." }
    - { partOfSpeech: adjective, minLevel: 4, text: "D'un gris tirant sur le brun." }
  plainEtymology: Vient de « talpa », son nom en latin.
  etymology: Du latin talpa, « taupe ».
  etymons: [{ dictId: latin, headword: talpa, meaning: taupe }]
  family: [taupinière, taupier]
- headword: tente
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ⛺
  levels:
    1: Petite maison de toile où l'on dort quand on fait du camping.
    2: Abri en toile que l'on peut monter, démonter et emporter.
    3: Abri transportable fait d'une matière souple tendue sur des mâts ou des arceaux.
    4: Abri de toile provisoire, demeure du nomade, du soldat, du vacancier ou du réfugié.
    5: Abri de toile démontable. Vaste et destinée au spectacle, elle devient chapiteau ; s'y retirer, comme Achille, c'est abandonner une cause par dépit.
    6: En architecture, structure légère dont la membrane travaille en traction et les mâts en compression ; Frei Otto en a transposé le principe à de grandes couvertures.
    7: L'abri de toile est, par son nom, la chose « tendue ». La Bible latine le dit tabernaculum, et saint Paul en fait l'image du corps, demeure provisoire.
  childExample: Au camping, nous dormons sous une tente.
  example: Les randonneurs plantèrent les piquets de leur tente au bord du lac.
  plainEtymology: Vient du verbe « tendre », car sa toile est tendue.
  etymology: D'un ancien participe féminin de tendre, du latin tendere.
  etymons: [{ dictId: latin, headword: tendere, meaning: tendre }]
  family: [tendre, tenture]
- headword: terrier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🕳️
  levels:
    1: Trou que le lapin creuse dans la terre pour y habiter.
    2: Abri creusé dans le sol par certains animaux.
    3: Galerie souterraine où un animal se réfugie et élève ses petits.
    4: Refuge creusé sous terre, qui évoque à la fois la sécurité et le repli craintif.
    5: Abri souterrain d'un animal. Il est creusé, tandis que la tanière peut être une cavité naturelle et le gîte un simple creux en surface.
    6: En écologie, galerie creusée par un animal, qui amortit les écarts de température ; ceux du blaireau, occupés sur des générations, hébergent aussi d'autres espèces.
    7: Ce dérivé de « terre » a nommé un tertre, un registre seigneurial et le trou des bêtes, dont Kafka fait, dans un récit inachevé, une forteresse de l'angoisse.
  childExample: Le lapin se sauve sous terre, au fond de son terrier.
  example: Le blaireau a creusé dans le talus un terrier à plusieurs entrées.
  otherSenses:
    - { minLevel: 3, text: "Chien d'un groupe de races employées à l'origine pour chasser sous terre." }
  plainEtymology: Vient du mot « terre ».
  etymology: Dérivé de terre, du latin terra.
  etymons: [{ dictId: latin, headword: terra, meaning: terre }]
  synonyms: [tanière]
  family: [terre, terrer, déterrer]
- headword: têtard
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Bébé de la grenouille, qui nage avec une grosse tête et une petite queue.
    2: Petit de la grenouille ou du crapaud, qui vit dans l'eau et n'a d'abord pas de pattes.
    3: Larve aquatique des grenouilles et des crapauds, munie d'une queue et respirant par des branchies.
    4: Larve d'amphibien qui semble n'être qu'une tête, exemple familier de la métamorphose.
    5: Larve de grenouille et, par la même image, arbre taillé en grosse tête. Il diffère de l'alevin, jeune poisson qui ne quittera jamais l'eau.
    6: En biologie du développement, larve surtout herbivore des anoures ; les hormones thyroïdiennes déclenchent la pousse de ses membres et la résorption de sa queue.
    7: D'abord adjectif, « à grosse tête » ou « entêté », le mot a désigné des poissons avant de se fixer sur la larve de la grenouille.
  childExample: Dans la mare, le têtard va perdre sa queue et devenir une grenouille.
  example: Le têtard respire par des branchies avant de se métamorphoser en crapaud.
  plainEtymology: Vient de « tête », car la sienne paraît énorme.
  etymology: Dérivé en -ard de tête, du latin testa, « pot de terre », puis « crâne ».
  etymons: [{ dictId: latin, headword: testa, meaning: pot de terre }]
  family: [tête, têtu]
- headword: tige
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Partie longue et verte par laquelle tu tiens une fleur.
    2: Partie allongée d'une plante, qui porte les feuilles et les fleurs.
    3: Axe d'un végétal, qui prolonge la racine et dans lequel circule la sève.
    4: Axe élancé d'une plante, qui évoque la minceur et la souplesse.
    5: Axe de la plante et, par analogie, pièce mince et droite. On l'appelle tronc chez l'arbre, chaume chez les céréales.
    6: En botanique, axe fait de nœuds et d'entre-nœuds, porteur de feuilles et de bourgeons ; elle peut être souterraine, comme le rhizome ou le tubercule de pomme de terre.
    7: Doublet populaire de « tibia », qui nommait en latin l'os et la flûte, le mot est passé à l'axe des plantes, puis à l'ancêtre dont sort une lignée.
  childExample: Je coupe la tige de la tulipe avant de la mettre dans le vase.
  example: La tige du tournesol ploie sous le poids de la fleur.
  otherSenses:
    - { minLevel: 2, text: "Barre longue et mince, souvent en métal." }
  plainEtymology: Vient du latin « tibia », qui désignait une flûte et un os de la jambe.
  etymology: Du latin tibia, « flûte, os de la jambe ».
  etymons: [{ dictId: latin, headword: tibia, meaning: flûte }]
  family: [tigelle]
- headword: tigre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐯
  levels:
    1: Animal sauvage qui ressemble à un énorme chat orange rayé de noir.
    2: Grand félin d'Asie, au pelage orangé rayé de noir.
    3: Mammifère carnivore solitaire des forêts d'Asie, le plus grand des félins actuels.
    4: Grand fauve rayé, symbole d'une puissance souple et d'une férocité sans pitié.
    5: Félin rayé et, au figuré, être cruel ou économie conquérante. Ses rayures le distinguent du léopard et du jaguar, qui sont tachetés.
    6: En biologie de la conservation, grand félin menacé, Panthera tigris, type de l'espèce parapluie ; ses rayures, propres à chaque individu, permettent de le recenser par photographie.
    7: Les Anciens expliquaient le nom de ce fauve par un mot iranien signifiant « flèche ». Injure tragique adressée aux cruels, il devient chez Blake l'énigme d'une création terrible.
  childExample: Le tigre a un beau pelage orange rayé de noir.
  example: Un tigre du Bengale se glissait entre les bambous.
  plainEtymology: Vient de « tigris », le nom que lui donnaient les Grecs et les Romains.
  etymology: Du latin tigris, pris au grec τίγρις, sans doute d'origine iranienne.
  etymons: [{ dictId: latin, headword: tigris, meaning: tigre }, { dictId: greek, headword: τίγρις, meaning: tigre }]
  family: [tigré]
  forms: [tigresse]
- headword: timide
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🫣
  levels:
    1: Qui rougit et n'ose pas parler devant les autres.
    2: Qui manque d'assurance avec les gens, surtout ceux qu'il ne connaît pas.
    3: Qui éprouve de la gêne en société et craint d'attirer l'attention.
    4: Retenu par la peur du regard d'autrui, malgré le désir d'aller vers lui.
    5: Qui manque d'assurance et, pour une chose, de vigueur. Il subit sa retenue, alors que le réservé la choisit.
    6: En psychologie, qualifie un tempérament inhibé devant les situations sociales nouvelles ; ce trait courant se distingue de l'anxiété sociale, qui entrave durablement la vie.
    7: L'adjectif signifiait « peureux » face à tout danger, sens encore courant chez les classiques ; il s'est restreint à la crainte d'autrui, dont Rousseau détaille les tourments.
  childExample: Zoé est si timide qu'elle rougit et n'ose pas dire bonjour.
  example: Trop timide pour prendre la parole, il rougissait dès qu'on le regardait.
  otherSenses:
    - { minLevel: 4, text: "Qui manque d'audace ou d'ampleur, en parlant d'une action." }
  plainEtymology: Vient d'un verbe latin qui veut dire « avoir peur ».
  etymology: Du latin timidus, « craintif », dérivé de timere, « craindre ».
  etymons: [{ dictId: latin, headword: timidus, meaning: craintif }, { dictId: latin, headword: timere, meaning: craindre }]
  synonyms: [craintif, timoré, farouche]
  childSynonyms: [craintif]
  family: [timidité, timidement, intimider]
- headword: toboggan
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🛝
  levels:
    1: Jeu où tu montes par une échelle pour redescendre en glissant.
    2: Piste lisse et en pente, sur laquelle on se laisse glisser pour s'amuser.
    3: Glissière inclinée, droite ou courbe, installée dans une aire de jeux ou une piscine.
    4: Pente de jeu qui offre le plaisir d'une chute sans danger, impossible à arrêter une fois lancée.
    5: Glissière de jeu et, par extension, rampe d'évacuation ou de manutention. Il reste fixe, tandis que la luge descend avec son passager.
    6: En mécanique, plan incliné de jeu où l'énergie potentielle devient cinétique ; sans frottement, la vitesse d'arrivée ne dépendrait que de la hauteur, non du tracé.
    7: Traîneau sans patins des peuples algonquiens, sens conservé au Canada, le mot est passé en Europe du véhicule à la piste sur laquelle on glisse.
  childExample: Au parc, je glisse à toute vitesse sur le toboggan.
  example: Un toboggan en spirale débouche dans le grand bassin du parc aquatique.
  plainEtymology: Vient d'un mot amérindien du Canada qui désignait un traîneau.
  etymology: Par l'anglais du Canada, d'un mot algonquien, notamment micmac, désignant un traîneau.
  synonyms: [glissoire]
- headword: tomate
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍅
  levels:
    1: Fruit rouge et rond du potager, que l'on mange en salade ou en sauce.
    2: Fruit rouge et juteux, plein de petites graines, que l'on cuisine comme un légume.
    3: Plante potagère originaire d'Amérique ; son fruit charnu, consommé cru ou cuit.
    4: Fruit rouge du potager, emblème de l'été et de la cuisine méditerranéenne.
    5: Fruit pour le botaniste, légume pour le cuisinier, cette baie rouge sert aussi de terme de comparaison à un visage empourpré.
    6: En physiologie végétale, baie de Solanum lycopersicum, modèle d'étude du mûrissement ; l'éthylène y déclenche l'accumulation du lycopène, son pigment rouge.
    7: Rapporté du Mexique et d'abord tenu pour suspect, ce fruit s'appela « pomme d'amour » ou « pomme d'or » ; son nom aztèque ne s'impose en français qu'au XIXe siècle.
  childExample: Je coupe une tomate bien rouge pour la salade.
  example: La cœur-de-bœuf est une tomate charnue, parfaite avec de la mozzarella.
  plainEtymology: Vient de « tomatl », un mot des Aztèques du Mexique.
  etymology: De l'espagnol tomate, emprunté au nahuatl tomatl.
- headword: tonnerre
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌩️
  levels:
    1: Gros bruit qui gronde dans le ciel après un éclair.
    2: Bruit très fort que fait la foudre pendant un orage.
    3: Claquement ou grondement qui accompagne la décharge électrique d'un orage.
    4: Fracas de la foudre, qui évoque la colère et une puissance écrasante.
    5: Bruit de la foudre et, au figuré, tout vacarme. La langue classique le disait aussi de la foudre elle-même, qui seule frappe en réalité.
    6: En acoustique, onde de choc née de la dilatation brutale de l'air chauffé par l'éclair ; elle parcourt un kilomètre en trois secondes environ.
    7: Le bruit de l'orage fut la voix des dieux, de Jupiter Tonnant au Taranis gaulois ; la même racine indo-européenne donne son nom au Thor scandinave.
  childExample: Après l'éclair, j'entends gronder le tonnerre.
  example: L'orage s'éloignait et le tonnerre ne roulait plus que faiblement.
  otherSenses:
    - { minLevel: 3, text: "Bruit très fort, par exemple d'applaudissements." }
  plainEtymology: Vient d'un mot latin de la famille du verbe « tonner ».
  etymology: Du latin tonitrus, dérivé de tonare, « tonner ».
  etymons: [{ dictId: latin, headword: tonitrus, meaning: tonnerre }, { dictId: latin, headword: tonare, meaning: tonner }]
  family: [tonner, paratonnerre, tonitruant, étonner]
- headword: tortue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐢
  levels:
    1: Animal qui marche très lentement et porte une carapace sur le dos.
    2: Reptile à quatre pattes, protégé par une carapace, qui vit sur terre ou dans l'eau.
    3: Reptile ovipare à bec corné, dont le tronc est enfermé dans une carapace osseuse.
    4: Reptile à carapace, symbole de lenteur, mais aussi de persévérance et de longévité.
    5: Reptile cuirassé et, par analogie, toit de boucliers des légionnaires. Sa lenteur passe pour obstinée, celle de l'escargot pour seulement désespérante.
    6: En zoologie, reptile chélonien dont les omoplates, cas unique, se logent à l'intérieur de la cage thoracique ; sa carapace unit une dossière et un plastron.
    7: Ce reptile à carapace, porteur du monde dans plusieurs mythes, devrait son nom au Tartare infernal ; la tradition issue de Zénon en fait le coureur qu'Achille ne rejoint jamais.
  childExample: La tortue avance lentement sous sa lourde carapace.
  example: La tortue luth vient pondre sur les plages de Guyane.
  otherSenses:
    - { minLevel: 2, text: "Personne très lente." }
  plainEtymology: Vient sans doute d'un mot latin qui voulait dire « bête des Enfers ».
  etymology: De l'ancien occitan tartuga, altéré d'après tort, « tordu », et rattaché au latin Tartarus, « les Enfers ».
  etymons: [{ dictId: latin, headword: Tartarus, meaning: les Enfers }]
- headword: toupie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Jouet qui tourne très vite sur sa pointe sans tomber.
    2: Jouet rond et pointu, qui tient en équilibre tant qu'il tourne.
    3: Jouet conique que l'on met en rotation sur sa pointe, avec les doigts, une ficelle ou un ressort.
    4: Jouet tournoyant, qui paraît immobile au plus fort de sa vitesse, image d'une agitation sur place.
    5: Jouet rotatif et, par analogie, machine à moulurer ou cuve à béton. Le toton en est une petite variété, lancée entre deux doigts.
    6: En mécanique, solide de révolution tournant autour d'un point d'appui ; le couple de son poids, au lieu de la renverser, fait décrire un cône à son axe, mouvement appelé précession.
    7: Ce jouet tournant, connu dès l'Antiquité, sert à Platon, dans la République, pour examiner si une même chose peut être à la fois immobile et en mouvement.
  childExample: Ma toupie tourne longtemps sur sa pointe avant de tomber.
  example: D'un coup sec sur la ficelle, il lança la toupie, qui se mit à ronfler sur sa pointe.
  plainEtymology: Vient de « top », un vieux mot anglais qui désignait déjà ce jouet.
  etymology: De l'anglo-normand topet, dérivé du vieil anglais top, « toupie ».
  synonyms: [toton]
- headword: tournesol
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌻
  levels:
    1: Très grande fleur jaune qui ressemble à un soleil.
    2: Haute plante à grosse fleur jaune, dont les graines donnent de l'huile.
    3: Plante annuelle originaire d'Amérique, à large capitule jaune, cultivée pour ses graines oléagineuses.
    4: Grande fleur solaire, symbole d'éclat et de fidélité, inséparable des toiles de Van Gogh.
    5: Plante à large fleur jaune, dite aussi « soleil ». Son nom a le même sens que celui de l'héliotrope, qui est pourtant une tout autre plante.
    6: En physiologie végétale, astéracée dont la jeune tige suit le soleil par croissance alternée de ses deux faces ; une fois épanoui, le capitule reste orienté vers l'est.
    7: Le mot a nommé des plantes d'Europe et un colorant, resté au papier des chimistes, avant la grande fleur américaine, que les peintres prêtèrent après coup à la Clytie d'Ovide.
  childExample: Ce tournesol est plus grand que moi et sa fleur jaune ressemble au soleil.
  example: Les mésanges picorent les graines d'un grand tournesol fané.
  plainEtymology: Vient d'un mot italien qui veut dire « qui se tourne vers le soleil ».
  etymology: De l'italien tornasole, dont les éléments remontent au latin tornare, « tourner », et sol, « soleil ».
  etymons: [{ dictId: latin, headword: tornare, meaning: tourner }, { dictId: latin, headword: sol, meaning: soleil }]
  synonyms: [hélianthe]
  family: [tourner, soleil]
- headword: tracteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚜
  levels:
    1: Engin à grosses roues que le fermier conduit dans les champs.
    2: Véhicule puissant qui tire les remorques et les machines agricoles.
    3: Véhicule à moteur conçu pour remorquer des charges et actionner des outils, surtout en agriculture.
    4: Engin de traction agricole, emblème de la modernisation des campagnes et des colères paysannes.
    5: Véhicule fait pour tirer, aux champs ou sur route. Il fournit la force sans porter lui-même le chargement, à la différence du camion porteur.
    6: En machinisme agricole, automoteur polyvalent qui transmet sa puissance aux outils par l'attelage trois points, la prise de force et un circuit hydraulique.
    7: Formation savante signifiant « celui qui tire », le mot nomme l'engin qui, répandu en France après 1945, élimina le cheval de trait et poussa au remembrement.
  childExample: Le fermier laboure son champ avec un tracteur.
  example: Un tracteur tirant une remorque de foin ralentissait toute la départementale.
  otherSenses:
    - { minLevel: 4, text: "Partie motrice d'un poids lourd, à laquelle on attelle une semi-remorque." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tirer ».
  etymology: Dérivé savant du latin trahere, « tirer », d'après son supin tractum.
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  family: [tracter, traction]
- headword: triangle
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔺
  levels:
    1: Forme qui a trois côtés et trois pointes.
    2: Figure géométrique à trois côtés et trois sommets.
    3: Polygone à trois côtés, dont les angles ont pour somme 180 degrés.
    4: Figure à trois côtés, le plus simple des polygones et le seul qui soit indéformable.
    5: Polygone à trois sommets ; au figuré, relation entre trois termes. Il insiste sur les liens et les tensions, quand « trio » ne dit que le groupe.
    6: En géométrie, figure formée par trois points reliés par des géodésiques ; la somme de ses angles dépasse deux droits sur la sphère et reste inférieure dans le plan hyperbolique.
    7: La figure à trois côtés fut, pour Descartes et Spinoza, le modèle de la vérité nécessaire, et pour Berkeley la preuve qu'on ne peut former d'idée générale abstraite.
  childExample: Je dessine un triangle, avec ses trois côtés.
  example: Un triangle équilatéral a trois angles de soixante degrés.
  otherSenses:
    - { minLevel: 1, text: "Instrument de musique fait d'une tige de métal pliée, que l'on fait tinter." }
  plainEtymology: Vient d'un mot latin qui veut dire « à trois angles ».
  etymology: Du latin triangulum, de tres, « trois », et angulus, « angle ».
  etymons: [{ dictId: latin, headword: triangulum, meaning: triangle }, { dictId: latin, headword: tres, meaning: trois }, { dictId: latin, headword: angulus, meaning: angle }]
  family: [triangulaire, triangulation, angle]
- headword: trompette
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🎺
  levels:
    1: Instrument de musique en métal doré, qui sonne très fort quand on souffle dedans.
    2: Instrument à vent de la famille des cuivres, muni de trois pistons.
    3: Instrument à vent formé d'un tube de métal replié, d'une embouchure et d'un pavillon.
    4: Cuivre au son éclatant, associé à la guerre, au triomphe et, plus tard, au jazz.
    5: Cuivre aigu ; au figuré, ce qui proclame à grand bruit. Ses pistons lui donnent toute la gamme, quand le clairon se limite à quelques notes.
    6: En organologie, aérophone à perce surtout cylindrique, mis en vibration par les lèvres ; avant les pistons, apparus vers 1815, elle s'en tenait le plus souvent aux harmoniques naturels.
    7: Attribut de la Renommée et signal du Jugement dernier, cet instrument éclatant figurait dans la poétique classique le style de l'épopée, par opposition au chalumeau pastoral.
  childExample: Le musicien de la fanfare souffle dans sa trompette dorée.
  example: Miles Davis jouait souvent de la trompette avec une sourdine.
  otherSenses:
    - { minLevel: 2, text: "« Nez en trompette » : nez dont le bout est relevé." }
  plainEtymology: Veut dire « petite trompe » ; la trompe était un instrument où l'on soufflait.
  etymology: Diminutif de trompe, mot d'origine germanique, sans doute imitatif.
  family: [trompettiste, trompe, trompeter]
- headword: trousse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Petit sac où tu ranges tes crayons, ta gomme et tes ciseaux.
    2: Étui dans lequel on range ses stylos ou d'autres petits objets.
    3: Pochette, parfois à compartiments, réunissant les instruments nécessaires à une activité.
    4: Étui portatif qui tient sous la main l'indispensable de l'écolier, du voyageur ou du médecin.
    5: Étui garni et, par métonymie, son assortiment d'instruments. Elle est souple, à la différence du plumier, qu'elle a remplacé.
    6: En médecine d'urgence, étui portatif au contenu fixé par une liste ; la terminologie québécoise étend le mot à tout ensemble prêt à l'emploi, pour traduire l'anglais kit.
    7: D'abord paquet ou botte que l'on lie, le mot a nommé le carquois, des chausses bouffantes, puis l'étui à instruments ; « trousseau » et « détrousser » gardent l'idée de bagage.
  childExample: Je range mes stylos et ma gomme dans ma trousse.
  example: Sa brosse à dents est restée dans sa trousse de toilette.
  otherSenses:
    - { minLevel: 3, text: "« Aux trousses de quelqu'un » : à sa poursuite." }
  plainEtymology: Vient du vieux verbe « trousser », qui voulait dire « mettre en paquet ».
  etymology: Tiré de trousser, « empaqueter », qui remonte au latin torquere, « tordre ».
  etymons: [{ dictId: latin, headword: torquere, meaning: tordre }]
  synonyms: [étui, pochette]
  family: [trousseau, retrousser, détrousser]
- headword: vache
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🐄
  levels:
    1: Gros animal de la ferme qui donne du lait et fait « meuh ».
    2: Femelle du taureau et mère du veau, élevée pour son lait et sa viande.
    3: Mammifère ruminant domestique, femelle adulte de l'espèce bovine.
    4: Femelle du taureau, figure placide et nourricière des campagnes.
    5: Bovin femelle et, au figuré, source de profit que l'on exploite. Elle ne porte ce nom qu'après son premier veau, étant jusque-là génisse.
    6: En zootechnie, femelle bovine ayant vêlé, dite laitière si on la trait, allaitante si elle nourrit son veau ; les microbes de sa panse digèrent la cellulose.
    7: Vénérée en Inde, grasse ou maigre dans le songe de Pharaon, la femelle du taureau a légué son nom latin au vaccin, tiré d'une de ses maladies.
  childExample: La vache fait « meuh » pour appeler son veau.
  example: Cette vache normande donne vingt-cinq litres de lait par jour.
  otherSenses:
    - { partOfSpeech: adjective, register: familiar, minLevel: 3, text: "Méchant ou très sévère." }
  plainEtymology: Vient de « vacca », son nom chez les Romains.
  etymology: Du latin vacca, « vache ».
  etymons: [{ dictId: latin, headword: vacca, meaning: vache }]
  family: [vacher, vachette, vacherin, vaccin]
- headword: vague
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌊
  levels:
    1: Eau de la mer qui se soulève et vient rouler sur la plage.
    2: Masse d'eau qui monte et descend à la surface de la mer, poussée par le vent.
    3: Ondulation produite à la surface d'une étendue d'eau, le plus souvent par le vent.
    4: Soulèvement de l'eau qui enfle, déferle et se retire, image d'une force qui revient sans cesse.
    5: Ondulation de la mer ; au figuré, phénomène massif et passager. Le mot désigne une seule ondulation, la houle étant le mouvement d'ensemble.
    6: En océanographie, onde de gravité de surface, qui transporte de l'énergie bien plus que de l'eau ; elle déferle quand la profondeur devient comparable à sa hauteur.
    7: D'origine scandinave et sans lien avec l'adjectif homonyme, ce nom du flot a relégué « onde » à la poésie et à la physique, avant de désigner une génération de cinéastes.
  childExample: Une grosse vague a emporté mon château de sable.
  example: Le surfeur se redressa juste avant que la vague ne déferle.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui n'est pas précis, pas net." }
    - { minLevel: 3, text: "Phénomène qui arrive en masse et se propage, comme le froid ou une épidémie." }
    - { partOfSpeech: adjective, minLevel: 3, text: "« Terrain vague » : terrain sans cultures ni constructions, dans une ville." }
  plainEtymology: Vient d'un mot de la langue des Vikings.
  etymology: Le nom vient de l'ancien scandinave vágr, « mer, flot ». L'adjectif est un autre mot, d'origine latine.
  synonyms: [lame, flot, rouleau]
  family: [vaguelette]
- headword: valise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🧳
  levels:
    1: Sorte de grande boîte à poignée où tu mets tes habits pour partir en voyage.
    2: Bagage rectangulaire que l'on porte à la main ou que l'on fait rouler.
    3: Bagage plat, assez rigide, muni d'un couvercle et d'une poignée.
    4: Bagage à poignée, qui évoque le départ, celui des vacances comme celui de l'exil.
    5: Bagage rigide et, dans les locutions, départ. Une personne seule la transporte, contrairement à la malle.
    6: En droit international, bagage ou colis officiel qui, dit diplomatique, ne peut être ni ouvert ni retenu, aux termes de la convention de Vienne de 1961.
    7: D'abord long sac de cuir porté en croupe, ce bagage s'est raidi avec le chemin de fer ; ses deux compartiments ont fourni, d'après Lewis Carroll, l'image du « mot-valise ».
  childExample: Je plie mes habits dans ma valise pour partir en vacances.
  example: Sa valise à roulettes dépassait le poids autorisé en soute.
  plainEtymology: Vient sans doute de l'italien « valigia », qui désignait un sac de voyage.
  etymology: Probablement de l'italien valigia, d'origine obscure.
  synonyms: [bagage]
  family: [dévaliser, valisette, mot-valise]
- headword: vélo
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚲
  levels:
    1: Engin à deux roues que tu fais avancer en pédalant.
    2: Véhicule à deux roues, avec un guidon, une selle et des pédales.
    3: Véhicule léger à deux roues, dont un pédalier entraîne la roue arrière par une chaîne.
    4: Deux-roues à pédales, associé à l'enfance, à l'effort sportif et aux déplacements sans pollution.
    5: Deux-roues à pédales et, par métonymie, sa pratique. Jadis familier, le mot est devenu neutre, laissant à « bicyclette » un charme désuet.
    6: En mécanique, véhicule à deux roues en ligne et à propulsion musculaire ; il tient en équilibre parce que sa direction braque du côté où il penche.
    7: Abréviation de « vélocipède », le nom du deux-roues a survécu à la machine qu'il désignait ; la coupe n'a gardé que la vitesse et a supprimé le pied.
  childExample: Je pédale sur mon vélo sans les petites roues.
  example: La chaîne de son vélo a déraillé en pleine côte.
  plainEtymology: C'est le début de « vélocipède », qui veut dire « pied rapide ».
  etymology: Abréviation de vélocipède, formé sur le latin velox, « rapide », et pes, « pied ».
  etymons: [{ dictId: latin, headword: velox, meaning: rapide }, { dictId: latin, headword: pes, meaning: pied }]
  synonyms: [bicyclette]
  family: [vélodrome, vélomoteur, vélocipède]
- headword: ventre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Partie de ton corps où se trouve le nombril.
    2: Partie avant du corps, sous la poitrine, qui contient l'estomac et les intestins.
    3: Partie antérieure et inférieure du tronc, qui renferme les organes de la digestion.
    4: Partie molle du tronc, siège de la faim, de la peur et de la gestation.
    5: Région du tronc opposée au dos et, par analogie, partie renflée d'un objet. C'est le mot courant, « abdomen » étant celui de l'anatomie.
    6: En sémiologie médicale, région comprise entre le diaphragme et le bassin ; dit « de bois », il présente une contracture qui fait craindre une péritonite.
    7: Siège de la digestion et des appétits, il est, dans l'apologue de Menenius Agrippa, le Sénat nourri par les membres ; Zola en fait le nom des Halles de Paris.
  childExample: J'ai mangé trop de bonbons et j'ai mal au ventre.
  example: Le médecin lui palpa le ventre tout autour du nombril.
  otherSenses:
    - { minLevel: 3, text: "Partie arrondie ou creuse d'un objet, comme un vase, un navire ou un avion." }
  plainEtymology: Vient du latin « venter », qui avait le même sens.
  etymology: Du latin venter, « ventre ».
  etymons: [{ dictId: latin, headword: venter, meaning: ventre }]
  synonyms: [abdomen, panse, bedaine]
  childSynonyms: [bedon]
  family: [ventral, ventru, éventrer, ventriloque]
- headword: violon
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎻
  levels:
    1: Instrument de musique en bois, que l'on tient sous le menton et dont on frotte les cordes.
    2: Instrument à quatre cordes, dont on joue avec un archet.
    3: Instrument à cordes frottées, accordé en quintes, le plus petit et le plus aigu de sa famille.
    4: Instrument à archet dont le chant, proche de la voix, évoque la virtuosité ou la plainte.
    5: Instrument à archet et, par métonymie, musicien qui en joue. Il sonne une quinte plus haut que l'alto et n'a pas les frettes de la viole.
    6: En lutherie, cordophone à table d'épicéa et fond d'érable, reliés par l'âme ; né en Italie du Nord au XVIe siècle, il trouva ses modèles à Crémone.
    7: D'abord laissé aux ménétriers et jugé criard auprès de la noble viole, ce petit instrument à archet conquit la cour, puis le premier rang de l'orchestre.
  childExample: Emma cale son violon sous son menton et prend son archet.
  example: La soliste joue sur un violon de Stradivarius.
  otherSenses:
    - { minLevel: 4, text: "« Violon d'Ingres » : activité que l'on pratique par passion, en dehors de son métier." }
  plainEtymology: Veut dire « petite viole » ; la viole est un instrument à cordes ancien.
  etymology: Dérivé diminutif de viole, emprunté à l'ancien occitan viola.
  family: [violoniste, violoncelle, viole]
- headword: volcan
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌋
  levels:
    1: Montagne qui peut cracher de la fumée et de la lave brûlante.
    2: Montagne d'où sortent parfois de la lave, des cendres et des gaz venus des profondeurs.
    3: Relief formé par la sortie du magma à la surface de la Terre, sur un continent ou sous la mer.
    4: Montagne de feu au sommeil trompeur, image d'une violence contenue, prête à éclater.
    5: Relief éruptif ; au figuré, tempérament ou situation explosifs. Le mot désigne tout l'édifice, dont le cratère n'est que l'ouverture.
    6: En géologie, édifice bâti par l'émission de magma, aux limites des plaques ou sur un point chaud ; viscosité et teneur en gaz le rendent effusif ou explosif.
    7: Le nom du dieu forgeron, attaché aux îles Éoliennes, n'est devenu celui de toute montagne de feu qu'avec les récits espagnols du Nouveau Monde ; le latin classique n'avait pas de terme générique.
  childExample: De la lave rouge coule du volcan.
  example: L'Etna est un volcan qui entre très souvent en éruption.
  plainEtymology: Vient de Vulcain, le dieu romain du feu.
  etymology: Par l'italien et l'espagnol, du latin Vulcanus, nom du dieu du feu.
  etymons: [{ dictId: latin, headword: Vulcanus, meaning: Vulcain }]
  family: [volcanique, volcanologue, volcanisme]
- headword: zèbre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🦓
  levels:
    1: Animal d'Afrique qui ressemble à un cheval rayé de noir et de blanc.
    2: Cousin sauvage du cheval, au pelage rayé, qui vit en troupeau dans la savane.
    3: Mammifère herbivore africain de la famille des équidés, à robe rayée et à crinière dressée.
    4: Équidé rayé des savanes, proverbial pour sa vitesse et réputé indomptable.
    5: Équidé rayé et, familièrement, individu singulier. Contrairement au cheval et à l'âne, ses proches parents, il n'a jamais été domestiqué.
    6: En zoologie, nom de trois espèces africaines du genre Equus ; l'hypothèse la mieux étayée attribue à leurs rayures une protection contre les mouches piqueuses.
    7: Le mot désignait un équidé sauvage de la péninsule Ibérique, aujourd'hui disparu ; les Portugais le reportèrent sur l'animal rayé qu'ils rencontrèrent en Afrique.
  childExample: Le zèbre ressemble à un cheval à rayures noires et blanches.
  example: Dans le troupeau, chaque zèbre porte un dessin unique de rayures noires et blanches.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "Individu bizarre." }
  plainEtymology: Vient d'un mot portugais qui désignait une sorte d'âne sauvage.
  etymology: Du portugais zebra, d'abord nom d'un équidé sauvage, probablement issu du latin equiferus, « cheval sauvage ».
  etymons: [{ dictId: latin, headword: equiferus, meaning: cheval sauvage }]
  family: [zébrer, zébrure, zébré]
