- headword: Prince Napoléon
  court: conseilEtat
  date: 1875-02-19
  docket: "46707"
  domain: administrative
  minLevel: 4
  plain: Une décision du pouvoir n'échappe pas au juge simplement parce qu'elle a été prise pour des raisons politiques.
  principle: Le mobile politique d'une décision ne suffit pas à en faire un acte de gouvernement.
  facts: Après la chute du Second Empire, le cousin de Napoléon III disparaît de la liste des généraux. Le ministre de la Guerre refuse de l'y rétablir et oppose au recours le caractère politique de sa décision.
  question: Une décision inspirée par un motif politique peut-elle être contrôlée ?
  solution: Le Conseil d'État examine le recours au fond, et le rejette parce que le grade conféré par l'empereur était révocable.
  significance: L'abandon du mobile politique réduit les actes de gouvernement à une liste jurisprudentielle.
  status: standing
  terms: [acte de gouvernement]
- headword: Pariset
  court: conseilEtat
  date: 1875-11-26
  docket: "47544"
  domain: administrative
  plain: Un préfet ne peut pas fermer une usine sous prétexte de sécurité pour faire faire des économies à l'État.
  principle: Est entaché de détournement de pouvoir l'acte pris dans un but autre que celui pour lequel la compétence a été conférée.
  facts: Un préfet ferme une fabrique d'allumettes au titre de la police des établissements dangereux. L'État, qui vient de créer un monopole, évite ainsi d'indemniser le fabricant.
  question: Un pouvoir de police peut-il servir l'intérêt financier de l'État ?
  solution: Le préfet a usé de ses pouvoirs pour un objet qui leur est étranger ; son arrêté est annulé.
  significance: Le contrôle du juge s'étend aux mobiles de l'administration, même lorsqu'elle poursuit un intérêt public.
  status: standing
  terms: [recours pour excès de pouvoir, police administrative]
