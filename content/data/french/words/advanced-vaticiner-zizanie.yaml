- headword: vaticiner
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Annoncer l'avenir avec de grands gestes et une grosse voix, comme un devin.
    2: Prédire ce qui va arriver en prenant des airs de prophète.
    3: Annoncer l'avenir sur un ton inspiré et emphatique.
    4: Tenir des discours prophétiques pompeux ou confus, que l'on ne prend guère au sérieux.
    5: Parler en oracle, jusqu'au délire. Juge le ton plus que le contenu, alors que « prédire » reste neutre.
    6: Prophétiser avec emphase ; la critique l'applique, souvent par ironie, à la posture du poète mage, dont le Hugo de l'exil offre le modèle.
    7: Formé sur le nom latin du devin, qui était aussi celui du poète, le verbe signifiait déjà chez Cicéron prophétiser et extravaguer ; le français a privilégié la dérision.
  childExample: Les bras levés au ciel, le vieux devin se met à vaticiner.
  example: Ce prophète de plateau ne cesse de vaticiner sur la fin de la civilisation.
  plainEtymology: Vient d'un mot latin qui veut dire « devin ».
  etymology: Du latin vaticinari, « prophétiser », formé sur vates, « devin, poète ».
  etymons: [{ dictId: latin, headword: vaticinari, meaning: prophétiser }, { dictId: latin, headword: vates, meaning: devin }]
  synonyms: [prophétiser, prédire]
  family: [vaticination, vaticinateur]
- headword: vecteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ↗️
  levels:
    1: Flèche qui montre de quel côté aller et de combien de pas.
    2: En mathématiques, flèche qui représente un déplacement.
    3: Objet mathématique défini par une direction, un sens et une longueur.
    4: Grandeur orientée, indépendante de son point de départ, qui représente une translation, une vitesse ou une force.
    5: Grandeur dirigée et, hors des mathématiques, ce qui transporte quelque chose. S'oppose au « scalaire », qu'un seul nombre suffit à déterminer.
    6: En algèbre linéaire, élément d'un espace muni d'une addition et d'une multiplication par des scalaires ; une fonction ou un polynôme peut en être un.
    7: Celui qui transporte, en latin ; les astronomes en qualifièrent le rayon joignant le Soleil à une planète, avant que Hamilton en fasse le nom de la grandeur orientée.
  childExample: Sur le quadrillage, une flèche appelée vecteur indique le déplacement du pion.
  example: Une force se représente par un vecteur, doté d'une direction, d'un sens et d'une norme.
  otherSenses:
    - { minLevel: 4, text: "Animal qui transmet une maladie, comme le moustique." }
    - { minLevel: 5, text: "Ce qui sert à transmettre une idée, une information ou un changement." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui transporte ».
  etymology: Du latin vector, « celui qui transporte », de vehere, « transporter ».
  etymons: [{ dictId: latin, headword: vector, meaning: celui qui transporte }, { dictId: latin, headword: vehere, meaning: transporter }]
  family: [vectoriel, vectoriser, véhicule]
- headword: végétation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌿
  levels:
    1: Tous les arbres, les herbes et les fleurs qui poussent dans un endroit.
    2: Ensemble des plantes d'un lieu.
    3: Ensemble des plantes qui couvrent une région, en fonction de son sol et de son climat.
    4: Couverture de plantes, maigre ou luxuriante, qui donne à un paysage sa physionomie.
    5: Masse des plantes d'un territoire, considérée dans son aspect et sa densité. La « flore » est l'inventaire des espèces qui la composent.
    6: En biogéographie, couvert de plantes organisé en formations, forêt, savane ou toundra, qui se répartissent en zones selon la latitude et en étages selon l'altitude.
    7: D'un verbe latin signifiant animer, le mot a désigné la croissance des plantes, degré premier de la vie selon Aristote, avant de nommer l'ensemble de ce qui pousse.
  childExample: Dans la jungle, la végétation est si épaisse qu'on ne voit plus le ciel.
  example: En altitude, la végétation se réduit à quelques mousses et herbes rases.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, tissu du fond du nez qui, en grossissant, gêne la respiration de l'enfant." }
  plainEtymology: Vient d'un verbe latin qui veut dire « donner de la vie ».
  etymology: Du latin vegetatio, « animation », puis « croissance », de vegetare, « vivifier ».
  etymons: [{ dictId: latin, headword: vegetatio, meaning: animation }, { dictId: latin, headword: vegetare, meaning: vivifier }]
  synonyms: [flore, verdure]
  family: [végétal, végéter, végétatif]
- headword: véhémence
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: La force que tu mets dans ta voix pour crier « ce n'est pas juste ! ».
    2: Grande énergie avec laquelle on dit ce qu'on pense.
    3: Force impétueuse des sentiments ou de leur expression.
    4: Emportement passionné de la parole, né de l'indignation ou d'une conviction ardente.
    5: Intensité fougueuse d'un discours ou d'un désir. Elle reste dans le ton, tandis que la « violence » porte atteinte à autrui.
    6: En rhétorique, énergie du style qui presse l'auditeur par l'apostrophe et l'interrogation ; la tradition en trouve le modèle chez Démosthène.
    7: Autrefois dite du vent, du feu ou de la douleur, cette force emportée s'est retirée du monde physique pour ne plus guère qualifier que les passions et la parole.
  childExample: Accusé à tort, Tom proteste avec véhémence, en criant et en tapant du pied.
  example: Frappant du poing la tribune, elle dénonça le projet avec véhémence.
  plainEtymology: Vient d'un mot latin qui veut dire « force, emportement ».
  etymology: Du latin vehementia, de vehemens, « emporté, impétueux ».
  etymons: [{ dictId: latin, headword: vehementia, meaning: impétuosité }, { dictId: latin, headword: vehemens, meaning: impétueux }]
  synonyms: [fougue, emportement, impétuosité]
  childSynonyms: [force]
  family: [véhément, véhémentement]
- headword: véhément
  partOfSpeech: adjective
  minLevel: 5
  forms: [véhémente]
  levels:
    1: Qui parle très fort et s'agite, parce qu'il tient beaucoup à son idée.
    2: Qui s'exprime avec beaucoup de force et de passion.
    3: Qui manifeste une ardeur impétueuse dans ses paroles.
    4: Emporté par sa conviction au point d'oublier la mesure.
    5: Plein de fougue, pour un orateur ou un reproche. Il a de la chaleur, sans le fiel que suppose « virulent ».
    6: D'une force pressante ; l'ancienne procédure qualifiait ainsi le soupçon appuyé sur des indices graves, par opposition au soupçon léger.
    7: Souvent rapproché du verbe latin signifiant transporter, il dit ce qui emporte ; les traités d'éloquence l'attachent au grand style, chargé d'émouvoir plutôt que d'instruire.
  childExample: D'un ton véhément, rouge de colère, il crie que ce n'est pas juste.
  example: L'orateur, de plus en plus véhément, martelait la tribune de ses poings.
  plainEtymology: Vient d'un mot latin qui veut dire « emporté ».
  etymology: Du latin vehemens, « impétueux, passionné ».
  etymons: [{ dictId: latin, headword: vehemens, meaning: impétueux }]
  synonyms: [fougueux, impétueux, enflammé, passionné]
  family: [véhémence, véhémentement]
- headword: velléitaire
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui dit toujours « demain, je m'y mets » et ne commence jamais.
    2: Qui a envie de faire des choses, mais ne passe pas à l'action.
    3: Qui n'a que des intentions passagères, jamais suivies d'effet.
    4: Qui se complaît dans ses projets, faute d'énergie pour en accomplir aucun.
    5: Incapable de soutenir une résolution. Il choisit, puis abandonne, alors que l'« indécis » ne parvient pas à choisir.
    6: Dont la volonté avorte ; la critique qualifie ainsi l'antihéros du roman d'apprentissage, tel Frédéric Moreau, tour à tour tenté par les lettres, la peinture et la politique.
    7: Dérivé tardif de « velléité », il change un acte de volonté imparfait en type humain, dans une fin de XIXe siècle préoccupée par les maladies du vouloir.
  childExample: Mon cousin est velléitaire, il annonce mille projets et n'en commence aucun.
  example: Trop velléitaire pour écrire son roman, il en parle depuis vingt ans.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 6, text: "Personne qui ne réalise jamais ses intentions." }
  plainEtymology: Vient d'un verbe latin qui veut dire « vouloir ».
  etymology: Dérivé de velléité, qui remonte au latin velle, « vouloir ».
  etymons: [{ dictId: latin, headword: velle, meaning: vouloir }]
  synonyms: [irrésolu, inconstant]
  childSynonyms: [hésitant]
  family: [velléité]
