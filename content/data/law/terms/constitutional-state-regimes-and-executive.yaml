- headword: salus populi suprema lex esto
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Sauver le pays et ses habitants passe avant toutes les autres règles.
  licence: Que la sauvegarde de la collectivité soit la première des lois. La formule de Cicéron est invoquée pour justifier les pouvoirs de crise.
  related: [état d'exception, circonstances exceptionnelles]
- headword: princeps legibus solutus est
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Ancienne idée selon laquelle le souverain n'est pas obligé d'obéir aux lois.
  licence: Le souverain est délié des lois. Les légistes ont tiré de cette formule d'Ulpien un fondement de l'absolutisme royal.
  contrasts: [lex facit regem]
  related: [monarchie absolue, quod principi placuit legis habet vigorem]
- headword: quod principi placuit legis habet vigorem
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Ancienne idée selon laquelle la seule volonté du souverain suffit à créer une règle.
  licence: Ce que l'empereur a décidé a force de loi. Reprise d'Ulpien, la formule a servi au Moyen Âge à restaurer le pouvoir législatif du roi.
  related: [princeps legibus solutus est, monarchie absolue]
- headword: quod omnes tangit ab omnibus approbari debet
  kind: maxim
  domain: constitutional
  minLevel: 7
  plain: Une décision qui concerne tout le monde doit recevoir l'accord de tout le monde.
  licence: Ce qui touche chacun doit être consenti par tous. Règle romaine de droit privé, elle a été transposée par les canonistes pour fonder les assemblées représentatives et le consentement à l'impôt.
  related: [états généraux, démocratie représentative]
- headword: auctoritas, non veritas, facit legem
  kind: maxim
  domain: constitutional
  minLevel: 7
  plain: Une règle s'impose parce que le pouvoir l'a décidée, et non parce qu'elle est juste.
  licence: La loi tient sa force du pouvoir qui l'édicte, non de sa justesse. La formule de Hobbes annonce le positivisme juridique.
  contrasts: [lex injusta non est lex]
  related: [positivisme juridique, quod principi placuit legis habet vigorem]
- headword: cedant arma togae
  kind: maxim
  domain: constitutional
  minLevel: 7
  plain: Les militaires doivent obéir aux autorités civiles, et non l'inverse.
  licence: Que la force militaire s'incline devant le magistrat. La formule de Cicéron exprime la subordination de l'armée au pouvoir civil.
  related: [état de siège]
- headword: rex est imperator in regno suo
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Dans son pays, le roi de France n'a personne au-dessus de lui.
  licence: Le roi détient chez lui la plénitude du pouvoir. Par cet adage, les légistes médiévaux ont affirmé l'indépendance de la Couronne à l'égard du Saint-Empire.
  related: [souveraineté]
- headword: lex facit regem
  kind: maxim
  domain: constitutional
  minLevel: 7
  plain: Le souverain tient son pouvoir du droit et doit donc s'y soumettre.
  licence: La loi fait le roi. La formule de Bracton, au XIIIe siècle, soumet le monarque au droit dont il tient son titre.
  contrasts: [princeps legibus solutus est]
  related: [État de droit]
- headword: rex non potest peccare
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Le souverain n'est jamais tenu pour fautif ; ce sont ses ministres qui répondent de ses actes.
  licence: Le roi ne peut mal faire. L'adage a fondé l'irresponsabilité du chef de l'État, compensée par le contreseing, et longtemps celle de la puissance publique.
  related: [contreseing]
- headword: lex injusta non est lex
  kind: maxim
  domain: constitutional
  minLevel: 6
  plain: Un texte profondément contraire à la morale ne mérite pas qu'on lui obéisse.
  licence: Une loi inique n'est pas une loi. Inspiré de saint Augustin et de Thomas d'Aquin, l'adage subordonne la validité des règles humaines au droit naturel.
  contrasts: ["auctoritas, non veritas, facit legem"]
  related: [droit naturel, résistance à l'oppression]
- headword: nation
  domain: constitutional
  minLevel: 3
  plain: Ensemble de personnes unies par une histoire commune et par la volonté de vivre ensemble dans un même pays.
  licence: Communauté humaine liée par un héritage et une volonté de vivre ensemble. Le droit français y voit un être collectif, distinct des individus, en qui réside la souveraineté.
  articles: [ddhc 3]
  related: [souveraineté nationale, État]
- headword: citoyenneté
  domain: constitutional
  minLevel: 2
  plain: Fait d'être membre d'un pays, avec le droit de voter et le devoir de respecter ses lois.
  licence: Qualité de membre du corps politique, qui permet de participer à l'exercice de la souveraineté. Elle est liée en France à la nationalité et à la jouissance des droits civiques.
  articles: [const 3, ddhc 6]
  related: [droits civiques, nationalité]
- headword: légitimité
  domain: constitutional
  minLevel: 4
  plain: Qualité d'un pouvoir que la population accepte parce qu'elle le trouve juste et bien fondé.
  licence: Conformité d'un pouvoir aux croyances des gouvernés sur son juste fondement, par-delà sa légalité. Max Weber la dit traditionnelle, charismatique ou légale-rationnelle.
  related: [souveraineté, monopole de la violence légitime]
- headword: monopole de la violence légitime
  domain: constitutional
  minLevel: 5
  plain: Idée que seul l'État a le droit d'employer la force ou d'en autoriser l'emploi.
  licence: Trait par lequel Max Weber définit l'État, seul groupement à revendiquer avec succès, sur un territoire, le droit exclusif de recourir à la contrainte physique.
  related: [État, force publique]
- headword: contrat social
  domain: constitutional
  minLevel: 4
  plain: Accord imaginé par des philosophes, par lequel les hommes acceptent un pouvoir commun pour vivre en paix.
  licence: Convention hypothétique par laquelle les individus quittent l'état de nature et fondent le pouvoir politique. Hobbes, Locke et Rousseau en tirent des régimes très différents.
  related: [volonté générale]
- headword: volonté générale
  domain: constitutional
  minLevel: 4
  plain: Ce que veut le peuple lorsqu'il pense au bien de tous, et que la loi est censée exprimer.
  licence: Vouloir du corps politique tourné vers le bien commun, que Rousseau distingue de la somme des intérêts particuliers. La Déclaration de 1789 fait de la loi son expression.
  articles: [ddhc 6]
  related: [contrat social, légicentrisme]
- headword: souveraineté populaire
  domain: constitutional
  minLevel: 4
  plain: Idée que le pouvoir suprême appartient aux citoyens eux-mêmes, chacun en détenant une petite part.
  licence: Doctrine, associée à Rousseau, attribuant le pouvoir suprême à l'ensemble concret des citoyens. Elle appelle le suffrage universel, la démocratie directe et le mandat impératif.
  contrasts: [souveraineté nationale]
  related: [souveraineté, démocratie directe]
- headword: démocratie directe
  domain: constitutional
  minLevel: 3
  plain: Système où les citoyens votent eux-mêmes les lois, sans passer par des élus.
  licence: Régime dans lequel le peuple exerce le pouvoir sans intermédiaire, comme à Athènes. Le référendum et l'initiative populaire en introduisent des éléments dans les régimes modernes.
  contrasts: [démocratie représentative]
  related: [démocratie, référendum]
- headword: démocratie représentative
  domain: constitutional
  minLevel: 3
  plain: Système où les citoyens élisent des personnes chargées de décider en leur nom.
  licence: Régime dans lequel le peuple confie l'exercice du pouvoir à des élus, périodiquement renouvelés et juridiquement libres de leurs décisions.
  articles: [const 3]
  contrasts: [démocratie directe]
  related: [démocratie, mandat représentatif]
- headword: démocratie participative
  domain: constitutional
  minLevel: 3
  plain: Ensemble des moyens d'associer les habitants aux décisions entre deux élections, comme les conseils de quartier.
  licence: Ensemble de procédures associant les citoyens à l'élaboration des décisions publiques, sans retirer le dernier mot aux élus. Consultations et conventions tirées au sort en relèvent.
  related: [démocratie, débat public]
- headword: oligarchie
  domain: constitutional
  minLevel: 4
  plain: Régime où le pouvoir est entre les mains d'un petit groupe de personnes ou de familles.
  licence: Forme de gouvernement dans laquelle une minorité exerce le pouvoir à son profit. Aristote y voit la déviation de l'aristocratie en faveur des riches.
  contrasts: [démocratie, monarchie]
  related: [dictature]
- headword: théocratie
  domain: constitutional
  minLevel: 4
  plain: Régime où des chefs religieux gouvernent au nom de Dieu.
  licence: Forme de gouvernement dans laquelle le pouvoir, réputé d'origine divine, est exercé par les autorités religieuses ou sous leur contrôle.
  contrasts: [laïcité]
  related: [légitimité]
- headword: monarchie
  domain: constitutional
  minLevel: 2
  plain: Organisation d'un pays qui a un roi ou une reine à sa tête.
  licence: Régime dont le chef d'État est un souverain, désigné en général par l'hérédité et pour la vie. Elle peut être absolue, limitée ou parlementaire.
  contrasts: [République]
  related: [monarchie absolue, monarchie constitutionnelle]
- headword: monarchie absolue
  domain: constitutional
  minLevel: 2
  plain: Régime où le roi détient tous les pouvoirs, comme au temps de Louis XIV.
  licence: Régime dans lequel le roi concentre la souveraineté sans partage ni contrôle institutionnel. En France, il restait tenu par la loi divine et les lois fondamentales.
  contrasts: [monarchie constitutionnelle]
  related: [monarchie, lois fondamentales du royaume]
- headword: monarchie constitutionnelle
  domain: constitutional
  minLevel: 3
  plain: Régime où les pouvoirs du roi sont limités par un texte suprême et partagés avec des élus.
  licence: Régime dans lequel un souverain héréditaire n'exerce que les compétences reconnues par la loi fondamentale, aux côtés d'une assemblée élue. La France l'a connu notamment en 1791.
  contrasts: [monarchie absolue]
  related: [monarchie, Charte constitutionnelle]
- headword: Charte constitutionnelle
  domain: constitutional
  minLevel: 5
  plain: Nom des textes de 1814 et de 1830 qui organisaient le partage du pouvoir entre le roi et les chambres.
  licence: Loi fondamentale de la Restauration, octroyée par Louis XVIII en 1814, puis révisée et acceptée par Louis-Philippe en 1830. Le parlementarisme français est né de sa pratique.
  related: [monarchie constitutionnelle, parlementarisme dualiste]
- headword: abdication
  domain: constitutional
  minLevel: 3
  plain: Décision d'un roi ou d'un empereur qui renonce à régner.
  licence: Renonciation d'un monarque à la couronne, spontanée ou contrainte. L'indisponibilité de la Couronne l'interdisait dans l'ancienne France.
  contrasts: [destitution]
  related: [monarchie]
- headword: dictature
  domain: constitutional
  minLevel: 2
  plain: Régime où une personne ou un groupe commande par la force, sans élections libres ni droit de critiquer.
  licence: Régime concentrant le pouvoir aux mains d'un homme ou d'un groupe, sans contrôle ni alternance possible. À Rome, le mot désignait une magistrature de crise, légale et temporaire.
  contrasts: [démocratie]
  related: [totalitarisme]
- headword: totalitarisme
  domain: constitutional
  minLevel: 3
  plain: Régime où un parti unique veut contrôler toute la vie des gens, jusqu'à leurs pensées, par la propagande et la terreur.
  licence: Système dans lequel un parti unique, porteur d'une idéologie officielle, absorbe la société entière et abolit la sphère privée. Hannah Arendt et Raymond Aron l'ont analysé.
  related: [dictature]
- headword: coup d'État
  domain: constitutional
  minLevel: 3
  plain: Prise du pouvoir par la force, en dehors des règles, souvent avec l'aide de l'armée.
  licence: Prise ou conservation du pouvoir en violation de la Constitution, par une personne ou un groupe déjà investi d'une autorité, comme le 2 décembre 1851.
  related: [dictature]
- headword: État unitaire
  domain: constitutional
  minLevel: 4
  plain: Pays, comme la France, qui n'a qu'une Constitution, un Parlement et un Gouvernement pour tout son territoire.
  licence: Forme d'organisation comportant un seul centre de pouvoir politique et un seul ordre constitutionnel. Les collectivités locales y tiennent leurs compétences de la loi nationale.
  contrasts: [État fédéral]
  related: [État, décentralisation, État régional]
- headword: État régional
  domain: constitutional
  minLevel: 5
  plain: Pays, comme l'Espagne ou l'Italie, dont les grands territoires votent certaines lois sans avoir leur propre Constitution.
  licence: Forme intermédiaire dans laquelle des collectivités disposent d'un pouvoir législatif constitutionnellement garanti, mais non d'un pouvoir constituant propre.
  contrasts: [État fédéral]
  related: [État unitaire]
- headword: confédération
  domain: constitutional
  minLevel: 5
  plain: Alliance de pays qui restent indépendants, mais gèrent ensemble quelques affaires, comme leur défense.
  licence: Association d'États demeurant souverains, fondée sur un traité et dotée d'organes communs qui décident en principe à l'unanimité. La Suisse, malgré son nom, n'en est plus une depuis 1848.
  contrasts: [État fédéral]
  related: [souveraineté]
- headword: union personnelle
  domain: constitutional
  minLevel: 7
  plain: Situation de deux pays totalement séparés qui se trouvent avoir le même roi.
  licence: Situation de deux États qui n'ont en commun que leur souverain, par le hasard des successions, comme la Grande-Bretagne et le Hanovre de 1714 à 1837.
  contrasts: [union réelle]
  related: [monarchie]
- headword: union réelle
  domain: constitutional
  minLevel: 7
  plain: Situation de deux pays qui partagent un roi et aussi certains services, comme l'armée et la diplomatie.
  licence: Association de deux États ayant, outre un même souverain, des organes communs pour certaines affaires, notamment extérieures, comme l'Autriche-Hongrie de 1867 à 1918.
  contrasts: [union personnelle]
  related: [confédération]
- headword: indivisibilité de la République
  domain: constitutional
  minLevel: 4
  plain: Principe selon lequel la France forme un seul peuple, avec un seul pouvoir souverain sur tout son territoire.
  licence: Principe constitutionnel d'unité de la souveraineté et du peuple français. Compatible avec la décentralisation, il a fait censurer en 1991 la mention d'un peuple corse.
  articles: [const 1]
  related: [État unitaire, République]
- headword: collectivités d'outre-mer
  domain: constitutional
  minLevel: 4
  plain: Territoires français éloignés, comme la Polynésie, qui ont chacun un statut sur mesure et parfois leurs propres règles.
  licence: Territoires régis par l'article 74 de la Constitution, dont une loi organique fixe le statut et les conditions d'application des lois. Certains sont dotés de l'autonomie.
  articles: [const 74]
  acronym: COM
  variants: [collectivité d'outre-mer]
  contrasts: [département d'outre-mer]
  related: [collectivité territoriale]
- headword: département d'outre-mer
  domain: constitutional
  minLevel: 3
  plain: Territoire français éloigné, comme La Réunion, où s'appliquent en principe les mêmes lois que dans l'Hexagone.
  licence: Collectivité régie par l'article 73 de la Constitution, où les lois et règlements s'appliquent de plein droit, sous réserve d'adaptations.
  articles: [const 73]
  acronym: DOM
  contrasts: [collectivités d'outre-mer]
  related: [département]
- headword: Troisième République
  domain: constitutional
  minLevel: 3
  plain: Régime de la France de 1870 à 1940, qui a rendu l'école gratuite et séparé les Églises de l'État.
  licence: Régime proclamé en 1870, organisé par les trois lois constitutionnelles de 1875 et disparu en 1940. Après la crise du 16 mai 1877, les chambres y ont dominé l'exécutif.
  variants: [IIIe République]
  contrasts: [Quatrième République]
  related: [République]
- headword: Quatrième République
  domain: constitutional
  minLevel: 3
  plain: Régime de la France de 1946 à 1958, où les gouvernements changeaient très souvent.
  licence: Régime parlementaire issu de la Constitution du 27 octobre 1946, marqué par la prépondérance de l'Assemblée nationale et l'instabilité ministérielle. La crise algérienne l'a emporté.
  variants: [IVe République]
  contrasts: [Cinquième République]
  related: [République]
- headword: Cinquième République
  domain: constitutional
  minLevel: 3
  plain: Régime actuel de la France, fondé en 1958 par le général de Gaulle, où le président joue un grand rôle.
  licence: Régime issu de la Constitution du 4 octobre 1958, associant un parlementarisme rationalisé à un chef de l'État puissant, élu au suffrage direct depuis la révision de 1962.
  variants: [Ve République]
  contrasts: [Quatrième République]
  related: [République, régime semi-présidentiel]
- headword: régime d'assemblée
  domain: constitutional
  minLevel: 5
  plain: Organisation politique où les députés détiennent tout le pouvoir et où le gouvernement ne fait que leur obéir.
  licence: Système de confusion des pouvoirs au profit d'une chambre élue, dont l'exécutif n'est que le commis, sans droit de dissolution. La Convention en est le modèle.
  synonyms: [régime conventionnel]
  contrasts: [régime présidentiel]
  related: [séparation des pouvoirs]
- headword: régime semi-présidentiel
  domain: constitutional
  minLevel: 5
  plain: Organisation politique qui combine un chef de l'État élu par le peuple et un gouvernement que les députés peuvent renverser.
  licence: Système associant un chef de l'État élu au suffrage universel et doté de pouvoirs propres à un gouvernement responsable devant le Parlement. La catégorie, popularisée par Duverger, est contestée.
  related: [Cinquième République, régime parlementaire, cohabitation]
- headword: présidentialisme
  domain: constitutional
  minLevel: 5
  plain: Situation où le chef de l'État domine tous les autres pouvoirs, sans contrepoids suffisant.
  licence: Régime ou pratique caractérisés par l'hégémonie du chef de l'État et l'abaissement du Parlement. Le mot vise des imitations déséquilibrées du modèle américain, et la France hors cohabitation.
  related: [régime présidentiel, fait majoritaire]
- headword: parlementarisme rationalisé
  domain: constitutional
  minLevel: 5
  plain: Ensemble de règles qui encadrent les députés pour permettre au gouvernement de durer et de faire voter ses textes.
  licence: Encadrement juridique minutieux des rapports entre les chambres et le gouvernement, destiné à assurer la stabilité de celui-ci sans majorité solide. L'expression est de Mirkine-Guetzévitch.
  related: [régime parlementaire, vote bloqué, "article 49, alinéa 3"]
- headword: parlementarisme dualiste
  domain: constitutional
  minLevel: 5
  plain: Système où le gouvernement doit garder à la fois la confiance des députés et celle du chef de l'État.
  licence: Régime dans lequel le cabinet est responsable à la fois devant la chambre élue et devant un chef de l'État politiquement actif, comme sous la monarchie de Juillet.
  synonyms: [parlementarisme orléaniste]
  contrasts: [parlementarisme moniste]
  related: [régime parlementaire]
- headword: parlementarisme moniste
  domain: constitutional
  minLevel: 5
  plain: Système où le gouvernement ne dépend que des députés, le chef de l'État ayant un rôle surtout symbolique.
  licence: Régime dans lequel le cabinet n'est responsable que devant la représentation élue, le chef de l'État étant politiquement effacé, comme au Royaume-Uni.
  contrasts: [parlementarisme dualiste]
  related: [régime parlementaire]
- headword: fait majoritaire
  domain: constitutional
  minLevel: 5
  plain: Situation où plus de la moitié des députés soutiennent fidèlement le Gouvernement pendant tout leur mandat.
  licence: Présence à l'Assemblée d'un bloc stable et discipliné détenant plus de la moitié des sièges et soutenant le Gouvernement. Apparu en 1962, il a fait défaut après les élections de 2022.
  related: [présidentialisme, scrutin majoritaire]
- headword: cohabitation
  domain: constitutional
  minLevel: 3
  plain: Période où le président de la République et le Premier ministre appartiennent à des camps politiques opposés.
  licence: Coexistence d'un chef de l'État et d'une majorité parlementaire qui lui est hostile, dont est issu le Gouvernement. Elle s'est produite à partir de 1986, de 1993 et de 1997.
  related: [Cinquième République, domaine réservé]
- headword: chef de l'État
  domain: constitutional
  minLevel: 2
  plain: Personne placée à la tête d'un pays et qui le représente, qu'elle soit roi, reine ou président.
  licence: Autorité, héréditaire ou élue, qui incarne la continuité d'un pays et le représente à l'extérieur. Ses pouvoirs sont réels ou symboliques selon les régimes.
  articles: [const 5]
  related: [président de la République, pouvoir exécutif]
- headword: pouvoir exécutif
  domain: constitutional
  minLevel: 3
  plain: Mission de faire appliquer les lois et de diriger le pays, confiée en France au président et au Gouvernement.
  licence: Fonction d'assurer l'application des lois et de conduire la politique nationale, et organes qui l'exercent. Il dispose de l'administration et de la force armée.
  articles: [const 20, const 21]
  contrasts: [pouvoir législatif]
  related: [Gouvernement, séparation des pouvoirs]
- headword: pouvoir législatif
  domain: constitutional
  minLevel: 3
  plain: Mission de discuter et de voter les lois, confiée en France aux députés et aux sénateurs.
  licence: Fonction de faire la loi, et organe qui en est investi. Il appartient au Parlement et, par la voie du référendum, au peuple.
  articles: [const 24]
  contrasts: [pouvoir exécutif]
  related: [Parlement, séparation des pouvoirs, législateur]
- headword: ministre
  domain: constitutional
  minLevel: 2
  plain: Membre du Gouvernement chargé d'un domaine, comme l'école, la santé ou la justice.
  licence: Membre du Gouvernement placé à la tête d'un département de l'administration, dont il est le chef hiérarchique. Il n'a pas de pouvoir réglementaire général, mais organise ses services.
  articles: [const 8, const 23]
  related: [Gouvernement, secrétaire d'État, Premier ministre]
- headword: secrétaire d'État
  domain: constitutional
  minLevel: 4
  plain: Membre du Gouvernement du rang le moins élevé, chargé d'un sujet précis, en général auprès d'un ministre.
  licence: Membre du Gouvernement occupant le dernier rang protocolaire, le plus souvent rattaché à un ministre. Il ne siège d'ordinaire au Conseil des ministres que pour les affaires de son ressort.
  related: [ministre, Gouvernement]
- headword: Conseil des ministres
  domain: constitutional
  minLevel: 3
  plain: Réunion du Gouvernement autour du président de la République, en général chaque mercredi à l'Élysée.
  licence: Formation collégiale du Gouvernement, présidée par le chef de l'État. Y sont délibérés les projets de loi, les ordonnances, certains décrets et les principales nominations.
  articles: [const 9, const 13]
  contrasts: [Conseil d'État]
  related: [Gouvernement]
- headword: contreseing
  domain: constitutional
  minLevel: 5
  plain: Seconde signature, par laquelle un ministre prend la responsabilité d'un acte du président ou du Premier ministre.
  licence: Signature apposée par un membre du Gouvernement à côté de celle de l'auteur d'un acte, pour en endosser la responsabilité ou s'engager à l'exécuter.
  articles: [const 19, const 22]
  related: [pouvoirs propres]
- headword: pouvoirs propres
  domain: constitutional
  minLevel: 5
  plain: Décisions que le président de la République prend sans avoir besoin de la signature d'un ministre.
  licence: Compétences présidentielles dispensées de contreseing, telles la nomination du Premier ministre, la dissolution, le recours à l'article 16 et la saisine du Conseil constitutionnel.
  articles: [const 19]
  contrasts: [domaine réservé]
  related: [contreseing, président de la République]
- headword: pouvoirs exceptionnels
  domain: constitutional
  minLevel: 4
  plain: Possibilité pour le président de la République de décider seul de presque tout lors d'une crise extrêmement grave.
  licence: Concentration des compétences aux mains du chef de l'État, en cas de menace grave et immédiate interrompant le fonctionnement régulier des institutions. L'article 16 n'a servi qu'en 1961.
  articles: [const 16]
  contrasts: [état d'urgence, état de siège]
  related: [état d'exception, pouvoirs propres]
- headword: état d'exception
  domain: constitutional
  minLevel: 5
  plain: Nom général des périodes de crise où les règles habituelles sont mises de côté pour renforcer le pouvoir.
  licence: Tout régime temporaire qui, face à un péril grave, écarte la légalité ordinaire en concentrant les pouvoirs et en restreignant les libertés.
  related: [état d'urgence, état de siège, pouvoirs exceptionnels]
- headword: état de siège
  domain: constitutional
  minLevel: 4
  plain: Régime de crise qui confie à l'armée le maintien de l'ordre, en cas de guerre ou de révolte armée.
  licence: Régime de crise transférant des pouvoirs de police à l'autorité militaire en cas de guerre étrangère ou d'insurrection armée. Décrété en Conseil des ministres, il ne dépasse douze jours qu'avec l'autorisation du Parlement.
  articles: [const 36]
  contrasts: [état d'urgence]
  related: [état d'exception]
- headword: domaine réservé
  domain: constitutional
  minLevel: 5
  plain: Sujets que le président de la République a l'habitude de diriger lui-même, surtout la défense et la diplomatie.
  licence: Secteurs, principalement la défense et les affaires étrangères, où la pratique reconnaît la prééminence du chef de l'État. L'expression, attribuée à Chaban-Delmas, ne figure pas dans la Constitution.
  contrasts: [pouvoirs propres]
  related: [cohabitation]
- headword: quinquennat
  domain: constitutional
  minLevel: 3
  plain: Durée de cinq ans pour laquelle le président de la République est élu.
  licence: Mandat présidentiel de cinq ans, substitué au septennat par le référendum de 2000. Depuis 2008, nul ne peut en exercer plus de deux consécutifs.
  articles: [const 6]
  related: [président de la République, législature]
- headword: intérim présidentiel
  domain: constitutional
  minLevel: 5
  plain: Remplacement provisoire du chef de l'État, par exemple après sa mort ou sa démission, en attendant une élection.
  licence: Exercice provisoire des fonctions du chef de l'État, en cas de vacance ou d'empêchement, confié à celui qui dirige le Sénat. Il exclut le référendum législatif, la dissolution et la révision.
  articles: [const 7]
  related: [président de la République, Sénat]
- headword: droit de message
  domain: constitutional
  minLevel: 6
  plain: Possibilité pour le président de la République de faire lire un texte devant les députés et les sénateurs.
  licence: Faculté du chef de l'État de s'adresser aux assemblées par un écrit lu sans débat. Depuis 2008, il peut aussi prendre la parole devant le Congrès.
  articles: [const 18]
  related: [pouvoirs propres, Congrès du Parlement]
- headword: droit de veto
  domain: constitutional
  minLevel: 4
  plain: Pouvoir de bloquer à soi seul une décision voulue par les autres.
  licence: Faculté d'une autorité de s'opposer, définitivement ou provisoirement, à une décision, notamment à une loi. Celui du président américain est surmonté par les deux tiers de chaque chambre.
  otherSenses: [{ domain: international, text: "Faculté de chaque membre permanent du Conseil de sécurité d'empêcher une décision de fond par son vote négatif." }]
  variants: [veto]
  related: [régime présidentiel]
- headword: destitution
  domain: constitutional
  minLevel: 4
  plain: Renvoi d'un haut responsable, comme le président de la République, avant la fin de son mandat, à cause d'une faute très grave.
  licence: Privation d'une fonction à titre de sanction. Celle du chef de l'État suppose un manquement à ses devoirs manifestement incompatible avec l'exercice de son mandat.
  articles: [const 68]
  related: [Haute Cour, impeachment]
- headword: Haute Cour
  domain: constitutional
  minLevel: 5
  plain: Réunion des députés et des sénateurs chargée de décider si le président de la République doit être démis de ses fonctions.
  licence: Formation du Parlement compétente pour destituer le chef de l'État. Présidée par le président de l'Assemblée nationale, elle statue à bulletins secrets, aux deux tiers de ses membres.
  articles: [const 68]
  contrasts: [Cour de justice de la République]
  related: [destitution]
- headword: haute trahison
  domain: constitutional
  minLevel: 5
  plain: Faute d'une extrême gravité envers le pays, qui était autrefois le seul motif pour juger un président sur ses actes officiels.
  licence: Manquement, jamais défini, qui seul engageait la responsabilité du chef de l'État pour les actes de ses fonctions. La révision de 2007 a supprimé cette notion.
  related: [destitution, Haute Cour]
- headword: impeachment
  domain: constitutional
  minLevel: 5
  plain: Procédure américaine par laquelle les élus accusent un président ou un juge afin de lui retirer ses fonctions.
  licence: Mise en accusation d'un titulaire de charge publique par la chambre basse devant la chambre haute. D'origine anglaise, elle aboutit aux États-Unis si deux tiers des sénateurs présents condamnent.
  related: [destitution, régime présidentiel]
- headword: Cour de justice de la République
  domain: constitutional
  minLevel: 5
  plain: Tribunal spécial qui juge les ministres pour les crimes et délits commis dans leurs fonctions.
  licence: Juridiction créée en 1993, composée de douze parlementaires et de trois magistrats, qui juge les crimes et délits commis par les membres du Gouvernement dans leurs fonctions.
  articles: [const 68-1, const 68-2]
  acronym: CJR
  contrasts: [Haute Cour]
  related: [ministre]
- headword: affaires courantes
  domain: constitutional
  minLevel: 5
  plain: Décisions de tous les jours ou urgentes, les seules qu'un gouvernement démissionnaire peut prendre en attendant son successeur.
  licence: Mesures de gestion ordinaire ou d'urgence auxquelles se limite la compétence d'un gouvernement démissionnaire, au nom de la continuité de l'État. Le juge administratif contrôle cette limite.
  related: [Gouvernement]
- headword: solidarité gouvernementale
  domain: constitutional
  minLevel: 5
  plain: Règle selon laquelle chaque ministre doit soutenir les décisions de toute l'équipe, ou bien démissionner.
  licence: Principe selon lequel les ministres assument collectivement la politique du cabinet et quittent ensemble leurs fonctions s'il est renversé.
  related: [responsabilité politique, Gouvernement]
- headword: responsabilité politique
  domain: constitutional
  minLevel: 4
  plain: Obligation pour un gouvernement de quitter le pouvoir lorsque les députés ne lui font plus confiance.
  licence: Obligation pour un gouvernant de démissionner lorsqu'il perd la confiance de l'organe devant lequel il répond, sans qu'aucune faute soit nécessaire.
  articles: [const 20, const 50]
  contrasts: [responsabilité pénale]
  related: [motion de censure, question de confiance]
- headword: question de confiance
  domain: constitutional
  minLevel: 5
  plain: Vote que le Gouvernement demande lui-même aux députés, en sachant qu'il devra démissionner s'il le perd.
  licence: Procédure par laquelle le Gouvernement prend l'initiative d'engager sa responsabilité devant l'assemblée. Sur un programme ou une déclaration, la majorité des suffrages exprimés suffit à le renverser.
  articles: [const 49, const 50]
  contrasts: [motion de censure]
  related: [déclaration de politique générale, "article 49, alinéa 3"]
- headword: déclaration de politique générale
  domain: constitutional
  minLevel: 4
  plain: Discours dans lequel le Premier ministre présente aux députés les grands projets de son Gouvernement.
  licence: Exposé des orientations du Gouvernement par le Premier ministre devant une assemblée. Il peut engager sur elle sa responsabilité devant les députés, sans y être tenu en pratique.
  articles: [const 49]
  related: [question de confiance]
- headword: article 49, alinéa 3
  domain: constitutional
  minLevel: 4
  plain: Règle qui permet au Premier ministre de faire adopter un texte sans vote, sauf si les députés renversent le Gouvernement.
  licence: Procédure par laquelle un texte est réputé adopté par l'Assemblée, sauf vote d'une motion de censure. Depuis 2008, elle est limitée aux textes financiers et à un autre texte par session.
  articles: [const 49]
  variants: ["49.3", "49-3"]
  contrasts: [vote bloqué]
  related: [motion de censure, parlementarisme rationalisé]
- headword: motion de censure constructive
  domain: constitutional
  minLevel: 6
  plain: Règle qui n'autorise les députés à renverser un chef de gouvernement qu'en élisant en même temps son remplaçant.
  licence: Mécanisme subordonnant le renversement du gouvernement à la désignation simultanée d'un successeur à son chef. Pratiqué en Allemagne et en Espagne, il neutralise les coalitions purement négatives.
  related: [motion de censure, parlementarisme rationalisé]
- headword: règlement
  domain: constitutional
  minLevel: 3
  plain: Texte qui fixe des règles pour tous, mais qui vient du Gouvernement, d'un préfet ou d'un maire et non du Parlement.
  licence: Norme générale et impersonnelle édictée par une autorité exécutive ou administrative. Il applique une loi ou intervient de façon autonome hors du domaine de celle-ci.
  articles: [const 21, const 37]
  contrasts: [loi]
  related: [acte réglementaire, pouvoir réglementaire, décret]
- headword: décret d'application
  domain: constitutional
  minLevel: 4
  plain: Texte du Gouvernement qui précise les détails nécessaires pour qu'une loi puisse fonctionner.
  licence: Règlement fixant les mesures nécessaires à l'exécution d'une loi, sans pouvoir la contredire. Le Gouvernement doit le prendre dans un délai raisonnable.
  articles: [const 21]
  related: [décret, règlement]
- headword: secret défense
  domain: constitutional
  minLevel: 4
  plain: Protection de certaines informations de l'État, qu'il est interdit de révéler parce que cela mettrait le pays en danger.
  licence: Protection pénale des informations classifiées dont la divulgation nuirait à la sécurité de la nation. Le juge ne peut y accéder qu'après déclassification, décidée sur avis d'une commission indépendante.
  articles: [pen 413-9]
  variants: [secret de la défense nationale]
  related: [document administratif]
- headword: Conseil supérieur de la magistrature
  domain: constitutional
  minLevel: 4
  plain: Organe qui protège l'indépendance des juges et des procureurs en intervenant dans leur nomination et leur discipline.
  licence: Organe constitutionnel qui concourt à la nomination et à la discipline des membres du corps judiciaire, en deux formations, pour le siège et le parquet. Un justiciable peut le saisir.
  articles: [const 64, const 65]
  acronym: CSM
  related: [autorité judiciaire]
- headword: Conseil économique, social et environnemental
  domain: constitutional
  minLevel: 4
  plain: Assemblée de représentants des syndicats, des entreprises et des associations, qui donne des avis sans voter les lois.
  licence: Assemblée constitutionnelle consultative représentant la société civile organisée. Elle peut être saisie par le Gouvernement, par le Parlement ou par voie de pétition.
  articles: [const 69, const 70]
  acronym: CESE
  related: [droit de pétition]
- headword: Haute Autorité pour la transparence de la vie publique
  domain: constitutional
  minLevel: 5
  plain: Organisme indépendant qui vérifie ce que possèdent les ministres et les élus, ainsi que leurs liens d'intérêts.
  licence: Institution indépendante créée en 2013, qui contrôle les déclarations de patrimoine et d'intérêts des responsables publics. Elle surveille aussi leurs reconversions dans le privé et l'activité des représentants d'intérêts.
  acronym: HATVP
  related: [conflit d'intérêts, autorité administrative indépendante]
- headword: Contrôleur général des lieux de privation de liberté
  domain: constitutional
  minLevel: 5
  plain: Personne indépendante qui visite les prisons et les autres endroits où l'on est enfermé, pour vérifier qu'on y est traité dignement.
  licence: Autorité indépendante créée en 2007, qui peut visiter à tout moment prisons, locaux de garde à vue, centres de rétention et services psychiatriques. Elle émet des avis et des recommandations.
  acronym: CGLPL
  contrasts: [Défenseur des droits]
  related: [autorité administrative indépendante]