- headword: Cadot
  court: conseilEtat
  date: 1889-12-13
  docket: "66145"
  domain: administrative
  plain: On peut saisir directement le juge administratif, sans faire d'abord trancher son affaire par un ministre.
  principle: Le Conseil d'État peut être saisi directement d'un litige administratif qu'aucun texte n'attribue à un autre juge, ce qui met fin à la théorie du ministre-juge.
  facts: Marseille supprime le poste de son ingénieur directeur de la voirie. Après plusieurs déclarations d'incompétence, celui-ci s'adresse au ministre de l'Intérieur, qui refuse de statuer.
  question: Le ministre est-il le juge de droit commun des litiges administratifs ?
  solution: Le ministre a eu raison de s'abstenir. Le litige né du refus de la ville appartient au Conseil d'État.
  significance: L'arrêt achève la séparation de l'administration active et de la juridiction administrative.
  status: qualified
  statusNote: Depuis la réforme de 1953, les juges de droit commun en premier ressort sont les tribunaux administratifs.
  terms: [Conseil d'État, compétence]
- headword: Cames
  court: conseilEtat
  date: 1895-06-21
  docket: "82490"
  domain: administrative
  plain: L'État doit indemniser son ouvrier blessé au travail, même si personne n'a commis d'erreur.
  principle: L'État garantit ses ouvriers contre les risques professionnels, même en l'absence de faute.
  facts: Un ouvrier de l'arsenal de Tarbes perd l'usage d'une main, atteinte par un éclat de métal projeté par un marteau-pilon. Aucune faute n'est établie.
  question: L'État doit-il réparer un accident du travail survenu sans faute ?
  solution: L'accident n'étant pas dû à une imprudence de l'ouvrier, l'État lui doit une rente.
  significance: Première responsabilité administrative pour risque, elle précède la loi du 9 avril 1898 sur les accidents du travail.
  status: qualified
  statusNote: Des régimes légaux couvrent désormais les agents ; le principe profite surtout aux collaborateurs occasionnels.
  terms: [responsabilité sans faute]
- headword: Casanova
  court: conseilEtat
  date: 1901-03-29
  docket: "94580"
  domain: administrative
  plain: Celui qui paie des impôts dans une commune peut attaquer les dépenses qu'elle décide.
  principle: Le contribuable communal a intérêt à demander l'annulation d'une délibération qui engage les finances de la commune.
  facts: Le conseil municipal d'Olmeto crée un poste de médecin chargé de soigner gratuitement tous les habitants, alors que deux praticiens y exercent. Des contribuables contestent la dépense.
  question: La qualité de contribuable local donne-t-elle intérêt à agir ?
  solution: Le recours est recevable. Aucune circonstance exceptionnelle ne justifiant l'intervention de la commune, la délibération est censurée.
  significance: L'arrêt ouvre largement le recours pour excès de pouvoir. La solution ne vaut pas pour le contribuable de l'État.
  status: standing
  terms: [recours pour excès de pouvoir, contribuable]
- headword: Commune de Néris-les-Bains
  otherNames: [Néris-les-Bains]
  court: conseilEtat
  date: 1902-04-18
  docket: "04749"
  domain: administrative
  plain: Un maire peut se montrer plus sévère que le préfet si la situation de sa ville le justifie.
  principle: Le maire peut aggraver, pour des motifs propres à sa localité, les mesures de police générale prises par l'autorité supérieure.
  facts: Le préfet de l'Allier interdit les jeux d'argent, sauf dérogation pour les stations thermales. Le maire les interdit sans exception, et le préfet annule son arrêté.
  question: Le maire peut-il aller au-delà d'une mesure de police préfectorale ?
  solution: Rien ne lui interdit de prendre des mesures plus rigoureuses pour des raisons locales. La décision du préfet est annulée.
  significance: L'arrêt règle le concours des polices générales et admet le recours du maire contre l'autorité de tutelle.
  status: standing
  terms: [police administrative]
- headword: Terrier
  court: conseilEtat
  date: 1903-02-06
  docket: "07496"
  domain: administrative
  plain: Les conflits nés des services d'un département vont devant le même juge que ceux de l'État.
  principle: Le contentieux contractuel des services publics locaux relève du juge administratif, comme celui des services de l'État.
  facts: Le département de Saône-et-Loire promet une prime pour chaque vipère tuée. Les crédits étant épuisés, un chasseur se voit refuser le paiement.
  question: Le juge administratif connaît-il de ce litige entre un particulier et un département ?
  solution: Le Conseil d'État se reconnaît compétent et renvoie le chasseur devant le préfet pour liquider la somme qui peut lui être due.
  significance: L'arrêt unifie le contentieux local et celui de l'État. Les conclusions de Romieu distinguent gestion publique et gestion privée.
  status: standing
  terms: [service public, contrat administratif]
- headword: Tomaso Grecco
  court: conseilEtat
  date: 1905-02-10
  docket: "10365"
  domain: administrative
  plain: L'État peut devoir payer pour les erreurs des forces de l'ordre.
  principle: L'État n'est plus irresponsable des fautes commises par ses services de police.
  facts: En Tunisie, un homme est blessé par un coup de feu pendant la poursuite d'un taureau furieux. Il attribue le tir à un gendarme.
  question: L'activité de police peut-elle engager la responsabilité de l'État ?
  solution: La demande est rejetée, mais seulement parce que ni l'origine du tir ni une faute du service ne sont établies.
  significance: L'irresponsabilité de la puissance publique en matière de police est abandonnée. La faute lourde, ensuite exigée pour les opérations difficiles, a beaucoup reculé.
  status: standing
  terms: [responsabilité administrative, faute de service]
- headword: Compagnie générale française des tramways
  court: conseilEtat
  date: 1910-03-11
  docket: "16178"
  domain: administrative
  plain: L'administration peut imposer de nouvelles obligations à l'entreprise chargée d'un service public, à condition de la dédommager.
  principle: L'administration peut modifier unilatéralement les conditions d'exécution d'une concession dans l'intérêt du service, sauf à indemniser son cocontractant.
  facts: Le préfet des Bouches-du-Rhône impose au concessionnaire marseillais davantage de rames pour le service d'été.
  question: L'administration peut-elle exiger plus que ne prévoit le cahier des charges ?
  solution: Elle peut prescrire les changements nécessaires à la marche normale du service. Il revient au concessionnaire de demander réparation du préjudice éventuel.
  significance: L'arrêt fonde la mutabilité du contrat administratif ; les conclusions de Léon Blum y associent le droit à l'équilibre financier.
  status: codified
  statusNote: La règle figure à l'article L. 6 du Code de la commande publique.
  terms: [contrat administratif, service public]
- headword: Anguet
  court: conseilEtat
  date: 1911-02-03
  docket: "34922"
  domain: administrative
  plain: Quand un dommage vient à la fois de la brutalité d'agents et d'un service mal tenu, l'État peut devoir tout payer.
  principle: Lorsque deux fautes distinctes, l'une personnelle et l'autre de service, concourent au dommage, la victime peut en demander l'entière réparation à l'administration.
  facts: Un bureau de poste ayant fermé avant l'heure, un usager sort par les locaux du personnel. Deux employés l'expulsent si brutalement qu'il se casse la jambe.
  question: La faute personnelle des agents exclut-elle la responsabilité de l'État ?
  solution: L'accident tient aussi au mauvais fonctionnement du service. L'État en répond, quelle que soit la responsabilité des agents.
  significance: L'arrêt admet le cumul de fautes et offre à la victime un débiteur solvable.
  status: standing
  terms: [faute personnelle, faute de service]
- headword: Société des granits porphyroïdes des Vosges
  otherNames: [Granits porphyroïdes des Vosges]
  court: conseilEtat
  date: 1912-07-31
  docket: "30701"
  domain: administrative
  plain: Une ville qui achète comme le ferait un particulier passe un contrat ordinaire.
  principle: Le contrat qu'une personne publique conclut aux conditions habituelles entre particuliers, sans clause exorbitante, relève du droit privé.
  facts: La ville de Lille inflige des pénalités de retard à son fournisseur de pavés, qui saisit le juge administratif.
  question: Un simple marché de fournitures passé par une commune est-il administratif ?
  solution: Le marché ne comporte aucun travail public et suit les règles des contrats entre particuliers. Le juge administratif est incompétent.
  significance: On en déduit le critère de la clause exorbitante, que le Tribunal des conflits a redéfini en 2014 dans l'arrêt Axa France IARD.
  status: qualified
  statusNote: Le critère subsiste, mais les marchés publics des personnes publiques sont aujourd'hui administratifs par détermination de la loi.
  terms: [contrat administratif]
- headword: Gomel
  court: conseilEtat
  date: 1914-04-04
  docket: "55125"
  domain: administrative
  plain: Le juge vérifie que la situation correspond vraiment au cas prévu par la loi dont l'administration se réclame.
  principle: Le juge de l'excès de pouvoir contrôle la qualification juridique des faits.
  facts: Le préfet de la Seine refuse une autorisation de bâtir place Beauvau, au motif que le projet nuirait à une perspective monumentale.
  question: Le juge peut-il vérifier que les faits sont de nature à justifier légalement la décision ?
  solution: Le Conseil d'État estime que la place ne forme pas une perspective monumentale et annule le refus.
  significance: Le contrôle s'ouvre aux motifs de fait ; l'arrêt Camino l'étend en 1916 à leur exactitude matérielle.
  status: standing
  terms: [recours pour excès de pouvoir]
- headword: Gaz de Bordeaux
  otherNames: [Compagnie générale d'éclairage de Bordeaux]
  court: conseilEtat
  date: 1916-03-30
  docket: "59928"
  domain: administrative
  minLevel: 4
  plain: Si une crise inattendue ruine l'entreprise chargée d'un service public, l'administration doit l'aider à continuer.
  principle: Le cocontractant dont un événement imprévisible bouleverse le contrat doit poursuivre l'exécution, mais a droit à une indemnité.
  facts: La guerre fait flamber le prix du charbon. Le concessionnaire de l'éclairage ne peut plus produire au tarif convenu avec la ville.
  question: Le concessionnaire doit-il supporter seul une hausse qui dépasse toutes les prévisions ?
  solution: Il reste tenu d'assurer le service, mais la ville doit prendre en charge la part des pertes qui excède l'aléa normal du contrat.
  significance: Fondée sur la continuité du service public, la théorie de l'imprévision s'est opposée pendant un siècle à la solution du juge civil.
  status: codified
  statusNote: La règle figure à l'article L. 6 du Code de la commande publique.
  terms: [imprévision, contrat administratif]
- headword: Heyriès
  court: conseilEtat
  date: 1918-06-28
  docket: "63412"
  domain: administrative
  plain: En pleine guerre, le pouvoir exécutif a pu mettre une loi de côté pour que les services continuent de fonctionner.
  principle: En période de crise, la continuité des services publics autorise l'exécutif à suspendre par décret l'application d'une loi.
  facts: Un décret de septembre 1914 suspend le droit des fonctionnaires à consulter leur dossier avant une sanction. Un dessinateur du génie est révoqué sans cette garantie.
  question: Un décret peut-il suspendre une loi en temps de guerre ?
  solution: Chargé de veiller à la marche des services publics en tout temps, le président de la République a pu légalement prendre cette mesure.
  significance: L'arrêt fonde la théorie des circonstances exceptionnelles, légalité de crise contrôlée par le juge.
  status: standing
  terms: [principe de légalité, service public]
- headword: Époux Lemonnier
  otherNames: [Lemonnier]
  court: conseilEtat
  date: 1918-07-26
  docket: "49595"
  domain: administrative
  plain: Une seule et même négligence d'un maire peut obliger à payer aussi bien la commune que lui-même.
  principle: Une faute unique, commise dans le service, peut engager à la fois la responsabilité personnelle de l'agent et celle de l'administration.
  facts: Lors d'une fête, une promeneuse est blessée par une balle partie d'un stand de tir. Averti du danger, le maire n'avait pas interdit le passage.
  question: La condamnation personnelle du maire empêche-t-elle d'agir contre la commune ?
  solution: La commune doit réparer tout le dommage. Elle est subrogée dans les droits des victimes contre le maire, pour éviter une double indemnisation.
  significance: L'arrêt admet le cumul de responsabilités. Selon Léon Blum, la faute se détache peut-être du service, mais le service ne se détache pas de la faute.
  status: standing
  terms: [faute personnelle, faute de service]
- headword: Dames Dol et Laurent
  otherNames: [Dol et Laurent]
  court: conseilEtat
  date: 1919-02-28
  docket: "61593"
  domain: administrative
  plain: En temps de guerre, les autorités peuvent limiter les libertés bien plus qu'en temps de paix.
  principle: Les limites des pouvoirs de police ne sont pas les mêmes en temps de paix et en temps de guerre.
  facts: En 1916, le préfet maritime de Toulon interdit aux débitants de boissons de recevoir des prostituées. Deux d'entre elles invoquent leur liberté individuelle.
  question: La guerre justifie-t-elle des mesures de police qui seraient illégales en temps normal ?
  solution: Les nécessités de l'ordre et de la défense nationale dans un port militaire justifiaient ces restrictions ; le recours est rejeté.
  significance: L'arrêt applique les circonstances exceptionnelles aux libertés, le juge tenant compte du temps, du lieu et du péril.
  status: standing
  terms: [principe de légalité, police administrative]
- headword: Regnault-Desroziers
  court: conseilEtat
  date: 1919-03-28
  docket: "62273"
  domain: administrative
  plain: L'État qui stocke des explosifs doit indemniser les voisins en cas d'accident, même sans avoir commis d'erreur.
  principle: Les activités dangereuses qui créent un risque exceptionnel de voisinage engagent la responsabilité de l'État sans faute.
  facts: En 1916, un dépôt de grenades explose au fort de la Double-Couronne, à Saint-Denis, faisant de nombreuses victimes et dévastant les alentours.
  question: Les voisins doivent-ils prouver une faute de l'autorité militaire ?
  solution: La manutention de ces engins comportait des risques excédant ceux du voisinage ordinaire. L'État répond du dommage indépendamment de toute faute.
  significance: La responsabilité pour risque est étendue aux tiers ; elle gagnera les armes à feu et les méthodes libérales de rééducation.
  status: standing
  terms: [responsabilité sans faute]
- headword: Labonne
  court: conseilEtat
  date: 1919-08-08
  docket: "56377"
  domain: administrative
  plain: Le chef de l'exécutif peut fixer des règles de sécurité pour tout le pays, même si aucune loi ne l'y invite.
  principle: Le chef de l'exécutif détient, en dehors de toute habilitation législative, un pouvoir propre de police sur l'ensemble du territoire.
  facts: Un automobiliste se voit retirer son certificat de capacité en vertu d'un décret de 1899. Il soutient que la loi ne confie la police de la circulation qu'aux maires et aux préfets.
  question: Le chef de l'État pouvait-il réglementer la conduite automobile sans y être habilité ?
  solution: Il tient de ses pouvoirs propres la faculté d'édicter les mesures de police nationales, que les autorités locales peuvent compléter.
  significance: Ce pouvoir réglementaire autonome appartient aujourd'hui au Premier ministre.
  status: standing
  terms: [police administrative, pouvoir réglementaire]
- headword: Dame Cachet
  otherNames: [Cachet]
  court: conseilEtat
  date: 1922-11-03
  docket: "74010"
  domain: administrative
  plain: L'administration ne peut reprendre un avantage accordé par erreur que tant qu'un juge pourrait encore l'annuler.
  principle: Une décision créatrice de droits ne peut être retirée que pour illégalité, et tant que le délai du recours contentieux n'est pas expiré.
  facts: Une propriétaire juge insuffisante l'indemnité reçue pour des pertes de loyers. Saisi de sa réclamation, le ministre supprime l'indemnité tout entière.
  question: L'administration peut-elle revenir à tout moment sur une décision favorable illégale ?
  solution: Le délai de recours étant écoulé, le droit était acquis. La décision du ministre est annulée.
  significance: L'arrêt concilie légalité et sécurité juridique en alignant le délai de retrait sur le délai de recours.
  status: overruled
  statusNote: L'arrêt Ternon (2001) a dissocié les deux délais et enfermé le retrait dans quatre mois.
  terms: [acte administratif unilatéral]
- headword: Couitéas
  court: conseilEtat
  date: 1923-11-30
  docket: "38284"
  domain: administrative
  plain: L'État peut refuser d'envoyer la police faire exécuter un jugement s'il craint des troubles, mais il doit alors dédommager le gagnant.
  principle: Le refus légal de prêter la force publique à l'exécution d'un jugement ouvre droit à indemnité lorsqu'il impose une charge anormale.
  facts: Reconnu en justice propriétaire d'un vaste domaine en Tunisie, un particulier demande l'expulsion de milliers d'occupants. Le gouvernement refuse, par crainte de troubles graves.
  question: Une décision légale peut-elle engager la responsabilité de l'État ?
  solution: Le refus était justifié, mais la privation de jouissance qui en résulte n'est pas une charge que l'intéressé doive normalement supporter.
  significance: L'arrêt inaugure la responsabilité pour rupture de l'égalité devant les charges publiques.
  status: codified
  statusNote: La règle figure à l'article L. 153-1 du Code des procédures civiles d'exécution.
  terms: [responsabilité sans faute]
- headword: Chambre syndicale du commerce en détail de Nevers
  otherNames: [Nevers]
  court: conseilEtat
  formation: Section
  date: 1930-05-30
  docket: "06781"
  domain: administrative
  plain: Une ville ne peut se lancer dans la vente que si un besoin particulier de ses habitants le justifie.
  principle: Les activités marchandes sont réservées à l'initiative privée, sauf intérêt public né de circonstances particulières de temps et de lieu.
  facts: Pour lutter contre la vie chère, une ville crée un service municipal de ravitaillement. Les détaillants contestent cette concurrence.
  question: Une commune peut-elle ériger une activité commerciale en service public ?
  solution: Aucune circonstance particulière ne le justifiait en l'espèce ; les délibérations sont déclarées nulles.
  significance: L'arrêt protège la liberté du commerce et de l'industrie contre le socialisme municipal.
  status: qualified
  statusNote: Depuis l'arrêt Ordre des avocats au barreau de Paris (2006), un intérêt public suffit, dans le respect de la concurrence.
  terms: [service public, service public industriel et commercial]
- headword: Benjamin
  court: conseilEtat
  date: 1933-05-19
  docket: "17413"
  domain: administrative
  minLevel: 3
  plain: Un maire ne peut pas interdire une réunion s'il existe un moyen moins sévère d'éviter le désordre.
  principle: Une mesure de police est illégale lorsque l'ordre pouvait être maintenu par une mesure moins attentatoire à la liberté.
  facts: Des instituteurs syndiqués annoncent qu'ils manifesteront contre la venue d'un écrivain qui les a raillés. Le maire de Nevers interdit sa conférence littéraire.
  question: Un risque de troubles suffit-il à justifier l'interdiction d'une réunion ?
  solution: Les troubles redoutés n'étaient pas si graves que le maire ne pût les prévenir autrement. Ses arrêtés sont annulés.
  significance: L'arrêt fonde le contrôle de proportionnalité des mesures de police.
  status: standing
  terms: [police administrative, ordre public]
- headword: Jamart
  court: conseilEtat
  formation: Section
  date: 1936-02-07
  docket: "43321"
  domain: administrative
  plain: Un ministre peut fixer les règles nécessaires à la bonne marche de ses bureaux, même sans loi.
  principle: Tout chef de service peut, même sans texte, prendre les mesures nécessaires au bon fonctionnement de l'administration placée sous son autorité.
  facts: À la suite de lettres jugées déplacées, le ministre des Pensions interdit à un médecin l'accès des centres de réforme.
  question: Un ministre peut-il réglementer ses services sans habilitation ?
  solution: Il le peut, mais l'interdiction prononcée, sans limite de durée, excédait les nécessités du service. Elle est annulée.
  significance: Privés de pouvoir réglementaire général, les ministres se voient reconnaître un pouvoir d'organisation du service.
  status: standing
  terms: [pouvoir réglementaire]
- headword: La Fleurette
  otherNames: [Fleurette, Société anonyme des produits laitiers La Fleurette]
  court: conseilEtat
  formation: Assemblée
  date: 1938-01-14
  docket: "51704"
  domain: administrative
  plain: Une entreprise sacrifiée presque seule par une loi, dans l'intérêt de tous, peut être indemnisée par l'État.
  principle: L'État répond sans faute du préjudice grave et spécial causé par une loi, si le législateur n'a pas entendu exclure la réparation.
  facts: Pour soutenir les producteurs de lait, une loi de 1934 interdit les succédanés de la crème. Une société doit cesser de fabriquer la Gradine, produit pourtant inoffensif.
  question: Une loi peut-elle engager la responsabilité de l'État ?
  solution: Rien n'indique que le législateur ait voulu faire peser cette charge sur la société. Créée dans l'intérêt général, elle doit être supportée par la collectivité.
  significance: L'arrêt admet la responsabilité du fait des lois, sur le fondement de l'égalité devant les charges publiques.
  status: standing
  terms: [responsabilité sans faute, loi]
- headword: Caisse primaire Aide et protection
  otherNames: [Aide et protection]
  court: conseilEtat
  formation: Assemblée
  date: 1938-05-13
  docket: "57302"
  domain: administrative
  plain: Un organisme privé peut être chargé d'un service public sans avoir signé de contrat avec l'administration.
  principle: Un organisme de droit privé peut gérer un service public en dehors de toute concession.
  facts: Une caisse d'assurances sociales conteste le décret qui applique à son personnel les règles sur le cumul d'emplois et de retraites.
  question: Un organisme privé peut-il être regardé comme chargé d'un service public ?
  solution: Les assurances sociales sont un service public, même géré par des établissements privés ; le décret est légal.
  significance: L'arrêt dissocie le service public, entendu comme une activité, de la personne publique.
  status: standing
  terms: [service public]
- headword: Monpeurt
  court: conseilEtat
  formation: Assemblée
  date: 1942-07-31
  docket: "71398"
  domain: administrative
  plain: Un comité professionnel chargé d'une mission publique prend des décisions que le juge administratif peut contrôler.
  principle: Un organisme chargé d'un service public peut prendre des actes administratifs sans être un établissement public.
  facts: Le comité d'organisation des industries du verre impose à une entreprise de livrer des tubes à un concurrent, à prix réduit.
  question: Les décisions d'un tel comité relèvent-elles du juge administratif ?
  solution: Les comités participent à un service public, et leurs décisions, réglementaires ou individuelles, sont administratives. Le recours est rejeté au fond.
  significance: L'arrêt prépare la reconnaissance, par l'arrêt Magnier de 1961, des actes administratifs pris par des personnes privées.
  status: standing
  terms: [service public, acte administratif unilatéral, établissement public]
- headword: Dame veuve Trompier-Gravier
  otherNames: [Trompier-Gravier]
  court: conseilEtat
  formation: Section
  date: 1944-05-05
  docket: "69751"
  domain: administrative
  minLevel: 3
  plain: Avant de sanctionner quelqu'un, l'administration doit le laisser se défendre.
  principle: Même sans texte, une sanction d'une certaine gravité ne peut être prise sans que l'intéressé ait pu discuter les griefs.
  facts: Le préfet de la Seine retire à une marchande l'autorisation d'exploiter un kiosque à journaux, en lui reprochant une faute sur laquelle elle n'a pas été entendue.
  question: Les droits de la défense s'imposent-ils à l'administration dans le silence des textes ?
  solution: Vu son caractère de sanction et sa gravité, le retrait exigeait une procédure contradictoire. Il est annulé.
  significance: L'arrêt annonce les principes généraux du droit, que l'arrêt Aramu nomme l'année suivante.
  status: codified
  statusNote: La règle figure à l'article L. 122-2 du Code des relations entre le public et l'administration.
  terms: [principe général du droit, principe du contradictoire]
- headword: Commune de Saint-Priest-la-Plaine
  otherNames: [Saint-Priest-la-Plaine]
  court: conseilEtat
  formation: Assemblée
  date: 1946-11-22
  docket: "74725"
  domain: administrative
  minLevel: 3
  plain: Le bénévole blessé en rendant service à sa mairie doit être indemnisé.
  principle: Le collaborateur occasionnel d'un service public est indemnisé sans faute du dommage subi en prêtant son concours.
  facts: À la demande du maire, deux habitants tirent bénévolement le feu d'artifice de la fête locale. L'explosion prématurée d'un engin les blesse.
  question: La commune doit-elle réparation alors qu'elle n'a commis aucune faute ?
  solution: Les victimes, à qui aucune imprudence n'est reprochée, assuraient un service public dans l'intérêt de la commune, qui doit supporter le dommage.
  significance: La responsabilité pour risque s'étend aux bénévoles, puis aux sauveteurs spontanés.
  status: standing
  terms: [responsabilité sans faute]
- headword: Société du journal L'Aurore
  otherNames: [L'Aurore, Aurore]
  court: conseilEtat
  formation: Assemblée
  date: 1948-06-25
  docket: "94511"
  domain: administrative
  minLevel: 4
  plain: Une décision de l'administration ne peut pas s'appliquer au passé.
  principle: Les règlements ne disposent que pour l'avenir et ne peuvent avoir d'effet rétroactif.
  facts: Un arrêté du 30 décembre 1947 augmente le prix de l'électricité dès le premier relevé de 1948, donc pour du courant déjà consommé.
  question: Un règlement peut-il régir des consommations antérieures à son entrée en vigueur ?
  solution: L'arrêté est annulé en tant qu'il rétroagit et traite inégalement les usagers selon la date du relevé.
  significance: La non-rétroactivité des actes administratifs devient un principe général du droit, auquel la loi peut déroger.
  status: standing
  terms: [principe général du droit, acte administratif unilatéral]
- headword: Demoiselle Mimeur
  otherNames: [Mimeur]
  court: conseilEtat
  formation: Assemblée
  date: 1949-11-18
  docket: "91864"
  domain: administrative
  plain: L'État paie pour l'accident causé par son agent avec un véhicule de service, même pendant un détour privé.
  principle: L'administration répond de la faute personnelle commise hors du service, dès lors qu'elle n'est pas dépourvue de tout lien avec lui.
  facts: De retour de mission, un militaire fait un détour pour voir sa famille. Son camion défonce le mur d'une maison.
  question: L'État répond-il d'un accident causé par un agent qui utilise un véhicule à des fins personnelles ?
  solution: Le camion avait été confié pour un service public. L'accident garde un lien avec celui-ci et engage l'État.
  significance: Le cumul de responsabilités n'exige plus aucune faute de service.
  status: qualified
  statusNote: Le principe demeure, mais les accidents de véhicules relèvent du juge judiciaire depuis 1957.
  terms: [faute personnelle, responsabilité administrative]
- headword: Dame Lamotte
  otherNames: [Lamotte]
  court: conseilEtat
  formation: Assemblée
  date: 1950-02-17
  docket: "86949"
  domain: administrative
  minLevel: 4
  plain: On peut toujours demander au juge d'annuler une décision de l'administration, même si aucun texte ne le prévoit.
  principle: Le recours pour excès de pouvoir est ouvert, même sans texte, contre tout acte administratif.
  facts: Un préfet concède à un tiers des terres jugées incultes. Une loi de 1943 exclut tout recours contre de telles concessions.
  question: Cette loi ferme-t-elle aussi le recours pour excès de pouvoir ?
  solution: Elle n'a pas exclu ce recours, qui assure le respect de la légalité. La concession, destinée à faire échec à de précédentes annulations, est annulée.
  significance: Le droit au recours devient un principe général du droit, avant de recevoir une valeur constitutionnelle.
  status: standing
  terms: [recours pour excès de pouvoir, principe général du droit, principe de légalité]
- headword: Dehaene
  court: conseilEtat
  formation: Assemblée
  date: 1950-07-07
  docket: "01645"
  domain: administrative
  minLevel: 4
  plain: Les fonctionnaires peuvent faire grève, mais le Gouvernement peut y mettre des limites pour que l'État continue de fonctionner.
  principle: En l'absence de loi, il revient au Gouvernement de limiter le droit de grève des agents publics, sous le contrôle du juge.
  facts: Un chef de bureau de préfecture reçoit un blâme pour avoir fait grève en 1948, malgré l'interdiction faite aux agents d'autorité.
  question: Le droit de grève proclamé en 1946 peut-il être restreint sans intervention du législateur ?
  solution: Ce droit doit être concilié avec l'intérêt général. L'interdiction faite à ces agents était légale, et la sanction justifiée.
  significance: L'arrêt reconnaît le droit de grève des fonctionnaires tout en préservant la continuité du service public.
  status: standing
  terms: [grève, service public, pouvoir réglementaire]
- headword: Société des concerts du Conservatoire
  otherNames: [Concerts du Conservatoire]
  court: conseilEtat
  formation: Section
  date: 1951-03-09
  docket: "92004"
  domain: administrative
  plain: La radio publique ne peut pas écarter un orchestre pour se venger de lui.
  principle: Le principe d'égalité régit, même sans texte, le fonctionnement des services publics.
  facts: Un orchestre sanctionne des musiciens qui ont joué pour la radio au lieu d'assurer leur service. En représailles, la Radiodiffusion française cesse de le retransmettre.
  question: Un service public peut-il écarter un partenaire sans motif d'intérêt général ?
  solution: L'administration a détourné ses pouvoirs et méconnu l'égalité. Cette faute engage la responsabilité de l'État.
  significance: L'égalité devant le service public est consacrée comme principe général du droit.
  status: standing
  terms: [principe d'égalité, principe général du droit, service public]
- headword: Laruelle
  otherNames: [Laruelle et Delville]
  court: conseilEtat
  formation: Assemblée
  date: 1951-07-28
  docket: "01074"
  domain: administrative
  plain: L'administration qui a indemnisé une victime à la place de son agent peut lui demander de la rembourser.
  principle: L'administration dispose d'une action récursoire contre l'agent dont la faute personnelle l'a obligée à indemniser la victime.
  facts: Un sous-officier renverse une passante avec une voiture militaire empruntée à des fins privées. Condamné pour défaut de surveillance, l'État lui réclame la somme versée.
  question: Un agent répond-il pécuniairement de sa faute personnelle envers l'administration ?
  solution: Il doit tout rembourser. Ayant trompé le gardien du garage, il ne peut se prévaloir de la faute du service.
  significance: Avec l'arrêt Delville du même jour, qui ouvre le recours inverse, il organise le partage final de la dette devant le juge administratif.
  status: standing
  terms: [faute personnelle, faute de service]
- headword: Barel
  court: conseilEtat
  formation: Assemblée
  date: 1954-05-28
  docket: "28238"
  domain: administrative
  minLevel: 3
  plain: On ne peut pas être écarté d'un concours de la fonction publique à cause de ses idées politiques.
  principle: Écarter un candidat en raison de ses seules opinions politiques viole l'égal accès aux emplois publics.
  facts: Cinq candidats réputés communistes sont exclus du concours de l'École nationale d'administration. Le Gouvernement refuse de communiquer ses motifs au juge.
  question: Comment établir et sanctionner un motif politique que l'administration ne révèle pas ?
  solution: Face à des présomptions sérieuses, le refus de produire les dossiers fait tenir le motif pour établi. Les décisions sont annulées.
  significance: L'arrêt protège la liberté d'opinion et permet au juge d'exiger de l'administration les raisons de ses actes.
  status: standing
  terms: [principe d'égalité, preuve, recours pour excès de pouvoir]
- headword: Époux Bertin
  otherNames: [Bertin]
  court: conseilEtat
  formation: Section
  date: 1956-04-20
  docket: "98637"
  domain: administrative
  plain: Un accord, même oral, par lequel l'État confie une de ses missions à des particuliers relève du juge administratif.
  principle: Le contrat qui confie au cocontractant l'exécution même d'un service public est administratif, sans qu'il faille y chercher une clause exorbitante.
  facts: En 1944, un couple accepte verbalement de nourrir des ressortissants soviétiques en attente de rapatriement. Il réclame ensuite un supplément de prix.
  question: Un contrat verbal, sans clause particulière, peut-il être administratif ?
  solution: Son objet suffit à le rendre administratif. La demande est toutefois rejetée, faute de preuve de l'engagement complémentaire.
  significance: L'arrêt remet le service public au premier plan, comme critère alternatif du contrat administratif.
  status: standing
  terms: [contrat administratif, service public]
- headword: Société Le Béton
  otherNames: [Le Béton]
  court: conseilEtat
  formation: Section
  date: 1956-10-19
  docket: "20180"
  domain: administrative
  plain: Un terrain de l'administration, équipé pour l'une de ses missions, est protégé comme le sont les routes.
  principle: Un bien affecté à un service public et spécialement aménagé à cette fin appartient au domaine public.
  facts: L'Office national de la navigation loue à une entreprise un terrain du port industriel de Bonneuil-sur-Marne. Un litige naît sur les sommes dues.
  question: Un terrain qui n'est pas ouvert à tous peut-il faire partie du domaine public ?
  solution: Raccordé aux voies et intégré à l'organisation du port, le terrain en fait partie ; le litige relève du juge administratif.
  significance: L'affectation au service public devient un critère de domanialité, à côté de l'usage direct du public.
  status: qualified
  statusNote: Depuis 2006, le code exige un aménagement indispensable, et non plus seulement spécial.
  terms: [domaine public, service public]
- headword: Union syndicale des industries aéronautiques
  otherNames: [USIA]
  court: conseilEtat
  formation: Assemblée
  date: 1956-11-16
  domain: administrative
  plain: Pour savoir si un service public ressemble à une entreprise, on regarde ce qu'il fait, qui le paie et comment il fonctionne.
  principle: La nature administrative ou commerciale d'un service dépend de son objet, de l'origine de ses ressources et de ses modalités de fonctionnement.
  facts: Un décret supprime une caisse de compensation du secteur aéronautique. Une organisation patronale soutient qu'il s'agissait d'un établissement industriel et commercial, que le Gouvernement ne pouvait supprimer ainsi.
  question: Comment reconnaître un service industriel et commercial dans le silence des textes ?
  solution: La caisse distribuait des subventions, vivait d'une ressource parafiscale et fonctionnait comme une administration. Elle n'était pas industrielle et commerciale.
  significance: Un service public est présumé administratif, sauf s'il ressemble à une entreprise privée au regard de ces trois indices.
  status: standing
  terms: [service public industriel et commercial, service public]
- headword: Syndicat général des ingénieurs-conseils
  otherNames: [Ingénieurs-conseils]
  court: conseilEtat
  formation: Section
  date: 1959-06-26
  docket: "92099"
  domain: administrative
  plain: Même quand il agit sans loi à appliquer, le Gouvernement doit respecter les grands principes dégagés par le juge.
  principle: Le pouvoir réglementaire autonome est soumis aux principes non écrits que dégage le juge, même en l'absence de loi.
  facts: Un décret de 1947, pris par le président du Conseil comme législateur colonial, réserve aux architectes certaines missions outre-mer. Des ingénieurs l'attaquent.
  question: Un règlement qui n'exécute aucune loi échappe-t-il au contrôle de légalité ?
  solution: Son auteur devait respecter les principes généraux du droit. Ils n'ont pas été violés en l'espèce, et le recours est rejeté.
  significance: Rendue au lendemain de la Constitution de 1958, la solution vaut pour les règlements de l'article 37.
  status: standing
  terms: [principe général du droit, pouvoir réglementaire]
- headword: Société Les Films Lutetia
  otherNames: [Lutetia, Films Lutetia]
  court: conseilEtat
  formation: Section
  date: 1959-12-18
  docket: "36385"
  domain: administrative
  plain: Un maire peut interdire une projection jugée immorale si la situation particulière de sa ville le justifie.
  principle: Le maire peut interdire une projection pourtant autorisée par le ministre, en raison de son caractère immoral et de circonstances locales.
  facts: Le maire de Nice interdit « Le Feu dans la peau », qui avait obtenu son visa d'exploitation.
  question: La police spéciale du cinéma laisse-t-elle place à une interdiction municipale ?
  solution: Le maire conserve son pouvoir de police générale, en cas de risque de troubles sérieux ou d'immoralité jointe à des circonstances locales. L'interdiction est légale.
  significance: L'arrêt admet le concours d'une police générale avec une police spéciale et ouvre l'ordre public à la moralité.
  status: standing
  terms: [police administrative, ordre public]