- headword: velléité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Petite envie de faire quelque chose, comme ranger ta chambre, qui s'en va aussitôt.
    2: Intention trop faible pour qu'on passe à l'action.
    3: Volonté passagère qui n'aboutit à aucun acte.
    4: Ébauche de résolution, que le premier obstacle suffit à dissiper.
    5: Vouloir naissant et sans suite ; par extension, timide tentative. Elle n'engage aucun moyen, à la différence de la « résolution ».
    6: En philosophie de l'action, souhait d'une fin sans la volonté des moyens ; Locke nomme ainsi le plus bas degré du désir.
    7: Les scolastiques ont forgé le mot pour un vouloir au conditionnel, qui peut porter sur l'impossible ; l'usage en a fait une intention sans force.
  childExample: J'ai eu une velléité de rangement, mais elle n'a duré qu'une minute.
  example: Un seul regard du directeur étouffa chez lui toute velléité de révolte.
  plainEtymology: Vient d'un verbe latin qui veut dire « vouloir ».
  etymology: Du latin médiéval velleitas, formé sur velle, « vouloir ».
  etymons: [{ dictId: latin, headword: velle, meaning: vouloir }]
  synonyms: [envie, tentation]
  family: [velléitaire]
- headword: vénal
  partOfSpeech: adjective
  minLevel: 6
  forms: [vénale, vénaux]
  levels:
    1: Prêt à tout pour de l'argent, comme un arbitre qu'on paie pour tricher.
    2: Qui accepte de mal agir si on le paie.
    3: Qui se laisse acheter au mépris de la morale.
    4: Qui met à prix ce qui ne devrait pas se vendre, sa conscience, sa plume ou ses sentiments.
    5: Qui est à vendre, en parlant d'une personne. Il monnaie son devoir, tandis que l'homme « cupide » désire l'argent sans forcément se vendre.
    6: Qui s'échange contre de l'argent ; se dit sans blâme, en droit fiscal, de la valeur marchande d'un bien et, en histoire, des offices achetés sous l'Ancien Régime.
    7: À vendre, en latin, pour une marchandise comme pour une conscience ; Salluste prête à Jugurtha ce jugement sur Rome, promise à périr si elle trouve acheteur.
  childExample: Ce garde vénal ouvre la prison à qui lui donne des pièces d'or.
  example: Un juge vénal vendait ses arrêts au plus offrant.
  otherSenses:
    - { minLevel: 6, text: "Qui s'estime en argent, au prix du marché, en parlant de la valeur d'un bien." }
  plainEtymology: Vient d'un mot latin qui veut dire « à vendre ».
  etymology: Du latin venalis, « à vendre », de venum, « vente ».
  etymons: [{ dictId: latin, headword: venalis, meaning: à vendre }]
  synonyms: [corruptible, corrompu, mercenaire]
  childSynonyms: [malhonnête]
  family: [vénalité, vendre]
- headword: vénéneux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🍄
  forms: [vénéneuse]
  levels:
    1: Qui contient du poison et rend très malade si on le mange, comme certains champignons.
    2: Se dit d'une plante ou d'un champignon qui peut empoisonner.
    3: Qui renferme une substance toxique, dangereuse pour celui qui l'absorbe.
    4: Qui cache un poison, souvent sous une apparence attirante.
    5: Toxique à l'ingestion et, au figuré, d'un charme malsain. Se dit surtout des végétaux, « venimeux » des animaux qui piquent ou mordent.
    6: En toxicologie, qualifie un organisme passivement toxique, dépourvu d'appareil d'inoculation, ce qui vaut pour l'amanite phalloïde comme pour le poisson-globe.
    7: Réfection savante sur le nom latin du poison, il a partagé ses emplois avec « venimeux » ; l'esthétique décadente en a fait l'épithète des beautés qui corrompent.
  childExample: Ne mange pas ce champignon, il est vénéneux !
  example: Le laurier-rose est si vénéneux que l'ingestion de quelques feuilles peut tuer.
  plainEtymology: Vient d'un mot latin qui veut dire « poison ».
  etymology: Du bas latin venenosus, dérivé de venenum, « poison ».
  etymons: [{ dictId: latin, headword: venenosus, meaning: empoisonné }, { dictId: latin, headword: venenum, meaning: poison }]
  synonyms: [toxique]
  family: [venin, venimeux]
- headword: vénérer
  partOfSpeech: verb
  minLevel: 4
  emoji: 🙏
  levels:
    1: Aimer et respecter très fort, comme un dieu devant qui l'on s'incline.
    2: Avoir un immense respect pour quelqu'un ou pour une chose sacrée.
    3: Rendre un culte à ce qui est sacré ; porter à quelqu'un un respect mêlé d'affection.
    4: Entourer d'un respect presque religieux ce que l'âge, la vertu ou la sainteté placent très haut.
    5: Honorer comme sacré un saint ou, par extension, un maître. Garde une distance respectueuse, sans l'aveuglement d'« idolâtrer ».
    6: En théologie, rendre aux saints et aux images un honneur que le deuxième concile de Nicée, en 787, distingue de l'adoration due à Dieu seul.
    7: Parent du nom de Vénus, le verbe latin signifiait se concilier la faveur d'un dieu ; la demande s'est effacée, laissant le seul hommage respectueux.
  childExample: Les Égyptiens allaient au temple pour vénérer leurs dieux.
  example: Les pèlerins viennent de loin vénérer les reliques du saint.
  plainEtymology: Vient d'un verbe latin qui veut dire « honorer les dieux ».
  etymology: Du latin venerari, « prier, honorer ».
  etymons: [{ dictId: latin, headword: venerari, meaning: honorer }]
  synonyms: [révérer, honorer, adorer]
  family: [vénération, vénérable]
- headword: vengeance
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Rendre le mal qu'on t'a fait, comme casser le jouet de celui qui a cassé le tien.
    2: Action de faire du mal à quelqu'un pour lui faire payer un tort.
    3: Mal infligé à l'auteur d'une offense par celui qui l'a subie ou par ses proches.
    4: Châtiment dicté par la rancune, qui prétend réparer un tort et en appelle souvent un autre.
    5: Réparation que l'offensé se procure lui-même. Il y est juge et partie, alors que la « punition » émane d'un tiers ; la « revanche » peut être sans haine.
    6: En anthropologie juridique, obligation réglée de rendre l'offense entre groupes, avec ses équivalences et ses compensations, comme dans la faide médiévale ou la vendetta.
    7: Issue d'un verbe latin signifiant réclamer en justice, la riposte de l'offensé est devenue l'envers du droit ; l'Orestie met en scène son remplacement par le tribunal.
  childExample: Vexée de ne pas être invitée, la méchante fée prépare sa vengeance.
  example: Évadé du château d'If, Dantès médite sa vengeance contre ceux qui l'ont trahi.
  plainEtymology: Vient d'un verbe latin qui veut dire « réclamer justice ».
  etymology: Dérivé de venger, du latin vindicare, « réclamer en justice, punir ».
  etymons: [{ dictId: latin, headword: vindicare, meaning: réclamer en justice }]
  synonyms: [représailles, revanche]
  family: [venger, vengeur, vindicatif]
- headword: venimeux
  partOfSpeech: adjective
  minLevel: 3
  emoji: 🐍
  forms: [venimeuse]
  levels:
    1: Qui envoie du poison en mordant ou en piquant, comme la vipère.
    2: Se dit d'un animal dont la morsure ou la piqûre empoisonne.
    3: Qui produit du venin et peut l'injecter.
    4: Armé d'un poison qui rend redoutable même un animal minuscule.
    5: Qui inocule un venin et, au figuré, plein de méchanceté. Il empoisonne en attaquant, alors que ce qui est « vénéneux » doit être absorbé.
    6: En zoologie, qualifie un animal doté de glandes à toxines et d'un appareil d'inoculation, crochets ou aiguillon, servant à la prédation ou à la défense.
    7: Longtemps dit de tout ce qui empoisonne, plantes comprises, il s'est réservé aux animaux ; son emploi pour la médisance prolonge l'image biblique de la langue de serpent.
  childExample: Le cobra est un serpent venimeux, sa morsure peut tuer.
  example: Ce scorpion est si venimeux que sa piqûre exige un sérum.
  otherSenses:
    - { minLevel: 4, text: "Plein de haine et de méchanceté, en parlant d'un propos ou d'un regard." }
  plainEtymology: Vient de « venim », l'ancienne forme du mot « venin ».
  etymology: Dérivé de l'ancien français venim, « venin », qui remonte au latin venenum, « poison ».
  etymons: [{ dictId: latin, headword: venenum, meaning: poison }]
  family: [venin, envenimer, antivenimeux]
- headword: verbe
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Mot qui dit ce qu'on fait, comme « courir », « manger » ou « dormir ».
    2: Mot qui se conjugue et qui exprime une action ou un état.
    3: Mot variable en personne, en temps et en mode, qui forme le noyau de la phrase.
    4: Mot par lequel la phrase affirme quelque chose de son sujet et le situe dans le temps.
    5: Classe de mots qui présente un procès dans son déroulement. Le « nom » peut désigner la même action, mais sans marque de temps ni de personne.
    6: En syntaxe, tête de la proposition, porteuse du temps et de l'aspect ; Tesnière le compare à un atome dont la valence fixe le nombre d'actants.
    7: Nom latin de tout mot, spécialisé par les grammairiens pour celui qui se conjugue, il a aussi traduit le Logos de saint Jean, d'où son sens de parole souveraine.
  childExample: Dans « le chat dort », le verbe est « dort ».
  example: Conjuguez ce verbe à l'imparfait du subjonctif.
  otherSenses:
    - { minLevel: 5, register: formal, text: "Parole, manière de s'exprimer." }
    - { minLevel: 6, text: "Avec une majuscule, dans le christianisme, la parole de Dieu, identifiée au Christ." }
  plainEtymology: Vient d'un mot latin qui veut dire « mot, parole ».
  etymology: Du latin verbum, « mot, parole ».
  etymons: [{ dictId: latin, headword: verbum, meaning: mot }]
  family: [verbal, adverbe, proverbe, verbeux]
- headword: verdict
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: ⚖️
  levels:
    1: À la fin d'un procès, la réponse qui dit si l'accusé est coupable ou non.
    2: Décision annoncée par un tribunal à la fin d'un procès.
    3: Déclaration par laquelle un jury se prononce sur la culpabilité d'un accusé.
    4: Décision solennelle, attendue dans l'angoisse, qui tranche le sort de quelqu'un.
    5: Réponse d'un jury et, par extension, avis sans appel. Il porte proprement sur la culpabilité, la « sentence » sur la peine.
    6: En procédure criminelle, ensemble des réponses que la cour et les jurés donnent, selon leur intime conviction, aux questions posées sur les faits.
    7: Le « dit vrai » des jurés, formule du français d'Angleterre, a repassé la Manche avec l'institution du jury, pour nommer leur décision puis tout jugement tranchant.
  childExample: L'accusé attend le verdict pour savoir s'il ira en prison.
  example: Après six heures de délibéré, les jurés ont rendu leur verdict.
  otherSenses:
    - { minLevel: 4, text: "Avis décisif d'un médecin, d'un expert ou des électeurs." }
  plainEtymology: Vient, par l'anglais, de mots qui veulent dire « dit vrai ».
  etymology: De l'anglais verdict, pris à l'anglo-normand verdit, qui remonte au latin verus, « vrai », et dictum, « parole ».
  etymons: [{ dictId: latin, headword: verus, meaning: vrai }, { dictId: latin, headword: dictum, meaning: parole }]
  synonyms: [jugement, sentence, décision]
- headword: vernaculaire
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui est bien de chez soi, comme la langue qu'on parle seulement dans son village.
    2: Propre à une région et à ses habitants, surtout pour une langue.
    3: Se dit d'une langue parlée à l'intérieur d'une communauté.
    4: Né sur place et transmis par l'usage, à l'écart des modèles savants ou officiels.
    5: Propre au pays. Pour une langue, s'oppose à « véhiculaire », qui sert entre communautés ; pour un nom d'espèce, à « scientifique ».
    6: En architecture, qualifie un bâti local, sans architecte, adapté aux matériaux et au climat ; chez Labov, le parler le moins surveillé d'un locuteur.
    7: Du nom latin de l'esclave né à la maison vient l'idée d'indigène, appliquée aux langues face au latin ; Illich l'étend à ce qu'on produit chez soi, hors du marché.
  childExample: Au village, mamie parle la langue vernaculaire, que seuls les gens d'ici comprennent.
  example: Pâquerette est le nom vernaculaire de la plante que les botanistes appellent Bellis perennis.
  plainEtymology: Vient d'un mot latin qui veut dire « né à la maison ».
  etymology: Du latin vernaculus, « du pays », de verna, « esclave né dans la maison ».
  etymons: [{ dictId: latin, headword: vernaculus, meaning: du pays }, { dictId: latin, headword: verna, meaning: esclave né au foyer }]
  synonyms: [local, autochtone, indigène]
- headword: versatile
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui change tout le temps d'avis, comme une girouette tourne avec le vent.
    2: Qui passe facilement d'une opinion à une autre.
    3: Sujet à de brusques et fréquents changements d'opinion.
    4: Si prompt à se retourner qu'on ne peut compter ni sur ses avis ni sur sa fidélité.
    5: Qui change aisément de parti. Concerne les opinions, « lunatique » l'humeur ; le sens de « polyvalent » est un anglicisme.
    6: Qui tourne facilement ; se dit en sociologie électorale d'un votant sans attache stable, et en botanique d'une anthère qui pivote sur son filet.
    7: Le mot latin signifiait « mobile », et Tite-Live l'applique à l'esprit de Caton, apte à tout ; l'anglais a gardé l'éloge, tandis que le français n'y entend que l'inconstance.
  childExample: Ce roi versatile dit oui le matin et non le soir.
  example: L'opinion, versatile, brûle aujourd'hui ce qu'elle adorait hier.
  plainEtymology: Vient d'un mot latin qui veut dire « qui tourne facilement ».
  etymology: Du latin versatilis, « mobile », de versare, « tourner souvent ».
  etymons: [{ dictId: latin, headword: versatilis, meaning: mobile }, { dictId: latin, headword: versare, meaning: tourner souvent }]
  synonyms: [changeant, inconstant, instable]
  family: [versatilité]
- headword: vertébré
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Animal qui a une rangée d'os dans le dos, comme le chien, le poisson ou toi.
    2: Animal qui possède un squelette avec une colonne vertébrale.
    3: Animal à crâne et à colonne vertébrale, qu'il soit poisson, amphibien, reptile, oiseau ou mammifère.
    4: Animal à squelette interne, osseux ou cartilagineux, membre d'un groupe familier mais très minoritaire parmi les espèces.
    5: Animal pourvu d'un axe de vertèbres. Le terme désigne une vraie lignée, alors qu'« invertébré » ne réunit des êtres que par un manque.
    6: En phylogénie, chordé doté d'un crâne, d'éléments squelettiques entourant la chorde et d'une crête neurale embryonnaire.
    7: Lamarck a fait de la colonne osseuse le critère de ce groupe, remplaçant le partage qu'Aristote établissait entre animaux pourvus et dépourvus de sang.
  childExample: Le chat est un vertébré, mais pas la limace, qui n'a aucun os.
  example: Bien que son squelette soit cartilagineux, le requin est un vertébré.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui possède une colonne vertébrale." }
  plainEtymology: Vient de « vertèbre », le nom des os du dos.
  etymology: Dérivé de vertèbre, du latin vertebra, « articulation », de vertere, « tourner ».
  etymons: [{ dictId: latin, headword: vertebra, meaning: articulation }, { dictId: latin, headword: vertere, meaning: tourner }]
  family: [vertèbre, vertébral, invertébré]
- headword: vertu
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Belle qualité qui aide à bien agir, comme le courage ou la patience.
    2: Qualité d'une personne qui cherche à faire le bien.
    3: Disposition constante à agir selon le bien ; qualité morale particulière.
    4: Force morale acquise par l'effort, qui fait préférer le devoir à l'intérêt ou au plaisir.
    5: Excellence morale ou, pour une chose, pouvoir bienfaisant. Elle se conquiert, tandis qu'une « qualité » peut être un don de nature.
    6: Dans l'éthique d'Aristote, disposition acquise à choisir le juste milieu entre un excès et un défaut, tel que le déterminerait l'homme prudent.
    7: Valeur virile à Rome, puis puissance agissante et perfection chrétienne, cette force d'âme devient chez Montesquieu l'amour des lois, tandis que l'usage la réduisait, pour les femmes, à la chasteté.
  childExample: La patience est une belle vertu.
  example: Dans les contes, le vice est puni et la vertu récompensée.
  otherSenses:
    - { minLevel: 4, text: "Pouvoir bienfaisant d'une plante, d'un remède ou d'une pratique." }
    - { minLevel: 4, text: "« En vertu de » signifie au nom de, par l'effet de." }
  plainEtymology: Vient d'un mot latin qui veut dire « courage ».
  etymology: Du latin virtus, « courage, mérite », de vir, « homme ».
  etymons: [{ dictId: latin, headword: virtus, meaning: courage }, { dictId: latin, headword: vir, meaning: homme }]
  synonyms: [qualité, mérite, moralité]
  family: [vertueux, vertueusement, évertuer]
- headword: vestige
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏛️
  levels:
    1: Morceau qui reste d'une chose très ancienne, comme le dernier mur d'un château.
    2: Ce qui reste d'un monument ou d'une époque disparus.
    3: Trace qui subsiste d'une chose détruite ou d'un passé révolu.
    4: Reste fragile qui atteste une grandeur passée et en fait sentir la perte.
    5: Reste matériel ou moral de ce qui n'est plus. Plus large que « ruine », il peut être un tesson, une coutume ou un mot.
    6: En archéologie, toute trace matérielle d'une activité passée, objet ou structure, dont le sens dépend de sa position dans les couches du sol.
    7: Empreinte de pas en latin, sens encore vivant chez les classiques, il a nommé la marque de Dieu dans les créatures, puis surtout ce qui demeure d'une chose disparue.
  childExample: Cette vieille tour est le seul vestige du château disparu.
  example: Les fouilles n'ont livré aucun vestige de l'époque gauloise.
  plainEtymology: Vient d'un mot latin qui veut dire « trace de pas ».
  etymology: Du latin vestigium, « empreinte du pied, trace ».
  etymons: [{ dictId: latin, headword: vestigium, meaning: trace de pas }]
  synonyms: [reste, trace, débris]
  family: [vestigial, investigation]
- headword: vétuste
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🏚️
  levels:
    1: Vieux et abîmé, comme une maison dont le toit fuit.
    2: Qui est en mauvais état parce qu'il est trop vieux.
    3: Détérioré par le temps, en parlant d'un bâtiment ou d'une installation.
    4: Usé par l'âge et le manque d'entretien, au point de devenir incommode ou dangereux.
    5: Dégradé par les années. Ne se dit que des choses, et vise leur état matériel, quand « désuet » vise la mode.
    6: En droit des baux et des assurances, se dit d'un bien déprécié par le temps et l'usage normal, usure qui n'est pas imputable au locataire.
    7: Le latin disait ainsi l'ancienneté, volontiers vénérable ; répandu bien après le nom « vétusté », l'adjectif français ne retient du grand âge que le délabrement.
  childExample: Cet ascenseur vétuste a cent ans et tombe toujours en panne.
  example: L'incendie est dû à un réseau électrique vétuste, jamais rénové depuis 1950.
  plainEtymology: Vient d'un mot latin qui veut dire « vieux ».
  etymology: Du latin vetustus, « ancien », de vetus, « vieux ».
  etymons: [{ dictId: latin, headword: vetustus, meaning: ancien }, { dictId: latin, headword: vetus, meaning: vieux }]
  synonyms: [délabré, dégradé, usé]
  family: [vétusté, vétéran, invétéré]
- headword: vice
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Très gros défaut dont on n'arrive pas à se débarrasser, comme mentir tout le temps.
    2: Mauvais penchant devenu une habitude.
    3: Disposition habituelle à faire ce que la morale condamne.
    4: Penchant mauvais et enraciné, auquel on prend plaisir et qui finit par dominer.
    5: Défaut grave d'une personne ou d'une chose. C'est une disposition durable, alors que la « faute » est un acte et le « travers » une faiblesse légère.
    6: En éthique, habitude acquise contraire à la vertu ; Mandeville fit scandale en soutenant que les mauvais penchants des particuliers font la prospérité publique.
    7: Tare physique ou défectuosité en latin, sens que conserve le droit, le mot est devenu avec les moralistes le nom du penchant au mal.
  childExample: L'avarice est le vice de ce vieux roi, qui ne partage jamais rien.
  example: Dans ce roman moral, la vertu finit par l'emporter sur le vice.
  otherSenses:
    - { minLevel: 4, text: "Défaut qui rend un objet inutilisable ou un acte juridique non valable." }
  plainEtymology: Vient d'un mot latin qui veut dire « défaut ».
  etymology: Du latin vitium, « défaut, tare ».
  etymons: [{ dictId: latin, headword: vitium, meaning: défaut }]
  synonyms: [défaut, tare, travers]
  family: [vicieux, vicier]
- headword: vicissitude
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Un des hauts et des bas de la vie, qui monte et descend comme un manège.
    2: Changement, souvent malheureux, qui arrive au cours d'une vie.
    3: Chacun des événements heureux ou surtout malheureux qui se succèdent dans l'existence.
    4: Retournement du sort, qui rappelle l'instabilité des choses humaines ; s'emploie surtout au pluriel.
    5: Variation de fortune subie au fil du temps. Se constate après coup, alors que l'« aléa » est un risque à venir.
    6: Dans la pensée historique de la Renaissance, notamment chez Louis Le Roy, alternance réglée qui fait croître et décliner tour à tour empires, langues et savoirs.
    7: Simple succession alternée en latin, comme celle des jours et des nuits, elle a désigné les changements de fortune, puis presque uniquement les revers.
  childExample: Tantôt riche, tantôt pauvre, Sindbad supporte chaque vicissitude de sa vie.
  example: Tour à tour palais, prison et caserne, l'édifice a connu plus d'une vicissitude.
  plainEtymology: Vient d'un mot latin qui veut dire « changement, chacun son tour ».
  etymology: Du latin vicissitudo, « alternance », de la famille de vicis, « tour, succession ».
  etymons: [{ dictId: latin, headword: vicissitudo, meaning: alternance }]
  synonyms: [aléa, revers, tribulation]
  childSynonyms: [changement, malheur]
- headword: victoire
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🏆
  levels:
    1: Quand on gagne un match, un jeu ou une bataille.
    2: Succès obtenu contre un adversaire.
    3: Issue favorable d'un combat, d'une compétition ou d'une élection.
    4: Avantage décisif conquis de haute lutte, sur autrui ou sur soi-même.
    5: Succès militaire et, par extension, gain de toute lutte. Elle suppose un vaincu, ce que n'exige pas la « réussite ».
    6: En stratégie, succès des armes, qui n'est qu'un moyen de la fin politique ; trop coûteux, comme ceux de Pyrrhus, il prépare la défaite.
    7: Les Anciens divinisaient le succès guerrier sous les traits d'une femme ailée ; le christianisme en a transféré la palme aux martyrs, vainqueurs de la mort.
  childExample: Nous avons gagné trois à zéro, quelle belle victoire !
  example: Napoléon remporta à Austerlitz sa plus célèbre victoire.
  plainEtymology: Vient d'un verbe latin qui veut dire « vaincre ».
  etymology: Du latin victoria, dérivé de victor, « vainqueur », de vincere, « vaincre ».
  etymons: [{ dictId: latin, headword: victoria, meaning: victoire }, { dictId: latin, headword: vincere, meaning: vaincre }]
  synonyms: [succès, triomphe]
  family: [victorieux, victorieusement, vaincre]
- headword: vigoureux
  partOfSpeech: adjective
  minLevel: 3
  forms: [vigoureuse]
  levels:
    1: Plein de force, comme un jeune cheval qui galope.
    2: Qui a beaucoup de force et d'énergie.
    3: Qui possède ou manifeste une force pleine de santé.
    4: Animé d'une énergie vitale qui éclate dans le geste ou dans la croissance.
    5: Plein de force active et, au figuré, net et ferme, pour un style. Dit l'élan, là où « robuste » dit la résistance.
    6: Plein de force ; en arboriculture, se dit d'un sujet à forte croissance, qui produit du bois parfois au détriment des fruits.
    7: Le verbe latin dont il procède signifiait être en pleine vie ; dit des corps et des plantes, l'adjectif a gagné la critique d'art pour louer une touche franche.
  childExample: D'un coup de hache vigoureux, le bûcheron fend la bûche en deux.
  example: Ce rosier vigoureux lance chaque année des pousses de deux mètres.
  otherSenses:
    - { minLevel: 4, text: "Exprimé ou mené avec fermeté, en parlant d'un discours ou d'une action." }
  plainEtymology: Vient de « vigueur », qui veut dire « force ».
  etymology: Dérivé de vigueur, du latin vigor, « force vitale ».
  etymons: [{ dictId: latin, headword: vigor, meaning: force vitale }]
  synonyms: [fort, énergique, puissant, robuste]
  family: [vigueur, vigoureusement, revigorer]
- headword: vilenie
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Action méchante et lâche, comme faire punir un ami à ta place.
    2: Mauvaise action qui mérite le mépris.
    3: Action basse et honteuse ; caractère de celui qui la commet.
    4: Méchanceté sans courage, qui déshonore son auteur plus qu'elle n'atteint sa victime.
    5: Acte contraire à l'honneur. Se juge à sa petitesse, alors que l'« infamie » se mesure à l'éclat du déshonneur.
    6: Dans l'éthique du roman médiéval, conduite indigne d'un homme bien né, grossièreté, avarice ou lâcheté, exact contraire de la courtoisie.
    7: Dérivé de « vilain », le paysan, le mot a changé un mépris social en blâme moral ; l'attraction de « vil », d'une autre origine, a fixé le sens de bassesse.
  childExample: Trahir son meilleur ami pour une pièce d'or, quelle vilenie !
  example: Dénoncer son bienfaiteur par une lettre anonyme fut sa dernière vilenie.
  plainEtymology: Vient de « vilain », qui désignait un paysan au Moyen Âge.
  etymology: Dérivé de vilain, « paysan », qui remonte au latin villa, « ferme » ; le sens a subi l'influence de vil.
  etymons: [{ dictId: latin, headword: villa, meaning: ferme }]
  synonyms: [bassesse, infamie, ignominie]
  childSynonyms: [méchanceté]
  family: [vilain, vilainement]
- headword: vilipender
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Dire devant tout le monde que quelqu'un ne vaut rien.
    2: Dire beaucoup de mal de quelqu'un, avec mépris.
    3: Dénoncer publiquement une personne ou une chose comme méprisable.
    4: Traîner dans la boue, avec un acharnement souvent jugé injuste.
    5: Vouer au mépris public. L'attaque est ouverte, à la différence de « dénigrer », et pas forcément mensongère, à la différence de « calomnier ».
    6: Couvrir de mépris ; dans le discours pamphlétaire, c'est viser la valeur de la personne plutôt que ses raisons, pour l'exclure du débat.
    7: Le latin signifiait peser pour peu de chose, donc dédaigner ; ce jugement intérieur est devenu en français un acte de parole, l'outrage public.
  childExample: Jaloux, il passe son temps à vilipender le champion devant tout le monde.
  example: Après l'avoir porté aux nues, la presse se mit à le vilipender.
  plainEtymology: Vient de mots latins qui veulent dire « juger sans valeur ».
  etymology: Du latin vilipendere, de vilis, « sans valeur », et pendere, « peser, estimer ».
  etymons: [{ dictId: latin, headword: vilipendere, meaning: mépriser }, { dictId: latin, headword: vilis, meaning: sans valeur }]
  synonyms: [honnir, décrier, conspuer]
  childSynonyms: [critiquer, insulter]
  family: [vil, avilir]
- headword: vindicatif
  partOfSpeech: adjective
  minLevel: 5
  forms: [vindicative]
  levels:
    1: Qui dit toujours « tu me le paieras ! » et ne pardonne jamais.
    2: Qui cherche à se venger dès qu'on lui fait du tort.
    3: Qui est porté par caractère à la vengeance.
    4: Qui tient le compte des offenses et n'a de repos qu'il ne les ait fait payer.
    5: Enclin à se venger. Passe à l'acte, quand le « rancunier » se contente de ne pas oublier ; à distinguer de « revendicatif ».
    6: Qui tend à rendre le mal subi ; la théologie morale qualifiait ainsi, sans blâme, la justice qui punit les fautes.
    7: Formé sur le verbe latin qui unissait réclamer, punir et venger, l'adjectif n'a gardé que la passion privée, à mesure que l'État se réservait le châtiment.
  childExample: Ce sorcier vindicatif se venge de la plus petite moquerie.
  example: Le duc était vindicatif, et fit payer cet affront dix ans plus tard.
  plainEtymology: Vient d'un verbe latin qui veut dire « venger ».
  etymology: Dérivé savant du latin vindicare, « réclamer, punir, venger ».
  etymons: [{ dictId: latin, headword: vindicare, meaning: venger }]
  synonyms: [rancunier, revanchard]
  family: [vindicte, venger, vengeance]
- headword: virulent
  partOfSpeech: adjective
  minLevel: 5
  forms: [virulente]
  levels:
    1: Qui attaque avec des mots très durs, qui piquent comme du poison.
    2: Très violent dans ses critiques.
    3: Plein d'âpreté et d'agressivité, en parlant d'un propos ou de son auteur.
    4: D'une hostilité acharnée, qui cherche à détruire plus qu'à convaincre.
    5: Très nocif, pour un germe ; âpre et haineux, pour un discours. Ajoute du venin à la simple ardeur de « véhément ».
    6: Capable de nuire gravement ; en microbiologie, se dit d'un agent qui se multiplie chez l'hôte et y cause de lourds dommages, indépendamment de sa contagiosité.
    7: Venimeux en latin, puis dit des plaies purulentes, l'adjectif passe au XVIIIe siècle à la violence de la satire, suivant l'image de la parole empoisonnée.
  childExample: Furieux, le voisin a écrit un message virulent, plein de mots très durs.
  example: Il publia contre le ministre un pamphlet virulent, débordant de fiel.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'un microbe capable de provoquer une maladie grave." }
  plainEtymology: Vient d'un mot latin qui veut dire « plein de poison ».
  etymology: Du latin virulentus, « venimeux », de virus, « poison ».
  etymons: [{ dictId: latin, headword: virulentus, meaning: venimeux }, { dictId: latin, headword: virus, meaning: poison }]
  synonyms: [acerbe, cinglant, violent]
  family: [virulence, virus]
- headword: virus
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🦠
  levels:
    1: Microbe minuscule qui peut te donner le rhume ou la grippe.
    2: Très petit microbe qui entre dans le corps et peut causer une maladie.
    3: Agent infectieux microscopique qui ne se multiplie qu'à l'intérieur d'une cellule vivante.
    4: Parasite à la frontière du vivant, qui détourne une cellule pour se faire copier.
    5: Agent infectieux et, au figuré, passion contagieuse. Contrairement à la « bactérie », il n'est pas une cellule et reste insensible aux antibiotiques.
    6: En microbiologie, parasite intracellulaire obligatoire formé d'un génome d'ADN ou d'ARN dans une capside, parfois enveloppée, et dépourvu de ribosomes.
    7: Suc ou poison en latin, puis tout principe de contagion, le mot s'est restreint aux agents traversant les filtres à bactéries, découverts avec la mosaïque du tabac.
  childExample: J'ai attrapé le virus de la grippe.
  example: Les antibiotiques sont inutiles quand l'angine est due à un virus.
  otherSenses:
    - { minLevel: 2, text: "Programme nuisible qui se propage d'un ordinateur à l'autre." }
    - { minLevel: 4, text: "Goût très vif et communicatif pour une activité." }
  plainEtymology: C'est un mot latin qui veut dire « poison ».
  etymology: Du latin virus, « suc, venin, poison ».
  etymons: [{ dictId: latin, headword: virus, meaning: poison }]
  synonyms: [microbe, germe]
  family: [viral, virulent, antivirus, virologie]
- headword: vitupérer
  partOfSpeech: verb
  register: formal
  minLevel: 6
  levels:
    1: Crier des reproches, tout rouge de colère, comme un voisin furieux contre le bruit.
    2: Protester avec colère contre quelqu'un ou quelque chose.
    3: Blâmer violemment, se répandre en reproches.
    4: S'emporter en récriminations bruyantes, souvent aussi vaines que répétées.
    5: Blâmer avec fureur. Plus sonore que « réprouver », il se construit directement ou, sur le modèle de « pester », avec « contre », tour longtemps critiqué.
    6: Blâmer hautement ; le verbe répond à la vituperatio des rhéteurs, qui forme avec l'éloge les deux versants du genre épidictique.
    7: Trouver des défauts, selon le latin ; tenu pour vieux à l'âge classique, ce verbe du blâme a repris vie en se chargeant d'éclats de voix.
  childExample: Rouge de colère, le voisin ne cesse de vitupérer contre le bruit.
  example: Le vieux polémiste passait ses journées à vitupérer son époque.
  plainEtymology: Vient d'un verbe latin qui veut dire « trouver des défauts ».
  etymology: Du latin vituperare, « blâmer », rattaché à vitium, « défaut ».
  etymons: [{ dictId: latin, headword: vituperare, meaning: blâmer }, { dictId: latin, headword: vitium, meaning: défaut }]
  synonyms: [fulminer, pester, tempêter, fustiger]
  childSynonyms: [râler, protester]
  family: [vitupération, vitupérateur]
- headword: vocabulaire
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Tous les mots que tu connais, comme un trésor qui grandit quand tu lis.
    2: Ensemble des mots d'une langue, ou de ceux qu'une personne utilise.
    3: Ensemble des mots propres à une langue, à une personne ou à un domaine.
    4: Réserve de mots dont chacun dispose, et dont le choix révèle un milieu, un métier ou une pensée.
    5: Ensemble des mots employés ou compris, dit actif ou passif. Terme neutre, alors que « jargon » reproche à un groupe son obscurité.
    6: En lexicométrie, ensemble des mots différents attestés dans un corpus, par opposition au lexique, qui est celui, virtuel, de la langue.
    7: D'abord recueil de mots brièvement expliqués, sens que gardent certains titres savants, le terme est passé du livre à son contenu, puis aux mots que possède un locuteur.
  childExample: En lisant, j'apprends des mots nouveaux et j'enrichis mon vocabulaire.
  example: Les mots « bâbord » et « écoute » appartiennent au vocabulaire de la marine.
  plainEtymology: Vient d'un mot latin qui veut dire « nom, mot ».
  etymology: Du latin médiéval vocabularium, de vocabulum, « mot », dérivé de vocare, « appeler ».
  etymons: [{ dictId: latin, headword: vocabulum, meaning: mot }, { dictId: latin, headword: vocare, meaning: appeler }]
  synonyms: [lexique, terminologie]
  family: [vocable, vocal]
- headword: volonté
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La force dans ta tête qui te fait finir la course même quand tu es fatigué.
    2: Qualité de celui qui décide quelque chose et s'y tient.
    3: Faculté de se décider librement et d'agir selon sa décision.
    4: Pouvoir de se fixer un but et de le poursuivre contre les obstacles et contre ses propres envies.
    5: Faculté de se déterminer d'après des raisons, et fermeté dans l'exécution. Elle engage des moyens, quand le « désir » peut se contenter de rêver.
    6: Pouvoir de se déterminer ; le droit civil fonde sur son autonomie la force du contrat, et Kant la définit comme faculté d'agir d'après la représentation de lois.
    7: Peu distincte chez les Grecs, la faculté de vouloir prend son relief avec Augustin ; infinie selon Descartes, générale chez Rousseau, elle devient chez Schopenhauer le fond aveugle du monde.
  childExample: Il faut de la volonté pour s'entraîner tous les jours, même sous la pluie.
  example: À force de volonté, elle a réappris à marcher.
  otherSenses:
    - { minLevel: 3, text: "Ce que quelqu'un veut ou a décidé." }
    - { minLevel: 2, text: "La « bonne volonté » est l'envie de bien faire." }
    - { minLevel: 2, text: "« À volonté » signifie autant qu'on en veut." }
  plainEtymology: Vient d'un verbe latin qui veut dire « vouloir ».
  etymology: Du latin voluntas, de la famille de velle, « vouloir ».
  etymons: [{ dictId: latin, headword: voluntas, meaning: volonté }, { dictId: latin, headword: velle, meaning: vouloir }]
  synonyms: [détermination, résolution, ténacité]
  family: [vouloir, volontaire, volontiers, involontaire]
- headword: volubile
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui parle beaucoup et très vite, comme un moulin à paroles.
    2: Qui parle sans s'arrêter, avec facilité.
    3: Qui s'exprime avec abondance et rapidité.
    4: Dont la parole coule à flots, par entrain ou par nervosité, jusqu'à étourdir.
    5: Qui parle d'abondance. Insiste sur la vitesse du débit, « loquace » sur le goût de parler, « prolixe » sur la longueur.
    6: Qui se déroule ou s'enroule aisément, comme une parole rapide ; en botanique, se dit d'une tige qui monte en hélice autour d'un support, tel le liseron.
    7: Qui tourne facilement, en latin, pour le ciel, la fortune ou un discours ; le français a gardé la plante qui s'enroule et la langue qui roule sans arrêt.
  childExample: Très volubile, Zoé raconte ses vacances à toute vitesse, sans reprendre son souffle.
  example: Le vendeur était si volubile que je n'ai pas pu placer un mot.
  otherSenses:
    - { minLevel: 6, text: "Se dit d'une plante dont la tige s'enroule autour d'un support." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui roule facilement ».
  etymology: Du latin volubilis, « qui tourne aisément », de volvere, « rouler ».
  etymons: [{ dictId: latin, headword: volubilis, meaning: qui tourne aisément }, { dictId: latin, headword: volvere, meaning: rouler }]
  synonyms: [loquace, bavard, intarissable]
  family: [volubilité, volubilis]
- headword: volume
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: La place que prend une chose ; un ballon gonflé en prend plus qu'une bille.
    2: Place qu'un objet occupe dans l'espace.
    3: Mesure de l'espace occupé par un corps, exprimée en mètres cubes.
    4: Étendue d'un corps dans les trois dimensions, qui ne dit rien de sa masse.
    5: Espace occupé et, par extension, quantité globale. Il vaut pour tout corps, tandis que la « capacité » mesure ce qu'un récipient peut contenir.
    6: En thermodynamique, grandeur extensive mesurant l'espace qu'occupe un système ; pour un gaz parfait à température fixe, elle varie en raison inverse de la pression.
    7: Rouleau de papyrus à Rome, puis livre relié, le mot est passé de la grosseur de l'ouvrage à l'encombrement de tout corps, enfin à l'ampleur d'un son.
  childExample: Quand je souffle dans le ballon, son volume augmente.
  example: Un cube de deux mètres d'arête a un volume de huit mètres cubes.
  otherSenses:
    - { minLevel: 1, text: "Force d'un son, que l'on peut monter ou baisser." }
    - { minLevel: 2, text: "Livre, ou chacun des livres qui forment un même ouvrage." }
    - { minLevel: 4, text: "Quantité totale, par exemple de ventes ou de travail." }
  plainEtymology: Vient d'un mot latin qui désignait un livre en forme de rouleau.
  etymology: Du latin volumen, « rouleau, livre », de volvere, « rouler ».
  etymons: [{ dictId: latin, headword: volumen, meaning: rouleau }, { dictId: latin, headword: volvere, meaning: rouler }]
  synonyms: [grosseur, encombrement, cubage]
  family: [volumineux, volumique, volumétrie]
- headword: vorace
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qui mange beaucoup et très vite, comme un loup affamé.
    2: Qui dévore sa nourriture et en veut toujours plus.
    3: Qui mange avec avidité et en grande quantité.
    4: D'un appétit brutal, que rien ne semble pouvoir rassasier.
    5: Qui dévore et, au figuré, consomme sans limite. Évoque le besoin du prédateur, alors que « gourmand » évoque le plaisir.
    6: Avide de nourriture ; les naturalistes le disent d'espèces ou de stades à très forte consommation, comme la chenille, qui accumule les réserves de sa métamorphose.
    7: De la racine latine d'engloutir, présente dans « carnivore », il qualifiait déjà Charybde chez Cicéron ; l'appétit insatiable s'est étendu aux spéculateurs, puis aux machines.
  childExample: Cet ogre vorace avale dix poulets en une minute.
  example: Le brochet est un poisson vorace, qui engloutit jusqu'à ses congénères.
  plainEtymology: Vient d'un verbe latin qui veut dire « avaler ».
  etymology: Du latin vorax, « qui dévore », de vorare, « engloutir ».
  etymons: [{ dictId: latin, headword: vorax, meaning: qui dévore }, { dictId: latin, headword: vorare, meaning: engloutir }]
  synonyms: [glouton, goulu, insatiable]
  family: [voracité, voracement, dévorer]
- headword: voyelle
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Une des lettres qui chantent toutes seules, comme a, e, i, o, u et y.
    2: Son produit quand l'air sort librement de la bouche ; lettre qui note ce son.
    3: Son du langage émis sans obstacle au passage de l'air, par opposition à la consonne.
    4: Son qui porte la voix et forme le cœur de la syllabe ; le français en prononce bien plus qu'il n'a de lettres pour les écrire.
    5: Son résonnant librement dans la bouche et, par extension, sa lettre. Elle peut former seule une syllabe, ce que ne fait pas en français la « consonne ».
    6: En phonétique, son produit sans constriction, classé selon l'aperture, la position de la langue, l'arrondissement et la nasalité, et dont les formants déterminent le timbre.
    7: Lettre « douée de voix » des grammairiens latins, elle doit aux Grecs sa notation systématique, obtenue en détournant des signes consonantiques phéniciens.
  childExample: Le mot « ami » commence par la voyelle « a ».
  example: L'article « le » s'élide devant une voyelle ou un h muet.
  plainEtymology: Vient d'un mot latin qui veut dire « voix ».
  etymology: Du latin vocalis, « sonore, doué de voix », de vox, « voix ».
  etymons: [{ dictId: latin, headword: vocalis, meaning: doué de voix }, { dictId: latin, headword: vox, meaning: voix }]
  family: [voix, vocalique, semi-voyelle]
- headword: vraisemblable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui a l'air vrai, comme « j'ai raté le bus », mais pas « un dragon m'a retardé ».
    2: Que l'on peut croire, parce que cela semble vrai.
    3: Qui a toutes les apparences de la vérité.
    4: Conforme à ce qu'on attend d'ordinaire, et donc croyable, sans être nécessairement exact.
    5: Qui paraît vrai. Se juge à la cohérence d'un récit, tandis que « probable » estime des chances et que « véridique » garantit les faits.
    6: Dans la poétique classique, qualifie ce que le public peut croire et juge convenable ; la querelle du Cid le fit prévaloir sur la vérité historique.
    7: Calque du latin verisimilis, il hérite de l'eikos grec, ce qui arrive le plus souvent et emporte la créance, domaine propre de l'orateur et du poète selon Aristote.
  childExample: Un dragon a mangé ton cahier ? Ce n'est pas très vraisemblable !
  example: Bien qu'inventé de toutes pièces, son récit était assez vraisemblable pour être cru.
  plainEtymology: Veut dire « semblable au vrai ».
  etymology: Composé de vrai et de semblable, sur le modèle du latin verisimilis.
  etymons: [{ dictId: latin, headword: verisimilis, meaning: semblable au vrai }]
  synonyms: [plausible, crédible, probable]
  family: [vraisemblance, vraisemblablement, invraisemblable]
- headword: vulnérable
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Facile à blesser, comme un oisillon tombé du nid.
    2: Qui se défend mal et a besoin d'être protégé.
    3: Qui peut facilement être blessé, attaqué ou atteint.
    4: Exposé aux coups, physiques ou moraux, faute de protection suffisante.
    5: Qui donne prise à une atteinte. Suppose une menace extérieure, alors que « fragile » désigne une faiblesse de constitution.
    6: En droit pénal, se dit d'une personne que l'âge, la maladie ou le handicap empêche de se protéger, ce qui aggrave les infractions commises contre elle.
    7: D'abord dit du corps qu'une arme peut percer, tel le talon d'Achille, le mot désigne dans les éthiques du soin une condition commune à tous les humains.
  childExample: Tombé du nid, l'oisillon est vulnérable, car il ne peut pas se défendre.
  example: Achille n'était vulnérable qu'au talon.
  plainEtymology: Vient d'un mot latin qui veut dire « blessure ».
  etymology: Du bas latin vulnerabilis, de vulnerare, « blesser », dérivé de vulnus, « blessure ».
  etymons: [{ dictId: latin, headword: vulnerare, meaning: blesser }, { dictId: latin, headword: vulnus, meaning: blessure }]
  synonyms: [fragile, exposé, faible]
  family: [vulnérabilité, invulnérable]
- headword: zèle
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Grande envie de bien faire, comme un élève qui fait trois exercices au lieu d'un.
    2: Énergie et application que l'on met dans une tâche.
    3: Ardeur à servir une personne ou une cause, ou à accomplir son travail.
    4: Dévouement empressé, louable en soi, mais suspect dès qu'il cherche à se faire remarquer.
    5: Ardeur mise au service de quelqu'un. Il se prouve par des actes, quand la « ferveur » peut rester intérieure.
    6: Ardeur à la tâche ; la sociologie du travail note que l'application scrupuleuse de toutes les consignes, dans la grève qui porte ce nom, paralyse un service.
    7: Émulation en grec, ardeur jalouse pour Dieu dans la Bible, il partage sa source avec « jaloux » ; dénoncé par les Lumières comme fanatisme, il s'est réduit à l'empressement professionnel.
  childExample: Plein de zèle, Hugo a fait trois exercices au lieu d'un.
  example: Par excès de zèle, le nouveau douanier fouilla jusqu'au sac de son chef.
  plainEtymology: Vient d'un mot grec qui veut dire « ardeur ».
  etymology: Du latin zelus, pris au grec ζῆλος, « ardeur, émulation, jalousie ».
  etymons: [{ dictId: latin, headword: zelus, meaning: ardeur jalouse }, { dictId: greek, headword: ζῆλος, meaning: émulation }]
  synonyms: [ardeur, empressement, dévouement, application]
  family: [zélé, zélateur, zélote]
- headword: zénith
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: L'endroit du ciel qui est juste au-dessus de ta tête.
    2: Point le plus haut du ciel, à la verticale de celui qui regarde.
    3: Point de la voûte céleste situé à la verticale au-dessus de l'observateur.
    4: Sommet du ciel ; l'usage nomme aussi de la sorte la plus grande hauteur du soleil dans la journée.
    5: Point vertical du ciel, opposé au « nadir », et au figuré degré suprême. Le Soleil ne l'atteint vraiment qu'entre les tropiques.
    6: En astronomie, intersection de la verticale ascendante d'un lieu et de la sphère céleste, à 90 degrés de hauteur dans les coordonnées horizontales.
    7: L'arabe disait « direction de la tête » pour ce point du ciel ; une mauvaise lecture des copistes latins a fixé le mot, dont « azimut » est le parent.
  childExample: Lève la tête, cette étoile est au zénith, juste au-dessus de toi.
  example: Sous les tropiques, quand le soleil est au zénith, un piquet n'a plus d'ombre.
  otherSenses:
    - { minLevel: 4, text: "Plus haut degré de la gloire ou de la réussite." }
  plainEtymology: Vient de mots arabes qui veulent dire « chemin au-dessus de la tête ».
  etymology: Du latin médiéval zenit, transcription altérée de l'arabe samt, « chemin, direction », dans une expression signifiant « direction de la tête ».
  synonyms: [sommet, apogée]
  family: [zénithal, azimut]
- headword: zeugma
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  variants: [zeugme]
  levels:
    1: Phrase amusante où un seul verbe sert deux fois, comme « il a pris son chapeau et la fuite ».
    2: Jeu de langage qui accroche à un même mot deux choses très différentes.
    3: Figure de style qui rattache à un même verbe des compléments de sens éloignés.
    4: Figure qui attelle le concret et l'abstrait à un seul mot, pour un effet comique ou poétique.
    5: Coordination de termes disparates sous un mot non répété. Elle repose sur une construction, tandis que la « syllepse » joue du double sens sans coordination nécessaire.
    6: En stylistique, mise en facteur commun d'un terme, dite syntaxique si les constructions diffèrent, sémantique dans le « vêtu de probité candide et de lin blanc » de Hugo.
    7: Lien ou attelage en grec, il n'était pour les grammairiens antiques que l'ellipse d'un mot commun à plusieurs membres ; les modernes en retiennent surtout l'alliance incongrue.
  childExample: Dire « il a pris son chapeau et la fuite », c'est faire un zeugma.
  example: En écrivant qu'elle sauta la barrière et un repas, le romancier risque un zeugma.
  plainEtymology: Vient d'un mot grec qui veut dire « lien, attelage ».
  etymology: Du latin zeugma, pris au grec ζεῦγμα, « lien », de ζεύγνυμι, « atteler ».
  etymons: [{ dictId: latin, headword: zeugma, meaning: zeugma }, { dictId: greek, headword: ζεῦγμα, meaning: lien }, { dictId: greek, headword: ζεύγνυμι, meaning: atteler }]
  synonyms: [attelage]
- headword: zizanie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand des amis qui s'entendaient bien se mettent tous à se disputer.
    2: Mauvaise entente qui s'installe dans un groupe.
    3: Discorde que l'on fait naître entre des personnes jusque-là unies.
    4: Mésentente faite de soupçons et de petites querelles, souvent provoquée à dessein par un tiers.
    5: Désunion semée dans un groupe. Plus mesquine et plus diffuse que la « discorde », elle suppose d'ordinaire un fauteur.
    6: Discorde ; en exégèse, c'est l'ivraie que l'ennemi répand de nuit parmi le blé, dans la parabole de l'Évangile de Matthieu.
    7: Nom biblique d'une mauvaise herbe, le mot a perdu son sens végétal au profit de celui de mésentente ; seul le verbe « semer », qui l'accompagne, en garde la mémoire.
  childExample: Avec ses mensonges, il a semé la zizanie entre les copains.
  example: Le partage de l'héritage a semé la zizanie dans cette famille si unie.
  plainEtymology: Vient du nom grec d'une mauvaise herbe qui pousse dans le blé.
  etymology: Du latin chrétien zizania, pris au grec ζιζάνιον, « ivraie ».
  etymons: [{ dictId: latin, headword: zizania, meaning: ivraie }, { dictId: greek, headword: ζιζάνιον, meaning: ivraie }]
  synonyms: [discorde, mésentente, désunion]
  childSynonyms: [dispute]
